import type { Transaction } from 'firebase-admin/firestore';

import { type Account, toAuthor } from '@/domain/accounts/schema';
import { type ModerationCase, moderationCaseSchema, type TargetType } from '@/domain/moderation/schema';
import type { ScreeningResult } from '@/domain/screening/categories';

import { defineCollection } from '../core/defineCollection';
import { buildUsernameIndex } from '../privacy/usernameIndex';

export const moderationCases = defineCollection('moderationCases', moderationCaseSchema);

interface NewCase extends Pick<ModerationCase, 'targetType' | 'targetId' | 'title' | 'text'> {
  author: Account;
  screening: ScreeningResult;
  /** Text that needs review goes to `urgent` whatever this is. */
  queue?: ModerationCase['queue'];
  tags?: string[];
  image?: ModerationCase['image'];
  appeal?: ModerationCase['appeal'];
}

export function getCaseId(targetType: TargetType, targetId: string): string {
  return `${targetType}_${targetId}`;
}

export function openCase(
  transaction: Transaction,
  { author, screening, queue = 'pictures', tags = [], image = null, ...content }: NewCase,
  now: number,
): void {
  const reviewCategory = screening.verdict === 'review' ? screening.category : null;
  transaction.set(moderationCases.doc(getCaseId(content.targetType, content.targetId)), {
    ...content,
    ...buildUsernameIndex('moderationCases', { ...content, tags }),
    queue: reviewCategory ? 'urgent' : queue,
    state: 'open',
    authorId: author.id,
    author: toAuthor(author),
    tags,
    image,
    reviewCategory,
    createdAt: new Date(now),
  });
}
