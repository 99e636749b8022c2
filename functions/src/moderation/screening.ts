import { subMinutes } from 'date-fns/subMinutes';
import type { Query } from 'firebase-admin/firestore';

import type { RejectReason } from '@/domain/moderation/rejectReasons';
import type { BlockCategory } from '@/domain/screening/categories';

import { forEachDocument } from '../core/forEachDocument';

const BLOCK_REASONS: Partial<Record<BlockCategory, RejectReason>> = {
  link: 'link',
  socialHandle: 'link',
  bullying: 'unkind',
  profanity: 'scaryOrRude',
};

/** Returns the reason that an author is told when the server blocks their text. */
export function getBlockReason(category: BlockCategory): RejectReason {
  return BLOCK_REASONS[category] ?? 'personalInformation';
}

/** Screens the documents of `collection` that their trigger has not handled within a minute. */
export function screenMissedDocuments(
  collection: Query,
  screenDocument: (id: string, now: number) => Promise<void>,
  now: number,
): Promise<void> {
  const oldestCreateTime = subMinutes(now, 1);
  return forEachDocument(collection.where('isScreened', '==', false), async ({ id, createTime }) => {
    if (createTime.toDate() <= oldestCreateTime) await screenDocument(id, now);
  });
}
