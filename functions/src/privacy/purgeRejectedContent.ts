import { subDays } from 'date-fns/subDays';
import type { Query } from 'firebase-admin/firestore';

import { comments } from '../comments/collections';
import { deleteInBatches } from '../core/batches';
import { firestore } from '../core/firebase';
import { forEachDocument } from '../core/forEachDocument';
import { groups } from '../groups/collections';
import { closeGroup, listMembers } from '../groups/groupRecords';
import { messages } from '../messages/collections';
import { moderationCases } from '../moderation/cases';
import { posts } from '../posts/collections';
import { removePost } from '../posts/removePost';

import { deleteWithCases } from './deleteWithCases';

const RETENTION_DAYS = 30;

function eraseGroup(groupId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    closeGroup(transaction, groupId, await listMembers(transaction, groupId), 'removed');
  });
}

/** Erases rejected content, and decided cases with their copies, `RETENTION_DAYS` after their creation. */
export async function purgeRejectedContent(now: number): Promise<void> {
  const cutoff = subDays(now, RETENTION_DAYS);
  const filterExpired = (collection: Query, timeField = 'createdAt'): Query =>
    collection.where('state', '==', 'rejected').where(timeField, '<=', cutoff);

  await forEachDocument(filterExpired(posts.ref), ({ id }) => removePost(id));
  await forEachDocument(filterExpired(groups.ref), ({ id }) => eraseGroup(id));
  await deleteWithCases('comment', filterExpired(comments.ref));
  await deleteWithCases('message', filterExpired(messages.ref, 'sentAt'));
  await deleteInBatches(
    moderationCases.ref.where('state', 'in', ['approved', 'rejected']).where('createdAt', '<=', cutoff),
  );
}
