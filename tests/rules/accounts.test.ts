import { assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';

import { createCaller, createUser, expectDenied, listCallersExcept, seedDocument } from './harness';

beforeAll(() => seedDocument('accounts/other', { role: 'child', sessionVersion: 1 }));

test.each(['a child', 'a pending child', 'a banned child', 'a parent', 'a user without an account'])(
  '%s reads their own account',
  async (callerName) => {
    const { id, firestore } = await createCaller(callerName);

    await assertSucceeds(getDoc(doc(firestore, 'accounts', id)));
  },
);

test('a stale session cannot read its account', async () => {
  const { id, firestore } = await createUser({ sessionVersion: 2 });

  await expectDenied(getDoc(doc(firestore, 'accounts', id)));
});

test.each(listCallersExcept())('%s cannot read another user’s account', async (callerName) => {
  const { firestore } = await createCaller(callerName);

  await expectDenied(getDoc(doc(firestore, 'accounts/other')));
});

test.each(['a child', 'a parent', 'a moderator'])('%s cannot list accounts', async (callerName) => {
  const { firestore } = await createCaller(callerName);

  await expectDenied(getDocs(collection(firestore, 'accounts')));
});

test.each([
  { role: 'moderator' },
  { status: 'active' },
  { 'toggles.chat': true },
  { hasSelfieConsent: true },
  { friendIds: ['other'] },
])('a child cannot set %j on their own account', async (fields) => {
  const { id, firestore } = await createUser({ status: 'muted', toggles: { chat: false } });

  await expectDenied(updateDoc(doc(firestore, 'accounts', id), fields));
});

test.each(['a child', 'a parent', 'a moderator'])(
  '%s cannot change another user’s status',
  async (callerName) => {
    const { firestore } = await createCaller(callerName);

    await expectDenied(updateDoc(doc(firestore, 'accounts/other'), { status: 'banned' }));
  },
);

test('a signed-in user cannot create an account', async () => {
  const { id, firestore } = await createCaller('a user without an account');

  await expectDenied(setDoc(doc(firestore, 'accounts', id), { role: 'moderator', sessionVersion: 1 }));
});

test('a banned child cannot delete their account', async () => {
  const { id, firestore } = await createUser({ status: 'banned' });

  await expectDenied(deleteDoc(doc(firestore, 'accounts', id)));
});
