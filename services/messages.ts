import { and, collection, type Firestore, limit, or, orderBy, query, where } from 'firebase/firestore';

import { type Message, type MessageContent, messageSchema } from '@/domain/messages/schema';

import { combineLiveQueries } from './firebase/combineLiveQueries';
import { type LiveQuery, type QueryResult, watchDocuments, watchQuery } from './firebase/reads';
import { createOwnDocument } from './firebase/writes';

export const MESSAGE_PAGE_SIZE = 30;

/** The newest `messageCount` messages that `userId` may see, newest first. */
export function watchMessages(
  firestore: Firestore,
  groupId: string,
  userId: string,
  messageCount: number,
): LiveQuery<QueryResult<Message>> {
  const isOwnUnpublished = and(
    where('authorId', '==', userId),
    where('state', 'in', ['pending', 'rejected']),
  );
  return watchQuery(
    messageSchema,
    query(
      collection(firestore, 'messages'),
      and(where('groupId', '==', groupId), or(where('state', '==', 'published'), isOwnUnpublished)),
      orderBy('sentAt', 'desc'),
      limit(messageCount),
    ),
  );
}

/** For each Group, a list of its newest published message, if it has one. */
export function watchLatestMessages(firestore: Firestore, groupIds: string[]): LiveQuery<Message[][]> {
  const published = query(collection(firestore, 'messages'), where('state', '==', 'published'));
  return combineLiveQueries(
    groupIds.map((groupId) =>
      watchDocuments(
        messageSchema,
        query(published, where('groupId', '==', groupId), orderBy('sentAt', 'desc'), limit(1)),
      ),
    ),
  );
}

export function createMessage(
  firestore: Firestore,
  {
    id,
    groupId,
    authorId,
    text,
    stickerId,
    gifId,
  }: MessageContent & Pick<Message, 'id' | 'groupId' | 'authorId'>,
): Promise<void> {
  return createOwnDocument(firestore, {
    userId: authorId,
    collectionName: 'messages',
    id,
    fields: { groupId, authorId, text, stickerId, gifId, state: 'pending', isScreened: false },
    timeField: 'sentAt',
  });
}
