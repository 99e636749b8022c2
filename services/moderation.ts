import {
  collection,
  type Firestore,
  getCountFromServer,
  limit,
  orderBy,
  type Query,
  query,
  where,
} from 'firebase/firestore';

import {
  type ModerationCase,
  moderationCaseSchema,
  QUEUE_IDS,
  type QueueId,
} from '@/domain/moderation/schema';

import { withTimeout } from './firebase/errors';
import { type LiveQuery, watchDocuments } from './firebase/reads';

/** Enough that the next case is always loaded. */
const CASE_BUFFER_SIZE = 5;

function buildQueueQuery(firestore: Firestore, queue: QueueId): Query {
  return query(
    collection(firestore, 'moderationCases'),
    where('state', '==', 'open'),
    where('queue', '==', queue),
  );
}

/** The oldest open cases first. */
export function watchQueue(firestore: Firestore, queue: QueueId): LiveQuery<ModerationCase[]> {
  return watchDocuments(
    moderationCaseSchema,
    query(buildQueueQuery(firestore, queue), orderBy('createdAt'), limit(CASE_BUFFER_SIZE)),
  );
}

export async function fetchQueueCounts(firestore: Firestore): Promise<Record<QueueId, number>> {
  const entries = await Promise.all(
    QUEUE_IDS.map(async (queue) => {
      const snapshot = await withTimeout(getCountFromServer(buildQueueQuery(firestore, queue)));
      return [queue, snapshot.data().count];
    }),
  );
  return Object.fromEntries(entries);
}
