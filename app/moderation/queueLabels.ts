import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import type { IconName } from '@/components/ui/Icon';
import type { TintName } from '@/constants/theme';
import { MAX_QUEUE_COUNT, type QueueSummary } from '@/domain/moderation/cases';
import type { QueueId } from '@/domain/moderation/schema';

const NO_BREAK_SPACE = '\u00A0';

export const QUEUE_LABELS: Record<QueueId, { label: string; icon: IconName; tint: TintName }> = {
  urgent: { label: 'Urgent', icon: 'alert-circle', tint: 'pink' },
  pictures: { label: 'Pictures', icon: 'image', tint: 'peach' },
  text: { label: 'Text', icon: 'chatbubble', tint: 'blue' },
  groups: { label: 'Groups', icon: 'people', tint: 'green' },
  reports: { label: 'Reports', icon: 'flag', tint: 'yellow' },
  appeals: { label: 'Appeals', icon: 'arrow-redo', tint: 'violet' },
  creatorContent: { label: 'Creators', icon: 'star', tint: 'peach' },
  consentForms: { label: 'Forms', icon: 'document-text', tint: 'blue' },
};

export function formatQueueTitle({ queue, caseCount }: QueueSummary): string {
  return `${QUEUE_LABELS[queue].label} ${caseCount < MAX_QUEUE_COUNT ? caseCount : `${MAX_QUEUE_COUNT - 1}+`}`;
}

export function formatOldestWait({ oldestCreatedAt }: QueueSummary, now = Date.now()): string {
  if (oldestCreatedAt === null) return 'None waiting';
  const wait = formatDistanceStrict(oldestCreatedAt, now).replace(/(min|sec)\w+/, '$1');
  return `Oldest: ${wait.replace(' ', NO_BREAK_SPACE)}`;
}
