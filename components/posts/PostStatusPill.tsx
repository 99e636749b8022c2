import type { ReactNode } from 'react';

import type { Post } from '@/domain/posts/schema';

import { StatusPill, type StatusPillProps } from '../ui/StatusPill';

export const STATE_PILLS: Partial<Record<Post['state'], StatusPillProps>> = {
  pending: { label: 'Being checked', icon: 'time', tint: 'yellow' },
  rejected: { label: 'Not shared', icon: 'close-circle', tint: 'pink' },
};

/** Renders nothing for a published post. */
export function PostStatusPill({ state }: Pick<Post, 'state'>): ReactNode {
  const pill = STATE_PILLS[state];
  return pill ? <StatusPill {...pill} /> : null;
}
