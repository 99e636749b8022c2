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

import { createCaller, createUser, expectDenied, listCallersExcept, MEMBERS, seedDocument } from './harness';

const PROFILE = { username: 'BraveKoala42', avatarId: 'koala', isCreator: false, badges: [], postCount: 0 };

function listUsers({ firestore }, ...constraints) {
  return getDocs(query(collection(firestore, 'users'), ...constraints));
}

beforeAll(() => seedDocument('users/koala', PROFILE));

test.each([...MEMBERS, 'a moderator'])('%s reads a profile by id', async (callerName) => {
  const { firestore } = await createCaller(callerName);

  await assertSucceeds(getDoc(doc(firestore, 'users/koala')));
});

test.each(listCallersExcept(...MEMBERS, 'a moderator'))('%s cannot read a profile', async (callerName) => {
  const { firestore } = await createCaller(callerName);

  await expectDenied(getDoc(doc(firestore, 'users/koala')));
});

test('a child lists creators', async () => {
  await assertSucceeds(listUsers(await createUser(), where('isCreator', '==', true)));
});

test.each(listCallersExcept(...MEMBERS))('%s cannot list creators', async (callerName) => {
  await expectDenied(listUsers(await createCaller(callerName), where('isCreator', '==', true)));
});

test.each([...MEMBERS, 'a moderator'])('%s cannot list children', async (callerName) => {
  await expectDenied(listUsers(await createCaller(callerName), where('isCreator', '==', false)));
});

test('a child cannot search by username', async () => {
  await expectDenied(listUsers(await createUser(), where('username', '==', 'BraveKoala42')));
});

test.each([{ isCreator: true }, { postCount: 99 }, { badges: ['tenPosts'] }, { username: 'Sam Smith' }])(
  'a child cannot set %j on their own profile',
  async (fields) => {
    const { id, firestore } = await createUser();
    await seedDocument(`users/${id}`, PROFILE);

    await expectDenied(updateDoc(doc(firestore, 'users', id), fields));
  },
);

test('a child cannot create a profile', async () => {
  const { id, firestore } = await createUser();

  await expectDenied(setDoc(doc(firestore, 'users', id), PROFILE));
});

test('a child cannot change another user’s avatar', async () => {
  const { firestore } = await createUser();

  await expectDenied(updateDoc(doc(firestore, 'users/koala'), { avatarId: 'panda' }));
});

test('a child cannot delete another user’s profile', async () => {
  const { firestore } = await createUser();

  await expectDenied(deleteDoc(doc(firestore, 'users/koala')));
});
