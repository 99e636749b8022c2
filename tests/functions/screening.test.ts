import { randomUUID } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';

import { makeFriends } from '@/dev/demo/actions';
import { accounts, users } from '@/functions/src/accounts/collections';
import { firestore } from '@/functions/src/core/firebase';
import { moderationCases } from '@/functions/src/moderation/cases';
import { screenMissedDocuments } from '@/functions/src/moderation/screening';
import { posts } from '@/functions/src/posts/collections';
import { screenPost } from '@/functions/src/posts/screenPost';

import { createChild, createPendingDrawing, createTextPost } from '../support/fixtures';
import { waitUntil } from '../support/waitUntil';

import { listNotifications } from './helpers';

let author;

beforeEach(async () => {
  author = await createChild();
});

test('the trigger publishes clean text with a copy of its author', async () => {
  const postId = randomUUID();

  await posts.doc(postId).create({
    authorId: author.id,
    kind: 'text',
    caption: 'Look at my rainbow',
    tags: [],
    groupId: null,
    textStyle: { gradient: 'blue', pictureId: 'koala' },
    state: 'pending',
    isScreened: false,
    createdAt: new Date(),
  });

  await waitUntil(async () => (await posts.get(postId)).isScreened, 'handlePostCreated');
  expect(await posts.get(postId)).toMatchObject({
    state: 'published',
    publishedAt: expect.any(Number),
    author: { username: author.username, avatarId: 'koala', isCreator: false },
  });
});

test('a repeated delivery counts a post once', async () => {
  const postId = await createTextPost(author);

  await screenPost(postId, Date.now());

  expect(await users.get(author.id)).toMatchObject({ postCount: 1, badges: ['firstPost'] });
});

test.each([
  ['a phone number', { caption: 'Call me on 555 123 4567' }, 'personalInformation'],
  ['a link', { caption: 'Go to www.example.com' }, 'link'],
  ['a phone number in a tag', { tags: ['5551234567'] }, 'personalInformation'],
  ['a phone number split across tags', { tags: ['555', '123', '4567'] }, 'personalInformation'],
])('text with %s is rejected and erased', async (_description, fields, rejectReason) => {
  const postId = await createTextPost(author, fields);

  expect(await posts.get(postId)).toMatchObject({ state: 'rejected', rejectReason, caption: '', tags: [] });
});

test('the author of blocked text is told why', async () => {
  const postId = await createTextPost(author, { caption: 'Go to www.example.com' });

  expect(await listNotifications(author.id, 'postRejected')).toMatchObject([
    { refId: postId, rejectReason: 'link' },
  ]);
});

test('text from a child at risk stays pending in the urgent queue', async () => {
  const postId = await createTextPost(author, { caption: 'i feel like hurting myself' });

  expect((await posts.get(postId)).state).toBe('pending');
  expect(await moderationCases.get(`post_${postId}`)).toMatchObject({
    queue: 'urgent',
    reviewCategory: 'atRisk',
  });
});

test('a drawing with clean text stays pending in the picture queue', async () => {
  const postId = await createPendingDrawing(author);

  expect((await posts.get(postId)).state).toBe('pending');
  expect(await moderationCases.get(`post_${postId}`)).toMatchObject({
    queue: 'pictures',
    state: 'open',
    image: { mediaUrl: `serveMedia/${postId}`, hasQrCode: false },
  });
});

describe('a mention', () => {
  let other;

  beforeEach(async () => {
    other = await createChild();
  });

  async function publishMention() {
    return posts.get(
      await createTextPost(author, { caption: `Nice work @${other.username.toLowerCase()}!` }),
    );
  }

  test('of a friend is linked and notifies them', async () => {
    await makeFriends(author, other);

    const post = await publishMention();

    expect(post.mentionedUsers).toEqual([{ id: other.id, username: other.username }]);
    expect(await listNotifications(other.id, 'mention')).toMatchObject([
      { refId: post.id, actorId: author.id },
    ]);
  });

  test('of a stranger stays plain text', async () => {
    expect(await publishMention()).toMatchObject({ state: 'published', mentions: [] });
    expect(await listNotifications(other.id, 'mention')).toEqual([]);
  });

  test('of a banned friend stays plain text', async () => {
    await makeFriends(author, other);
    await accounts.doc(other.id).update({ status: 'banned' });

    expect(await publishMention()).toMatchObject({ state: 'published', mentions: [] });
  });

  test('in a pending drawing notifies no one', async () => {
    await makeFriends(author, other);

    await createPendingDrawing(author, { caption: `For @${other.username}` });

    expect(await listNotifications(other.id, 'mention')).toEqual([]);
  });
});

test.each([
  ['screens an unscreened document after a minute', false, 2, 1],
  ['leaves a new document to its trigger', false, 0, 0],
  ['skips a screened document', true, 2, 0],
])('the missed-trigger job %s', async (_description, isScreened, minuteCount, callCount) => {
  // No trigger watches this collection.
  const collection = firestore.collection(`tests/${randomUUID()}/documents`);
  await collection.add({ isScreened });
  const screenDocument = jest.fn();

  await screenMissedDocuments(collection, screenDocument, addMinutes(Date.now(), minuteCount).getTime());

  expect(screenDocument).toHaveBeenCalledTimes(callCount);
});
