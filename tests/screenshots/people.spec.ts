import { getContext } from '@/dev/demo/actions';
import { toAlphanumericKey } from '@/domain/typedInput';
import { blockUser } from '@/functions/src/friends/blockUser';
import { sendFriendRequest } from '@/functions/src/friends/friendRequests';

import { getVisibleText, pressButton, selectTab, test } from '../support/browser';
import { createChild } from '../support/fixtures';

import { capture, captureLayouts } from './capture';

test('own profile', async ({ openApp }) => {
  const page = await openApp('child');
  await selectTab(page, 'Me');
  await captureLayouts(page, 'profile-me');
  await pressButton(page, 'Change avatar');
  await capture(page, 'profile-avatar');
  await pressButton(page, 'Close');
  await pressButton(page, /^\d+ Badges$/);
  await capture(page, 'profile-badges');
  await pressButton(page, 'Close');
  await selectTab(page, 'Drafts');
  await capture(page, 'profile-drafts');
});

test('friends and their profiles', async ({ openApp }) => {
  const page = await openApp('child');
  await selectTab(page, 'Me');
  await pressButton(page, /^\d+ Friends$/);
  await captureLayouts(page, 'friends');
  await pressButton(page, 'DazzlingPenguin55');
  await captureLayouts(page, 'profile-request');
  await pressButton(page, 'Back');
  await pressButton(page, 'JollyPanda88');
  await capture(page, 'profile-friend');
  await pressButton(page, 'More options');
  await capture(page, 'profile-options');
  await pressButton(page, 'Block');
  await capture(page, 'profile-block');
  await pressButton(page, 'Close');
  await pressButton(page, 'More options');
  await pressButton(page, 'Unfriend');
  await capture(page, 'profile-unfriend');
});

test('creator profile', async ({ openApp }) => {
  const page = await openApp('stranger');
  await selectTab(page, 'Discover');
  await pressButton(page, 'Luna Inks');
  await capture(page, 'profile-creator');
});

test('no friends, and a block', async ({ openApp }) => {
  const [child, other] = await Promise.all([createChild(), createChild()]);
  const page = await openApp(child);
  await selectTab(page, 'Me');
  await capture(page, 'profile-me-empty');
  await pressButton(page, '0 Friends');
  await page.getByLabel('Friend’s Doodlecove name').fill('JollyPanda8');
  await pressButton(page, 'Send friend request');
  await getVisibleText(page, /We can’t find that name/).waitFor();
  await capture(page, 'friends-empty');

  await sendFriendRequest(await getContext(other.id), { username: toAlphanumericKey(child.username) });
  await pressButton(page, other.username);
  await pressButton(page, 'No thanks');
  await page.getByRole('button', { name: 'Add friend' }).waitFor();
  await capture(page, 'profile-stranger');
  await blockUser(await getContext(child.id), { userId: other.id });
  await getVisibleText(page, /You blocked/).waitFor();
  await capture(page, 'profile-missing');

  await pressButton(page, 'Go back');
  await pressButton(page, 'Back');
  await pressButton(page, 'Settings');
  await pressButton(page, 'Blocked');
  await capture(page, 'blocked');
});
