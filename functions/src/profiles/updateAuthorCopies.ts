import type { Author } from '@/domain/accounts/schema';

import { firestore } from '../core/firebase';
import { readPages } from '../privacy/batches';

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
  const isOutdated = (copy?: Author | null): boolean =>
    !!copy && (copy.avatarId !== author.avatarId || copy.username !== author.username);

  await Promise.all(
    AUTHOR_COPIES.map(async ({ collectionName, idField, copyField }) => {
      const query = firestore.collection(collectionName).where(idField, '==', userId).select(copyField);
      for await (const page of readPages(query)) {
        const batch = firestore.batch();
        for (const snapshot of page) {
          if (isOutdated(snapshot.get(copyField))) batch.update(snapshot.ref, { [copyField]: author });
        }
        await batch.commit();
      }
    }),
  );
}
