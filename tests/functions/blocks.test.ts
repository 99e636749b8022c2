import { getContext, makeFriends } from '@/dev/demo/actions';
import { getFollowId } from '@/domain/friends/schema';
import { toAlphanumericKey } from '@/domain/typedInput';
import { accounts } from '@/functions/src/accounts/collections';
import { blockUser, unblockUser } from '@/functions/src/friends/blockUser';
import { follows } from '@/functions/src/friends/collections';
import { declineFriendRequest, sendFriendRequest } from '@/functions/src/friends/friendRequests';

import { callCommand } from '../support/callServer';
import { createChild, createCreator } from '../support/fixtures';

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
