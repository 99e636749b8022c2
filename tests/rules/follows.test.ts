import { assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore';

import {
  createCaller,
  createThrottled,
  createUser,
  expectDenied,
  listCallersExcept,
  MEMBERS,
  seedDocument,
} from './harness';

beforeAll(() =>
  Promise.all([
    seedDocument('users/luna', { isCreator: true }),
    seedDocument('users/panda', { isCreator: false }),
  ]),
);

function buildFollow(userId, creatorId = 'luna') {
  return { userId, creatorId, createdAt: serverTimestamp() };
}

function createFollow(user, creatorId = 'luna', fields = {}) {
  return createThrottled(user, 'follows', `${user.id}_${creatorId}`, {
    ...buildFollow(user.id, creatorId),
    ...fields,
  });
}

function listFollows({ firestore }, field, id) {
  return getDocs(query(collection(firestore, 'follows'), where(field, '==', id)));
}

test.each(MEMBERS)('%s follows a creator', async (callerName) => {
  await assertSucceeds(createFollow(await createCaller(callerName)));
});

test.each(listCallersExcept(...MEMBERS))('%s cannot follow a creator', async (callerName) => {
  await expectDenied(createFollow(await createCaller(callerName)));
});

test.each([
  ['a child', 'panda'],
  ['a missing user', 'missing'],
])('%s cannot be followed', async (_description, userId) => {
  await expectDenied(createFollow(await createUser(), userId));
});

test('a hidden creator cannot be followed', async () => {
  await expectDenied(createFollow(await createUser({ hiddenUserIds: ['luna'] })));
});

test('a creator cannot follow themself', async () => {
  const creator = await createUser({ role: 'creator' });
  await seedDocument(`users/${creator.id}`, { isCreator: true });

  await expectDenied(createFollow(creator, creator.id));
});

test.each([{ note: 'Hello' }, { createdAt: new Date(0) }])('a follow with %j is denied', async (fields) => {
  await expectDenied(createFollow(await createUser(), 'luna', fields));
});

test('a child cannot follow in another user’s name', async () => {
  await expectDenied(createThrottled(await createUser(), 'follows', 'other_luna', buildFollow('other')));
});

test('a child cannot follow again under another id', async () => {
  const child = await createUser();

  await expectDenied(createThrottled(child, 'follows', `${child.id}_second`, buildFollow(child.id)));
});

test('a follow without a throttle write is denied', async () => {
  const { id, firestore } = await createUser();

  await expectDenied(setDoc(doc(firestore, `follows/${id}_luna`), buildFollow(id)));
});

test('a child lists their follows', async () => {
  const child = await createUser();

  await assertSucceeds(listFollows(child, 'userId', child.id));
});

test('a creator cannot list their followers', async () => {
  const creator = await createUser({ role: 'creator' });

  await expectDenied(listFollows(creator, 'creatorId', creator.id));
});

test('a child deletes their follow', async () => {
  const child = await createUser();
  await createFollow(child);

  await assertSucceeds(deleteDoc(doc(child.firestore, `follows/${child.id}_luna`)));
});

test('a child cannot delete another user’s follow', async () => {
  await expectDenied(deleteDoc(doc((await createUser()).firestore, 'follows/other_luna')));
});
