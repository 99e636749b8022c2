import '@/dev/backendEnvironment';

import { randomUUID } from 'node:crypto';

import { type Account, toAuthor } from '@/domain/accounts/schema';
import type { QueueId } from '@/domain/moderation/schema';
import { firestore } from '@/functions/src/core/firebase';
import { moderationCases } from '@/functions/src/moderation/cases';

const BATCH_SIZE = 500;

/** Writes open cases that have no content, 1 ms apart from `createdAt`, and returns their ids. */
export async function createBareCases(
  author: Account,
  queue: QueueId,
  caseCount: number,
  createdAt: number,
): Promise<string[]> {
  const caseIds = Array.from({ length: caseCount }, () => `group_${randomUUID()}`);
  await writeInBatches(caseIds, (batch, caseId, index) =>
    batch.create(moderationCases.doc(caseId), {
      queue,
      state: 'open',
      targetType: 'group',
      targetId: randomUUID(),
      authorId: author.id,
      author: toAuthor(author),
      title: 'New Group',
      text: `Case ${index}`,
      tags: [],
      image: null,
      reviewCategory: null,
      createdAt: new Date(createdAt + index),
    }),
  );
  return caseIds;
}

export function deleteCases(caseIds: string[]): Promise<void> {
  return writeInBatches(caseIds, (batch, caseId) => batch.delete(moderationCases.doc(caseId)));
}

async function writeInBatches(
  caseIds: string[],
  write: (batch: FirebaseFirestore.WriteBatch, caseId: string, index: number) => unknown,
): Promise<void> {
  for (let start = 0; start < caseIds.length; start += BATCH_SIZE) {
    const batch = firestore.batch();
    caseIds
      .slice(start, start + BATCH_SIZE)
      .forEach((caseId, offset) => write(batch, caseId, start + offset));
    await batch.commit();
  }
}
