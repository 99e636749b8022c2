import type { Decision } from '@/domain/moderation/commands';
import type { TargetType } from '@/domain/moderation/schema';
import type { Transaction } from 'firebase-admin/firestore';

import { applyPostDecision } from '../posts/publishPost';

/** Applies a decision to the content. It may read first, and does nothing when the content is gone. */
export type ModerationTarget = (
  transaction: Transaction,
  targetId: string,
  decision: Decision,
  now: number,
) => Promise<void>;

export const MODERATION_TARGETS: Record<TargetType, ModerationTarget> = {
  post: applyPostDecision,
};
