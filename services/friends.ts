import { collection, type Firestore, query, where } from 'firebase/firestore';

import { type Block, blockSchema, type Friendship, friendshipSchema } from '@/domain/friends/schema';

import { type LiveQuery, watchDocuments } from './firebase/reads';

/** The requests that wait for an answer from `userId`. */
export function watchIncomingRequests(firestore: Firestore, userId: string): LiveQuery<Friendship[]> {
  return watchDocuments(
    friendshipSchema,
    query(
      collection(firestore, 'friendships'),
      where('toUserId', '==', userId),
      where('status', '==', 'requested'),
    ),
  );
}

/** At most one result. It is a query because the rules deny reading a missing friendship by id. */
export function watchSentRequests(
  firestore: Firestore,
  fromUserId: string,
  toUserId: string,
): LiveQuery<Friendship[]> {
  return watchDocuments(
    friendshipSchema,
    query(
      collection(firestore, 'friendships'),
      where('fromUserId', '==', fromUserId),
      where('toUserId', '==', toUserId),
    ),
  );
}

export function watchBlocks(firestore: Firestore, userId: string): LiveQuery<Block[]> {
  return watchDocuments(blockSchema, query(collection(firestore, 'blocks'), where('userId', '==', userId)));
}
