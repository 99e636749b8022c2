import { getContext, makeFriends } from '@/dev/demo/actions';
import { submitComment } from '@/dev/demo/commentActions';
import { submitMessage } from '@/dev/demo/groupActions';
import { accounts, users } from '@/functions/src/accounts/collections';
import { comments } from '@/functions/src/comments/collections';
import { groupMembers } from '@/functions/src/groups/collections';
import { messages } from '@/functions/src/messages/collections';
import { posts } from '@/functions/src/posts/collections';
import { setAvatar } from '@/functions/src/profiles/setAvatar';

import { callCommand } from '../support/callServer';
import { createChild, createModerator, createTextPost } from '../support/fixtures';
import { createTestGroup } from '../support/groupFixtures';

import { expectRefusal, listNotifications } from './helpers';

let child;

beforeEach(async () => {
  child = await createChild();
});

async function sendBan({ id }) {
  await callCommand((await createModerator()).id, 'banUser', { userId: id, reason: 'Repeated bullying' });
}

test('a new avatar reaches the account, the profile and the published posts', async () => {
  const postId = await createTextPost(child);

  await callCommand(child.id, 'setAvatar', { avatarId: 'fox' });

  const copies = [await accounts.get(child.id), await users.get(child.id), (await posts.get(postId)).author];
  expect(copies.map(({ avatarId }) => avatarId)).toEqual(['fox', 'fox', 'fox']);
});

test('a new avatar reaches an older comment and its notification', async () => {
  const author = await createChild();
  const commentId = await submitComment(child.id, await createTextPost(author), 'Great job!');

  await setAvatar(await getContext(child.id), { avatarId: 'fox' });

  expect(await comments.get(commentId)).toMatchObject({ author: { avatarId: 'fox' } });
  expect(await listNotifications(author.id, 'comment')).toMatchObject([{ actor: { avatarId: 'fox' } }]);
});

test('a new avatar reaches a Group’s member list and older messages', async () => {
  const groupId = await createTestGroup(child);
  const messageId = await submitMessage(child, groupId, { text: 'Hello kites' });

  await setAvatar(await getContext(child.id), { avatarId: 'fox' });

  expect(await messages.get(messageId)).toMatchObject({ author: { avatarId: 'fox' } });
  expect(await groupMembers.get(`${groupId}_${child.id}`)).toMatchObject({ user: { avatarId: 'fox' } });
});

test('an avatar outside the list is refused', async () => {
  await expectRefusal(callCommand(child.id, 'setAvatar', { avatarId: 'crown' }), 'invalidRequest');
});

test('a ban ends the friendships that the user asked for and accepted', async () => {
  const [sender, recipient] = await Promise.all([createChild(), createChild()]);
  await makeFriends(sender, child);
  await makeFriends(child, recipient);

  await sendBan(child);

  expect((await accounts.get(sender.id)).friendIds).toEqual([]);
  expect((await accounts.get(recipient.id)).friendIds).toEqual([]);
});

test('a ban deletes the notifications that name the user', async () => {
  const author = await createChild();
  await submitComment(child.id, await createTextPost(author), 'Great job!');

  await sendBan(child);

  expect(await listNotifications(author.id, 'comment')).toEqual([]);
});
