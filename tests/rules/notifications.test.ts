import { assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { markNotificationsRead } from '@/services/notifications';

import { createCaller, createUser, expectDenied, listCallersExcept, MEMBERS, seedDocument } from './harness';

/** Seeds an unread notification for `recipientId`, and returns the reference through which `caller` sees it. */
async function seedNotification(caller, recipientId = caller.id) {
  const path = `notifications/${recipientId}_like_post`;
  await seedDocument(path, { userId: recipientId, type: 'like', refId: 'post', read: false });
  return doc(caller.firestore, path);
}

test.each(MEMBERS)('%s lists their notifications', async (callerName) => {
  const { id, firestore } = await createCaller(callerName);

  await assertSucceeds(getDocs(query(collection(firestore, 'notifications'), where('userId', '==', id))));
});

test.each(listCallersExcept(...MEMBERS))(
  '%s cannot read a notification addressed to them',
  async (callerName) => {
    await expectDenied(getDoc(await seedNotification(await createCaller(callerName))));
  },
);

test('a child cannot read another user’s notification', async () => {
  await expectDenied(getDoc(await seedNotification(await createUser(), 'other')));
});

test('the recipient marks a notification as read', async () => {
  await assertSucceeds(updateDoc(await seedNotification(await createUser()), { read: true }));
});

test('the recipient marks a full list of 50 as read in one batch', async () => {
  const { id, firestore } = await createUser();
  const ids = Array.from({ length: 50 }, (_, index) => `${id}_like_${index}`);
  await Promise.all(ids.map((key) => seedDocument(`notifications/${key}`, { userId: id, read: false })));

  await assertSucceeds(markNotificationsRead(firestore, ids));
});

test('a child cannot mark another user’s notification as read', async () => {
  await expectDenied(updateDoc(await seedNotification(await createUser(), 'other'), { read: true }));
});

test.each([{ read: 'yes' }, { read: true, userId: 'other' }, { read: true, actorCount: 99 }])(
  'the recipient cannot set %j',
  async (fields) => {
    await expectDenied(updateDoc(await seedNotification(await createUser()), fields));
  },
);

test('the recipient cannot delete a notification', async () => {
  await expectDenied(deleteDoc(await seedNotification(await createUser())));
});

test('a child cannot create a notification', async () => {
  const { id, firestore } = await createUser();

  await expectDenied(setDoc(doc(firestore, 'notifications/new'), { userId: id, read: true }));
});
