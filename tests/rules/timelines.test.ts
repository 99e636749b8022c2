import { randomUUID } from 'node:crypto';

import { Timestamp } from 'firebase/firestore';

import { fetchOlderComments, watchComments } from '@/services/comments';
import { fetchOlderNotifications, watchNotifications } from '@/services/notifications';

import { seedPost } from './documents';
import { createUser, seedDocument } from './harness';

const BOUNDARY_TIME = 2000;
/** A server time has microseconds, so the first two are in the boundary's own millisecond. */
const TIMES = {
  newer: new Timestamp(2, 500_000),
  atBoundary: new Timestamp(2, 0),
  older: new Timestamp(1, 999_999_000),
};

function readOnce(liveQuery) {
  let unsubscribe;
  return new Promise((onData, onError) => {
    unsubscribe = liveQuery({ onData, onError });
  }).finally(() => unsubscribe());
}

function seedTimeline(collectionName, buildFields) {
  return Promise.all(
    Object.entries(TIMES).map(([name, createdAt]) =>
      seedDocument(`${collectionName}/${randomUUID()}`, { ...buildFields(name), createdAt }),
    ),
  );
}

test('the listener and the older page hold each comment once', async () => {
  const [{ id, firestore }, postId] = await Promise.all([createUser(), seedPost()]);
  const fields = { authorId: 'other', postId, groupId: null, state: 'published', isScreened: true };
  await seedTimeline('comments', (text) => ({ ...fields, text }));

  const newest = await readOnce(watchComments(firestore, id, postId, BOUNDARY_TIME));
  const older = await fetchOlderComments(firestore, id, postId, {
    boundaryTime: BOUNDARY_TIME,
    cursor: null,
  });

  expect(newest.items.map(({ text }) => text)).toEqual(['newer', 'atBoundary']);
  expect(older.items.map(({ text }) => text)).toEqual(['older']);
});

test('the listener and the older page hold each notification once', async () => {
  const { id, firestore } = await createUser();
  await seedTimeline('notifications', (refId) => ({ userId: id, type: 'like', refId, read: false }));

  const newest = await readOnce(watchNotifications(firestore, id, BOUNDARY_TIME));
  const older = await fetchOlderNotifications(firestore, id, { boundaryTime: BOUNDARY_TIME, cursor: null });

  expect(newest.items.map(({ refId }) => refId)).toEqual(['newer', 'atBoundary']);
  expect(older.items.map(({ refId }) => refId)).toEqual(['older']);
});
