import { randomUUID } from 'node:crypto';

import { getDocsFromServer } from 'firebase/firestore';

import { fetchFeedPage } from '@/services/feeds';

import { buildPost } from './documents';
import { createUser, seedDocument } from './harness';

jest.mock('firebase/firestore', () => {
  const sdk = jest.requireActual('firebase/firestore');
  return { ...sdk, getDocsFromServer: jest.fn(sdk.getDocsFromServer) };
});

const FRIEND_IDS = Array.from({ length: 200 }, (_, index) => `friend${index}`);
const FRIENDS_FEED = { kind: 'friends', authorIds: ['viewer', ...FRIEND_IDS] };
const FOR_YOU_FEED = { kind: 'community', tag: null };
/** Newest first. Each three share a time, so a page ends between posts of the same time. */
const FRIEND_POST_IDS = Array.from({ length: 45 }, (_, index) => `post${99 - index}`);

let viewer;

function seedPublishedPost(id, authorId, time, fields = {}) {
  return seedDocument(
    `posts/${id}`,
    buildPost(authorId, { state: 'published', publishedAt: new Date(time), ...fields }),
  );
}

async function listAllPostIds(feed, cursor = null) {
  const { items, nextCursor } = await fetchFeedPage(viewer.firestore, viewer, feed, cursor);
  return [...items.map(({ id }) => id), ...(nextCursor ? await listAllPostIds(feed, nextCursor) : [])];
}

function listQueryResults() {
  return Promise.all(getDocsFromServer.mock.results.map(({ value }) => value));
}

beforeAll(async () => {
  viewer = await createUser();
  const creator = { username: 'Dr. Hoot', avatarId: 'owl', isCreator: true };
  await Promise.all([
    ...FRIEND_POST_IDS.map((id, index) =>
      seedPublishedPost(id, FRIEND_IDS[(index * 37) % 200], 100_001 - Math.floor(index / 3)),
    ),
    seedPublishedPost('byCreator', 'hoot', 1, { author: creator }),
    seedPublishedPost(randomUUID(), 'friend0', 200_000, { groupId: 'club' }),
  ]);
});

beforeEach(() => getDocsFromServer.mockClear());

test('a For You page is one posts query and one likes query', async () => {
  await fetchFeedPage(viewer.firestore, viewer, FOR_YOU_FEED, null);

  expect((await listQueryResults()).map(({ size }) => size)).toEqual([10, 0]);
});

test('For You pages neither skip nor repeat a post', async () => {
  expect(await listAllPostIds(FOR_YOU_FEED)).toEqual([...FRIEND_POST_IDS, 'byCreator']);
});

test('Friends pages neither skip nor repeat a post', async () => {
  expect(await listAllPostIds(FRIENDS_FEED)).toEqual(FRIEND_POST_IDS);
});

test('a first Friends page with 200 friends reads at most 40 posts', async () => {
  await fetchFeedPage(viewer.firestore, viewer, FRIENDS_FEED, null);

  expect((await listQueryResults()).flatMap(({ docs }) => docs).length).toBeLessThanOrEqual(40);
});

test('the Creators feed holds only creators’ posts', async () => {
  expect(await listAllPostIds({ kind: 'creators' })).toEqual(['byCreator']);
});

test('following no one gives an empty feed', async () => {
  expect(await listAllPostIds({ kind: 'following', authorIds: [] })).toEqual([]);
});
