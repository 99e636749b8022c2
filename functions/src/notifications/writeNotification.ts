import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { type Account, toAuthor } from '@/domain/accounts/schema';
import { notificationSchema } from '@/domain/notifications';

import { defineCollection } from '../core/defineCollection';
import { buildUsernameIndex } from '../privacy/usernameIndex';

export const notifications = defineCollection('notifications', notificationSchema);

type StoredNotification = Omit<z.input<typeof notificationSchema>, 'id'>;

interface NewNotification extends Omit<
  StoredNotification,
  'read' | 'createdAt' | 'actorId' | 'actor' | 'actorCount'
> {
  actor?: Account;
}

/** One notification per recipient, type and subject: a repeated write replaces the earlier one. */
export function getNotificationId({ userId, type, refId }: NewNotification): string {
  return `${userId}_${type}_${refId}`;
}

function buildNotification({ actor, ...fields }: NewNotification, now: number): StoredNotification {
  return {
    ...fields,
    ...buildUsernameIndex('notifications', fields),
    read: false,
    createdAt: new Date(now),
    actorId: actor?.id ?? null,
    actor: actor ? toAuthor(actor) : null,
  };
}

/** A trigger can run after a block that followed the action. */
function isBlocked({ actor, userId }: NewNotification): boolean {
  return actor?.hiddenUserIds.includes(userId) ?? false;
}

export function writeNotification(
  transaction: Transaction,
  notification: NewNotification,
  now: number,
): void {
  if (isBlocked(notification)) return;
  transaction.set(notifications.doc(getNotificationId(notification)), buildNotification(notification, now));
}

/** Adds the actor to the recipient's one notification about the subject, and marks it unread. */
export function writeGroupedNotification(
  transaction: Transaction,
  notification: NewNotification,
  now: number,
): void {
  if (isBlocked(notification)) return;
  transaction.set(
    notifications.doc(getNotificationId(notification)),
    { ...buildNotification(notification, now), actorCount: FieldValue.increment(1) },
    { merge: true },
  );
}
