import { useState } from 'react';

import { showErrorToast } from '@/components/errors';
import type { Decision } from '@/domain/moderation/commands';
import type { ModerationCase, QueueId } from '@/domain/moderation/schema';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { watchQueue } from '@/services/moderation';
import { useDecideCaseMutation } from '@/store/moderationApi';

interface ReviewQueue {
  /** Undefined while loading, and null when the queue is empty. */
  currentCase: ModerationCase | null | undefined;
  error: unknown;
  refetch: () => void;
  decideCase: (caseId: string, decision: Decision) => void;
}

/** The next case shows at once; a decision that then fails brings its case back. */
export function useReviewQueue(queue: QueueId): ReviewQueue {
  const { data: cases, error, refetch } = useLiveQuery(watchQueue, queue);
  const [sendDecision] = useDecideCaseMutation();
  const [decidedIds, setDecidedIds] = useState<string[]>([]);

  function decideCase(caseId: string, decision: Decision): void {
    setDecidedIds((ids) => [...ids, caseId]);
    sendDecision({ caseId, decision })
      .unwrap()
      .catch((failure: unknown) => {
        setDecidedIds((ids) => ids.filter((id) => id !== caseId));
        showErrorToast(failure);
      });
  }

  const currentCase = cases && (cases.find(({ id }) => !decidedIds.includes(id)) ?? null);
  return { currentCase, error, refetch, decideCase };
}
