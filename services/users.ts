import { collection, doc, type Firestore, query, where } from 'firebase/firestore';

import { type User, userSchema } from '@/domain/accounts/schema';
import { getErrorCode } from '@/domain/errors';

import { fetchDocument, fetchDocuments, type LiveQuery, watchDocument } from './firebase/reads';

function sortByUsername(users: User[]): User[] {
  return users.sort((first, second) => first.username.localeCompare(second.username));
}

export function watchUser(firestore: Firestore, userId: string): LiveQuery<User | null> {
  return watchDocument(userSchema, doc(firestore, 'users', userId));
}

/** One read per user, because the rules do not let children be listed. Omits profiles that are gone. */
export async function fetchUsers(firestore: Firestore, userIds: string[]): Promise<User[]> {
  const users = await Promise.all(
    userIds.map((userId) =>
      fetchDocument(userSchema, doc(firestore, 'users', userId)).catch((error: unknown) => {
        if (getErrorCode(error) === 'notFound') return null;
        throw error;
      }),
    ),
  );
  return sortByUsername(users.filter((user) => user !== null));
}

export async function fetchCreators(firestore: Firestore): Promise<User[]> {
  const creators = query(collection(firestore, 'users'), where('isCreator', '==', true));
  return sortByUsername(await fetchDocuments(userSchema, creators));
}
