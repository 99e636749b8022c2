import {
  collection,
  doc,
  type Firestore,
  limit,
  orderBy,
  query,
  where,
  writeBatch,
} from 'firebase/firestore';

import { type AppNotification, notificationSchema } from '@/domain/notifications';

import { withTimeout } from './firebase/errors';
import { type LiveQuery, watchDocuments } from './firebase/reads';

const NOTIFICATION_LIMIT = 50;

/** The newest notifications first. */
export function watchNotifications(firestore: Firestore, userId: string): LiveQuery<AppNotification[]> {
  return watchDocuments(
    notificationSchema,
    query(
      collection(firestore, 'notifications'),
      where('userId', '==', userId),
      orderBy('createdAt', 'desc'),
      limit(NOTIFICATION_LIMIT),
    ),
  );
}

export function markNotificationsRead(firestore: Firestore, notificationIds: string[]): Promise<void> {
  const batch = writeBatch(firestore);
  for (const id of notificationIds) batch.update(doc(firestore, 'notifications', id), { read: true });
  return withTimeout(batch.commit());
}
