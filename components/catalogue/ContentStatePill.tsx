import type { ReactNode } from 'react';

import type { Quiz } from '@/domain/quizzes/quiz';

import { StatusPill, type StatusPillProps } from '../ui/StatusPill';

const STATE_PILLS: Record<Quiz['state'], StatusPillProps> = {
  published: { label: 'Published', icon: 'checkmark-circle', tint: 'green' },
  withdrawn: { label: 'Withdrawn', icon: 'eye-off', tint: 'violet' },
  pending: { label: 'In review', icon: 'time', tint: 'yellow' },
  rejected: { label: 'Rejected', icon: 'alert-circle', tint: 'pink' },
};

/** The state of a quiz, game or video, in a moderator's words. */
export function ContentStatePill({ state }: { state: Quiz['state'] }): ReactNode {
  return <StatusPill {...STATE_PILLS[state]} />;
}
