import { collection, doc, type Firestore, type Query, query, updateDoc, where } from 'firebase/firestore';

import { type AppNotification, notificationSchema } from '@/domain/notifications';

import { withTimeout } from './firebase/errors';
import type { LiveQuery, Page, QueryResult } from './firebase/reads';
import { fetchOlderPage, type OlderPageRequest, watchNewest } from './timeline';

/** Every launch reads these, for the bell and the banners. */
export const NEWEST_NOTIFICATION_COUNT = 10;

function buildNotificationsQuery(firestore: Firestore, userId: string): Query {
  return query(collection(firestore, 'notifications'), where('userId', '==', userId));
}

export function watchNotifications(
  firestore: Firestore,
  userId: string,
  boundaryTime: number | null = null,
): LiveQuery<QueryResult<AppNotification>> {
  return watchNewest(
    notificationSchema,
    buildNotificationsQuery(firestore, userId),
    NEWEST_NOTIFICATION_COUNT,
    boundaryTime,
  );
}

export function fetchOlderNotifications(
  firestore: Firestore,
  userId: string,
  request: OlderPageRequest,
): Promise<Page<AppNotification>> {
  return fetchOlderPage(notificationSchema, buildNotificationsQuery(firestore, userId), request);
}

/** The writes are separate, because a notification that the server has since deleted would fail a batch. */
export async function markNotificationsRead(firestore: Firestore, notificationIds: string[]): Promise<void> {
  const writes = notificationIds.map((id) => updateDoc(doc(firestore, 'notifications', id), { read: true }));
  await withTimeout(Promise.all(writes));
}
