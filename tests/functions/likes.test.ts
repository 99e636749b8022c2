import { posts } from '@/functions/src/posts/collections';
import { countLike, likes } from '@/functions/src/posts/countLike';

import { createChild, createTextPost } from '../support/fixtures';
import { waitUntil } from '../support/waitUntil';

import { listNotifications } from './helpers';

let author;
let liker;
let postId;

beforeAll(async () => {
  liker = await createChild();
});

beforeEach(async () => {
  author = await createChild();
  postId = await createTextPost(author);
});

async function getLikeCount() {
  return (await posts.get(postId)).likeCount;
}

function waitForLikeCount(expectedCount) {
  return waitUntil(async () => (await getLikeCount()) === expectedCount, `likeCount to be ${expectedCount}`);
}

function createLike({ id: userId }) {
  return likes.doc(`${postId}_${userId}`).create({ postId, userId, createdAt: new Date() });
}

async function createCountedLike(account) {
  await createLike(account);
  await waitForLikeCount(1);
}

function deleteLike({ id: userId }) {
  return likes.doc(`${postId}_${userId}`).delete();
}

test('the trigger counts a like and notifies the author', async () => {
  await createLike(liker);

  await waitForLikeCount(1);
  expect(await listNotifications(author.id, 'like')).toMatchObject([{ refId: postId, actorId: liker.id }]);
});

test('the trigger subtracts a deleted like', async () => {
  await createCountedLike(liker);

  await deleteLike(liker);

  await waitForLikeCount(0);
});

test('a repeated delivery counts a like once', async () => {
  await createCountedLike(liker);

  await countLike(postId, liker.id, Date.now());

  expect(await getLikeCount()).toBe(1);
});

test('simultaneous deliveries count a like once', async () => {
  await createLike(liker);

  await Promise.all([1, 2].map(() => countLike(postId, liker.id, Date.now())));

  expect(await getLikeCount()).toBe(1);
});

test('a delivery for a like that is already gone counts nothing', async () => {
  await countLike(postId, liker.id, Date.now());

  expect(await getLikeCount()).toBe(0);
});

test('concurrent likes all count, in one notification', async () => {
  const likers = await Promise.all([1, 2, 3, 4].map(() => createChild()));

  await Promise.all(likers.map(createLike));

  await waitForLikeCount(4);
  expect(await listNotifications(author.id, 'like')).toMatchObject([{ actorCount: 4 }]);
});

test('liking again does not notify again', async () => {
  await createCountedLike(liker);
  await deleteLike(liker);
  await waitForLikeCount(0);

  await createCountedLike(liker);

  expect(await listNotifications(author.id, 'like')).toMatchObject([{ actorCount: 1 }]);
});

test('an author’s own like notifies no one', async () => {
  await createCountedLike(author);

  expect(await listNotifications(author.id, 'like')).toEqual([]);
});
