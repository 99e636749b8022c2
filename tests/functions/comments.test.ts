import { randomUUID } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';

import { getContext, makeFriends } from '@/dev/demo/actions';
import { decideCurrentCase } from '@/dev/demo/caseActions';
import { submitComment } from '@/dev/demo/commentActions';
import { banUser } from '@/functions/src/accounts/banUser';
import { users } from '@/functions/src/accounts/collections';
import { comments } from '@/functions/src/comments/collections';
import { deleteComment } from '@/functions/src/comments/removeComment';
import { screenComment } from '@/functions/src/comments/screenComment';
import { moderationCases } from '@/functions/src/moderation/cases';
import { screenMissedDocuments } from '@/functions/src/moderation/screening';
import { posts } from '@/functions/src/posts/collections';
import { removePost } from '@/functions/src/posts/removePost';

import { callCommand } from '../support/callServer';
import { createChild, createModerator, createTextPost } from '../support/fixtures';
import { waitUntil } from '../support/waitUntil';

import { expectRefusal, listNotifications } from './helpers';

const AT_RISK_TEXT = 'i want to hurt myself';

let author;
let commenter;
let moderator;
let postId;

beforeAll(async () => {
  [author, commenter, moderator] = await Promise.all([createChild(), createChild(), createModerator()]);
});

beforeEach(async () => {
  postId = await createTextPost(author);
});

async function getCommentCount() {
  return (await posts.get(postId)).commentCount;
}

async function listPostNotifications(userId, type) {
  return (await listNotifications(userId, type)).filter(({ refId }) => refId === postId);
}

function decideComment(commentId, decision) {
  return decideCurrentCase(
    { account: moderator, now: Date.now() },
    { caseId: `comment_${commentId}`, decision },
  );
}

test('the trigger rejects and erases blocked text from a client that skips the filter', async () => {
  const commentId = randomUUID();
  const fields = { authorId: commenter.id, postId, groupId: null, state: 'pending', isScreened: false };

  await comments.doc(commentId).create({ ...fields, text: 'call me 5551234567', createdAt: new Date() });

  await waitUntil(async () => (await comments.get(commentId)).isScreened, 'the comment to be screened');
  expect(await comments.get(commentId)).toMatchObject({
    state: 'rejected',
    text: '',
    rejectReason: 'personalInformation',
  });
  expect(await getCommentCount()).toBe(0);
});

test('the sweep screens a comment whose trigger was missed', async () => {
  const commentId = await submitComment(commenter.id, postId, 'Great job!');
  // An update fires no trigger.
  await comments.doc(commentId).update({ state: 'pending', isScreened: false });

  await screenMissedDocuments(
    comments.ref.where('postId', '==', postId),
    screenComment,
    addMinutes(Date.now(), 2).getTime(),
  );

  expect(await comments.get(commentId)).toMatchObject({ state: 'published' });
});

test('a clean comment is published with its author', async () => {
  const commentId = await submitComment(commenter.id, postId, 'Great job!');

  expect(await comments.get(commentId)).toMatchObject({
    state: 'published',
    author: { username: commenter.username },
  });
});

test('a comment notifies the post’s author', async () => {
  await submitComment(commenter.id, postId, 'Great job!');

  expect(await listPostNotifications(author.id, 'comment')).toMatchObject([{ actorId: commenter.id }]);
});

test('an author’s own comment notifies no one', async () => {
  await submitComment(author.id, postId, 'Thanks!');

  expect(await listPostNotifications(author.id, 'comment')).toEqual([]);
});

test('a comment earns the firstComment badge', async () => {
  await submitComment(commenter.id, postId, 'Great job!');

  expect((await users.get(commenter.id)).badges).toEqual(['firstComment']);
});

test('a repeated delivery counts a comment once', async () => {
  const commentId = await submitComment(commenter.id, postId, 'Great job!');

  await screenComment(commentId, Date.now());

  expect(await getCommentCount()).toBe(1);
});

test('only a friend’s mention is resolved and notified', async () => {
  const [friend, stranger] = await Promise.all([createChild(), createChild()]);
  await makeFriends(commenter, friend);

  const commentId = await submitComment(
    commenter.id,
    postId,
    `Look @${friend.username} and @${stranger.username}`,
  );

  expect((await comments.get(commentId)).mentionedUsers).toEqual([
    { id: friend.id, username: friend.username },
  ]);
  expect(await listPostNotifications(friend.id, 'mention')).toHaveLength(1);
  expect(await listPostNotifications(stranger.id, 'mention')).toEqual([]);
});

test('a friend outside the Group is not mentioned in it', async () => {
  const [friend, groupId] = [await createChild(), randomUUID()];
  await makeFriends(author, friend);

  const groupPostId = await createTextPost(author, { groupId, caption: `Look @${friend.username}` });

  expect(await posts.get(groupPostId)).toMatchObject({ state: 'published', mentionedUsers: [] });
});

test('a comment of a child at risk waits in the urgent queue', async () => {
  const commentId = await submitComment(commenter.id, postId, AT_RISK_TEXT);

  expect(await comments.get(commentId)).toMatchObject({ state: 'pending' });
  expect(await moderationCases.get(`comment_${commentId}`)).toMatchObject({
    queue: 'urgent',
    text: AT_RISK_TEXT,
  });
});

test('an approved comment is counted', async () => {
  await decideComment(await submitComment(commenter.id, postId, AT_RISK_TEXT), { outcome: 'approved' });

  expect(await getCommentCount()).toBe(1);
});

test('a rejected comment’s author is told the reason', async () => {
  await decideComment(await submitComment(commenter.id, postId, AT_RISK_TEXT), {
    outcome: 'rejected',
    reason: 'unsafe',
  });

  expect(await listPostNotifications(commenter.id, 'commentRejected')).toMatchObject([
    { rejectReason: 'unsafe' },
  ]);
});

test('a comment approved after its post was removed is erased', async () => {
  const commentId = await submitComment(commenter.id, postId, AT_RISK_TEXT);
  await removePost(postId);

  await decideComment(commentId, { outcome: 'approved' });

  expect(await comments.get(commentId)).toMatchObject({ state: 'removed', text: '' });
});

test('deleting a comment twice erases it and subtracts it once', async () => {
  const commentId = await submitComment(commenter.id, postId, 'Great job!');

  await callCommand(commenter.id, 'deleteComment', { commentId });
  await callCommand(commenter.id, 'deleteComment', { commentId });

  expect(await comments.get(commentId)).toMatchObject({ state: 'removed', text: '' });
  expect(await getCommentCount()).toBe(0);
});

test('deleting a comment keeps its urgent case open', async () => {
  const commentId = await submitComment(commenter.id, postId, AT_RISK_TEXT);

  await deleteComment(await getContext(commenter.id), { commentId });

  expect(await moderationCases.get(`comment_${commentId}`)).toMatchObject({
    state: 'open',
    text: AT_RISK_TEXT,
  });
});

test('a child cannot delete another’s comment', async () => {
  const commentId = await submitComment(commenter.id, postId, 'Great job!');

  await expectRefusal(deleteComment(await getContext(author.id), { commentId }), 'notFound');
});

test('a ban removes the user’s comments', async () => {
  const { id: userId } = await createChild();
  const commentId = await submitComment(userId, postId, 'Great job!');

  await banUser(await getContext(moderator.id), { userId, reason: 'Repeated spam' });

  expect(await comments.get(commentId)).toMatchObject({ state: 'removed', text: '' });
  expect(await getCommentCount()).toBe(0);
});
