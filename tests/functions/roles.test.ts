import { users } from '@/functions/src/accounts/collections';
import { setAccountRole } from '@/functions/src/accounts/setAccountRole';
import { auth } from '@/functions/src/core/firebase';
import { posts } from '@/functions/src/posts/collections';

import { createCreator, createModerator, createTextPost, getStaffEmail } from '../support/fixtures';

async function changeRole(account, role, displayName = account.username) {
  const member = { email: await getStaffEmail(account), role, displayName, avatarId: 'owl' };
  await setAccountRole(member, null, Date.now());
}

test('a moderator has no public profile', async () => {
  expect(await users.find((await createModerator()).id)).toBeNull();
});

test('a role change reaches the claims of the same account', async () => {
  const creator = await createCreator();

  await changeRole(creator, 'moderator');

  expect((await auth.getUser(creator.id)).customClaims).toEqual({ role: 'moderator', status: 'active' });
});

test('a creator who becomes a moderator is no longer listed as a creator', async () => {
  const creator = await createCreator();

  await changeRole(creator, 'moderator');

  expect((await users.get(creator.id)).isCreator).toBe(false);
});

test('a creator’s new display name reaches their profile', async () => {
  const creator = await createCreator();

  await changeRole(creator, 'creator', 'Renamed Creator');

  expect(await users.get(creator.id)).toMatchObject({ username: 'Renamed Creator', isCreator: true });
});

test('a creator’s new display name reaches their posts', async () => {
  const creator = await createCreator();
  const postId = await createTextPost(creator);

  await changeRole(creator, 'creator', 'Renamed Creator');

  expect((await posts.get(postId)).author.username).toBe('Renamed Creator');
});

test('the posts of a creator who becomes a moderator lose the creator mark', async () => {
  const creator = await createCreator();
  await changeRole(creator, 'creator');
  const postId = await createTextPost(creator);

  await changeRole(creator, 'moderator');

  expect((await posts.get(postId)).author.isCreator).toBe(false);
});
