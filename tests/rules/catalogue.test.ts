import { randomUUID } from 'node:crypto';

import { assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, doc, getDoc, getDocs, query, setDoc, where } from 'firebase/firestore';

import { createCaller, createUser, expectDenied, listCallersExcept, MEMBERS, seedDocument } from './harness';

async function seedFor(caller, collectionName, fields) {
  const path = `${collectionName}/${randomUUID()}`;
  await seedDocument(path, fields);
  return doc(caller.firestore, path);
}

describe.each([
  ['quizzes', 'state', 'published'],
  ['videos', 'approved', true],
])('%s', (collectionName, field, publicValue) => {
  const listPublic = ({ firestore }) =>
    getDocs(query(collection(firestore, collectionName), where(field, '==', publicValue)));

  test.each([...MEMBERS, 'a moderator'])('%s lists the public ones', async (callerName) => {
    await assertSucceeds(listPublic(await createCaller(callerName)));
  });

  test.each(listCallersExcept(...MEMBERS, 'a moderator'))(
    '%s cannot list the public ones',
    async (callerName) => {
      await expectDenied(listPublic(await createCaller(callerName)));
    },
  );

  test('a child cannot list them all', async () => {
    await expectDenied(getDocs(collection((await createUser()).firestore, collectionName)));
  });

  test.each(['a child', 'a creator', 'a moderator'])(
    'the client of %s cannot write one',
    async (callerName) => {
      const { id, firestore } = await createCaller(callerName);

      await expectDenied(
        setDoc(doc(firestore, collectionName, randomUUID()), { authorId: id, [field]: publicValue }),
      );
    },
  );
});

test.each(['pending', 'rejected', 'withdrawn'])('a child cannot read a %s quiz', async (state) => {
  await expectDenied(getDoc(await seedFor(await createUser(), 'quizzes', { authorId: 'creator', state })));
});

test('a creator lists their own quizzes in every state', async () => {
  const { id, firestore } = await createCaller('a creator');

  await assertSucceeds(getDocs(query(collection(firestore, 'quizzes'), where('authorId', '==', id))));
});

test('a child cannot read an unapproved video', async () => {
  await expectDenied(getDoc(await seedFor(await createUser(), 'videos', { approved: false })));
});

test('a moderator reads an unapproved video', async () => {
  await assertSucceeds(
    getDoc(await seedFor(await createCaller('a moderator'), 'videos', { approved: false })),
  );
});

test('a child lists their own attempts', async () => {
  const { id, firestore } = await createUser();

  await assertSucceeds(getDocs(query(collection(firestore, 'quizAttempts'), where('userId', '==', id))));
});

test.each(['a signed-out client', 'a child', 'a creator', 'a moderator'])(
  '%s cannot read another user’s attempt',
  async (callerName) => {
    await expectDenied(
      getDoc(await seedFor(await createCaller(callerName), 'quizAttempts', { userId: 'other' })),
    );
  },
);

test('a child cannot write their own attempt', async () => {
  const { id, firestore } = await createUser();

  await expectDenied(setDoc(doc(firestore, 'quizAttempts', randomUUID()), { userId: id, score: 10 }));
});
