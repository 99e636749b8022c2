import { getContext, makeFriends } from '@/dev/demo/actions';
import { submitComment } from '@/dev/demo/commentActions';
import { getFollowId } from '@/domain/friends/schema';
import { toAlphanumericKey } from '@/domain/typedInput';
import { accounts } from '@/functions/src/accounts/collections';
import { comments } from '@/functions/src/comments/collections';
import { blockUser, unblockUser } from '@/functions/src/friends/blockUser';
import { follows } from '@/functions/src/friends/collections';
import { declineFriendRequest, sendFriendRequest } from '@/functions/src/friends/friendRequests';
import { posts } from '@/functions/src/posts/collections';
import { likes } from '@/functions/src/posts/countLike';

import { callCommand } from '../support/callServer';
import { createChild, createCreator, createTextPost } from '../support/fixtures';
import { waitUntil } from '../support/waitUntil';

import { expectRefusal, listNotifications } from './helpers';

let child;
let other;

beforeEach(async () => {
  [child, other] = await Promise.all([createChild(), createChild()]);
});

async function runCommand(handler, caller, target) {
  return handler(await getContext(caller.id), {
    userId: target.id,
    username: toAlphanumericKey(target.username),
  });
}

async function readBothAccounts(field) {
  return [(await accounts.get(child.id))[field], (await accounts.get(other.id))[field]];
}

test('a block hides both users from each other', async () => {
  await callCommand(child.id, 'blockUser', { userId: other.id });

  expect(await readBothAccounts('hiddenUserIds')).toEqual([[other.id], [child.id]]);
});

test('a block ends the friendship', async () => {
  await makeFriends(child, other);

  await runCommand(blockUser, child, other);

  expect(await readBothAccounts('friendIds')).toEqual([[], []]);
});

test('a block withdraws a waiting request', async () => {
  await runCommand(sendFriendRequest, other, child);

  await runCommand(blockUser, child, other);

  expect(await listNotifications(child.id, 'friendRequest')).toEqual([]);
});

test('blocking a creator ends the follow', async () => {
  const creator = await createCreator();
  const followId = getFollowId(child.id, creator.id);
  await follows.doc(followId).set({ userId: child.id, creatorId: creator.id, createdAt: new Date() });

  await runCommand(blockUser, child, creator);

  expect(await follows.find(followId)).toBeNull();
});

test('a blocked child’s request finds no one', async () => {
  await runCommand(blockUser, child, other);

  await expectRefusal(runCommand(sendFriendRequest, other, child), 'usernameNotFound');
});

test('a like that is counted after a block notifies no one', async () => {
  const postId = await createTextPost(child);
  await runCommand(blockUser, child, other);

  await likes.doc(`${postId}_${other.id}`).create({ postId, userId: other.id, createdAt: new Date() });

  await waitUntil(async () => (await posts.get(postId)).likeCount === 1, 'the like to be counted');
  expect(await listNotifications(child.id, 'like')).toEqual([]);
});

test('a comment that is screened after a block is erased', async () => {
  const postId = await createTextPost(child);
  await runCommand(blockUser, child, other);

  const commentId = await submitComment(other.id, postId, 'Great job!');

  expect(await comments.get(commentId)).toMatchObject({ state: 'removed', text: '' });
});

test('a friend’s mention does not lead a blocked child to the blocker’s post', async () => {
  const [commenter, postId] = await Promise.all([createChild(), createTextPost(child)]);
  await makeFriends(commenter, other);
  await runCommand(blockUser, child, other);

  await submitComment(commenter.id, postId, `Look @${other.username}`);

  expect(await listNotifications(other.id, 'mention')).toEqual([]);
});

test('a child cannot block themself', async () => {
  await expectRefusal(runCommand(blockUser, child, child), 'forbidden');
});

test('an unblock shows both users again', async () => {
  await runCommand(blockUser, child, other);

  await callCommand(child.id, 'unblockUser', { userId: other.id });

  expect(await readBothAccounts('hiddenUserIds')).toEqual([[], []]);
});

test('the blocked child cannot lift a block by blocking and unblocking', async () => {
  await runCommand(blockUser, child, other);

  await runCommand(blockUser, other, child);
  await runCommand(unblockUser, other, child);

  expect(await readBothAccounts('hiddenUserIds')).toEqual([[other.id], [child.id]]);
});

test('blocking and unblocking does not renew a declined request', async () => {
  await runCommand(sendFriendRequest, other, child);
  await runCommand(declineFriendRequest, child, other);

  await runCommand(blockUser, other, child);
  await runCommand(unblockUser, other, child);
  await runCommand(sendFriendRequest, other, child);

  expect(await listNotifications(child.id, 'friendRequest')).toEqual([]);
});
