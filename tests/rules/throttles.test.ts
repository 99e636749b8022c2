import { randomUUID } from 'node:crypto';

import { assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, serverTimestamp, setDoc, writeBatch } from 'firebase/firestore';

import { WRITE_INTERVALS_MS } from '@/domain/writeIntervals';

import { buildPost } from './documents';
import { createThrottled, createUser, expectDenied, RULES, seedDocument } from './harness';

function seedThrottle(user, collectionName, writtenAt) {
  return seedDocument(`accounts/${user.id}/throttles/${collectionName}`, {
    documentId: 'earlier',
    writtenAt,
  });
}

function createPost(user) {
  return createThrottled(user, 'posts', randomUUID(), buildPost(user.id));
}

/** A time that stays inside the interval however slowly the test runs. */
function getFutureDate() {
  return new Date(Date.now() + 60_000);
}

test('the rules hold the intervals of WRITE_INTERVALS_MS', () => {
  const [, intervalMap] = /function getIntervalMs\(\) \{\s*return (\{[^}]*\})/.exec(RULES);

  expect(JSON.parse(intervalMap.replaceAll("'", '"'))).toEqual(WRITE_INTERVALS_MS);
});

test('a post is allowed once the interval has passed', async () => {
  const child = await createUser();
  await seedThrottle(child, 'posts', new Date(Date.now() - 2001));

  await assertSucceeds(createPost(child));
});

test('a post is denied before the interval has passed', async () => {
  const child = await createUser();
  await seedThrottle(child, 'posts', getFutureDate());

  await expectDenied(createPost(child));
});

test('a like does not delay a post', async () => {
  const child = await createUser();
  await seedThrottle(child, 'likes', getFutureDate());

  await assertSucceeds(createPost(child));
});

test('a post without a throttle write is denied', async () => {
  const { id, firestore } = await createUser();

  await expectDenied(setDoc(doc(firestore, 'posts', randomUUID()), buildPost(id)));
});

test('a throttle written in an earlier request does not allow a post', async () => {
  const { id, firestore } = await createUser();
  const postId = randomUUID();
  await setDoc(doc(firestore, `accounts/${id}/throttles/posts`), {
    documentId: postId,
    writtenAt: serverTimestamp(),
  });

  await expectDenied(setDoc(doc(firestore, 'posts', postId), buildPost(id)));
});

test('one batch cannot create two posts', async () => {
  const { id, firestore } = await createUser();
  const postId = randomUUID();
  const batch = writeBatch(firestore)
    .set(doc(firestore, 'posts', postId), buildPost(id))
    .set(doc(firestore, 'posts', randomUUID()), buildPost(id))
    .set(doc(firestore, `accounts/${id}/throttles/posts`), {
      documentId: postId,
      writtenAt: serverTimestamp(),
    });

  await expectDenied(batch.commit());
});

test('one batch cannot create two posts by writing the throttle twice', async () => {
  const { id, firestore } = await createUser();
  const batch = writeBatch(firestore);
  for (const postId of [randomUUID(), randomUUID()]) {
    batch.set(doc(firestore, 'posts', postId), buildPost(id));
    batch.set(doc(firestore, `accounts/${id}/throttles/posts`), {
      documentId: postId,
      writtenAt: serverTimestamp(),
    });
  }

  await expectDenied(batch.commit());
});

test.each([
  ['a past time', 'posts', { writtenAt: new Date(0) }],
  ['an extra key', 'posts', { note: 'Hello' }],
  ['a documentId of 201 characters', 'posts', { documentId: 'a'.repeat(201) }],
  ['an unknown collection', 'unknown', {}],
])('a throttle with %s is denied', async (_description, collectionName, fields) => {
  const { id, firestore } = await createUser();
  const throttle = { documentId: 'post', writtenAt: serverTimestamp(), ...fields };

  await expectDenied(setDoc(doc(firestore, `accounts/${id}/throttles/${collectionName}`), throttle));
});

test('a child cannot delete their throttle', async () => {
  const child = await createUser();
  await seedThrottle(child, 'posts', new Date());

  await expectDenied(deleteDoc(doc(child.firestore, `accounts/${child.id}/throttles/posts`)));
});

test('a child cannot write another user’s throttle', async () => {
  const { firestore } = await createUser();
  const throttle = { documentId: 'post', writtenAt: serverTimestamp() };

  await expectDenied(setDoc(doc(firestore, 'accounts/other/throttles/posts'), throttle));
});
