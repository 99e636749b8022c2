import { firestore } from '../core/firebase';
import { deleteDocuments } from '../core/forEachDocument';
import { notifications } from '../notifications/writeNotification';

import { follows, friendships } from './collections';
import { deleteFriendship } from './friendshipRecords';

/** Deletes the friendships, requests and follows of `userId`, and the notifications that name them. */
export async function removeUserRelations(userId: string): Promise<void> {
  for (const field of ['fromUserId', 'toUserId']) {
    // One at a time, because each of these transactions writes the account of `userId`.
    for (const friendship of await friendships.list(friendships.ref.where(field, '==', userId))) {
      await firestore.runTransaction(async (transaction) => deleteFriendship(transaction, friendship));
    }
  }
  await deleteDocuments(follows.ref.where('userId', '==', userId));
  await deleteDocuments(follows.ref.where('creatorId', '==', userId));
  await deleteDocuments(notifications.ref.where('actorId', '==', userId));
}
