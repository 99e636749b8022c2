import { likePost, makeFriends } from '@/dev/demo/actions';
import { accounts, users } from '@/functions/src/accounts/collections';
import { posts } from '@/functions/src/posts/collections';

import { callCommand } from '../support/callServer';
import { createChild, createModerator, createTextPost } from '../support/fixtures';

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
  await likePost(child.id, await createTextPost(author));

  await sendBan(child);

  expect(await listNotifications(author.id, 'like')).toEqual([]);
});
