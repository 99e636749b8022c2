import { collection, type Firestore, query, where } from 'firebase/firestore';

import { type Follow, followSchema, getFollowId } from '@/domain/friends/schema';

import { type LiveQuery, watchDocuments } from './firebase/reads';
import { createOwnDocument, deleteOwnDocument } from './firebase/writes';

export function watchFollows(firestore: Firestore, userId: string): LiveQuery<Follow[]> {
  return watchDocuments(followSchema, query(collection(firestore, 'follows'), where('userId', '==', userId)));
}

export function setFollow(
  firestore: Firestore,
  userId: string,
  creatorId: string,
  isFollowing: boolean,
): Promise<void> {
  const key = { userId, collectionName: 'follows', id: getFollowId(userId, creatorId) } as const;
  return isFollowing
    ? createOwnDocument(firestore, { ...key, fields: { userId, creatorId } })
    : deleteOwnDocument(firestore, key);
}
