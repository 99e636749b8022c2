import { isDeepStrictEqual } from 'node:util';

import type { Author } from '@/domain/accounts/schema';

import { writeInBatches } from '../core/batches';
import { firestore } from '../core/firebase';

/**
 * The fields that hold a copy of a profile. A moderation case keeps the profile that was reported, and a
 * block the one that was blocked.
 */
const AUTHOR_COPIES = [
  { collectionName: 'posts', idField: 'authorId', copyField: 'author' },
  { collectionName: 'comments', idField: 'authorId', copyField: 'author' },
  { collectionName: 'messages', idField: 'authorId', copyField: 'author' },
  { collectionName: 'quizzes', idField: 'authorId', copyField: 'author' },
  { collectionName: 'challenges', idField: 'authorId', copyField: 'author' },
  { collectionName: 'groupMembers', idField: 'userId', copyField: 'user' },
  { collectionName: 'notifications', idField: 'actorId', copyField: 'actor' },
];

/** Writes `author` over each outdated copy. Content that is not screened yet has none, and gets it then. */
export async function updateAuthorCopies(userId: string, author: Author): Promise<void> {
  await Promise.all(
    AUTHOR_COPIES.map(({ collectionName, idField, copyField }) => {
      const query = firestore.collection(collectionName).where(idField, '==', userId).select(copyField);
      return writeInBatches(query, (batch, snapshot) => {
        const copy: Author | null | undefined = snapshot.get(copyField);
        if (copy && !isDeepStrictEqual(copy, author)) batch.update(snapshot.ref, { [copyField]: author });
      });
    }),
  );
}
