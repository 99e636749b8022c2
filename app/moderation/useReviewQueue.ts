import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { showErrorToast } from '@/components/errors';
import { getErrorCode, isTransientError } from '@/domain/errors';
import { canUndoDecision, type ClaimedCase, getCaseKey } from '@/domain/moderation/cases';
import { type Decision, MAX_SKIPPED_CASE_COUNT } from '@/domain/moderation/commands';
import type { QueueId } from '@/domain/moderation/schema';
import { useClaimCasesQuery, useDecideCaseMutation, useUndoDecisionMutation } from '@/store/moderationApi';

/** Also renews the leases, so it stays well under half of their duration. */
const POLLING_INTERVAL_MS = 10_000;
/** Renewal stops after this long on one case, so that an unattended console does not hold urgent cases. */
const IDLE_TIMEOUT_MS = 180_000;
const MAX_UNDO_COUNT = 10;
const NO_CASE_IDS: string[] = [];

export interface SentDecision {
  claimedCase: ClaimedCase;
  decision: Decision;
}

export interface FailedDecision extends SentDecision {
  error: unknown;
}

export interface ReviewQueue {
  /** The undecided cases that are leased to this moderator. Undefined while more are loading. */
  cases: ClaimedCase[] | undefined;
  currentCase: ClaimedCase | undefined;
  error: unknown;
  failure: FailedDecision | null;
  /** The latest saved decision in this queue that can be undone. */
  lastDecision: SentDecision | undefined;
  isUndoing: boolean;
  hasSkippedCases: boolean;
  refetch: () => void;
  selectCase: (claimedCase: ClaimedCase) => void;
  /** Releases the case to other moderators, and withholds it from this one until `restoreSkippedCases`. */
  skipCase: (claimedCase: ClaimedCase) => void;
  restoreSkippedCases: () => void;
  decideCase: (claimedCase: ClaimedCase, decision: Decision) => Promise<void>;
  undoLastDecision: () => Promise<void>;
}

/** The next case shows at once; a decision that then fails brings its case back. */
export function useReviewQueue(queue: QueueId): ReviewQueue {
  const [isIdle, setIsIdle] = useState(false);
  const pollingInterval = useIsFocused() && !isIdle ? POLLING_INTERVAL_MS : 0;
  const [skippedIdsByQueue, setSkippedIdsByQueue] = useState<Partial<Record<QueueId, string[]>>>({});
  const skippedCaseIds = skippedIdsByQueue[queue] ?? NO_CASE_IDS;
  const { data, currentData, error, refetch } = useClaimCasesQuery(
    { queue, skippedCaseIds },
    { pollingInterval },
  );
  // A skip changes the query's argument. The previous result's cases stay leased, so they show meanwhile.
  const claimedCases = currentData ?? (data?.[0]?.queue === queue ? data : undefined);
  const [sendDecision] = useDecideCaseMutation();
  const [sendUndo, { isLoading: isUndoing }] = useUndoDecisionMutation();
  const [decidedKeys, setDecidedKeys] = useState<string[]>([]);
  const [undoStack, setUndoStack] = useState<SentDecision[]>([]);
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const [failure, setFailure] = useState<FailedDecision | null>(null);
  const lastDecision = undoStack.findLast(({ claimedCase }) => claimedCase.queue === queue);

  function selectCase(claimedCase: ClaimedCase): void {
    const caseKey = getCaseKey(claimedCase);
    setDecidedKeys((keys) => keys.filter((key) => key !== caseKey));
    setSelectedKey(caseKey);
  }

  async function decideCase(claimedCase: ClaimedCase, decision: Decision): Promise<void> {
    setDecidedKeys((keys) => [...keys, getCaseKey(claimedCase)]);
    setFailure(null);
    const result = await sendDecision({ caseId: claimedCase.id, caseKey: getCaseKey(claimedCase), decision });
    if (result.error) {
      setFailure({ claimedCase, decision, error: result.error });
      selectCase(claimedCase);
    } else if (canUndoDecision(claimedCase, decision.outcome)) {
      setUndoStack((stack) => [...stack, { claimedCase, decision }].slice(-MAX_UNDO_COUNT));
    }
  }

  async function undoLastDecision(): Promise<void> {
    if (!lastDecision) return;
    const result = await sendUndo({ caseId: lastDecision.claimedCase.id });
    if (result.error) showErrorToast(result.error);
    else selectCase(lastDecision.claimedCase);
    const canRetry = result.error !== undefined && isTransientError(getErrorCode(result.error));
    if (!canRetry) setUndoStack((stack) => stack.filter((sentDecision) => sentDecision !== lastDecision));
  }

  const undecidedCases = claimedCases?.filter(
    (claimedCase) =>
      !decidedKeys.includes(getCaseKey(claimedCase)) && !skippedCaseIds.includes(claimedCase.id),
  );
  const isAwaitingRefill = undecidedCases?.length === 0 && claimedCases?.length !== 0;
  const cases = isAwaitingRefill ? undefined : undecidedCases;
  const currentCase = cases?.find((claimedCase) => getCaseKey(claimedCase) === selectedKey) ?? cases?.[0];
  const currentKey = currentCase && getCaseKey(currentCase);

  function skipCase({ id }: ClaimedCase): void {
    const nextCase = cases?.find((claimedCase) => claimedCase.id !== id);
    // The next result can be in another order, which must not replace the case on screen.
    if (nextCase) selectCase(nextCase);
    setFailure(null);
    setSkippedIdsByQueue({
      ...skippedIdsByQueue,
      [queue]: [...skippedCaseIds, id].slice(-MAX_SKIPPED_CASE_COUNT),
    });
  }

  useEffect(() => {
    if (currentKey === undefined) return;
    const timer = setTimeout(() => setIsIdle(true), IDLE_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      setIsIdle(false);
    };
  }, [currentKey]);

  return {
    cases,
    currentCase,
    error,
    failure,
    lastDecision,
    isUndoing,
    hasSkippedCases: skippedCaseIds.length > 0,
    refetch,
    selectCase,
    skipCase,
    restoreSkippedCases: () => setSkippedIdsByQueue({ ...skippedIdsByQueue, [queue]: NO_CASE_IDS }),
    decideCase,
    undoLastDecision,
  };
}
