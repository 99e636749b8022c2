import { getContext, makeFriends } from '@/dev/demo/actions';
import { toAlphanumericKey } from '@/domain/typedInput';
import { accounts } from '@/functions/src/accounts/collections';
import { blockUser } from '@/functions/src/friends/blockUser';
import { follows } from '@/functions/src/friends/collections';
import { sendFriendRequest } from '@/functions/src/friends/friendRequests';

import { expect, getVisibleText, pressButton, selectTab, test } from '../support/browser';
import { createChild, createCreator, createTextPost } from '../support/fixtures';

function createChildren() {
  return Promise.all([createChild(), createChild()]);
}

async function openFriends(page) {
  await selectTab(page, 'Me');
  await pressButton(page, /^\d+ Friends$/);
}

test('e2e friends: a username typed any way sends a request', async ({ openApp }) => {
  const [child, other] = await createChildren();
  const page = await openApp(child);
  await openFriends(page);

  await page.getByLabel('Friend’s Doodlecove name').fill(` @${other.username.toUpperCase()} `);
  await pressButton(page, 'Send friend request');

  await expect(getVisibleText(page, 'Request sent')).toBeVisible();
});

test('e2e friends: a request is accepted from its notification', async ({ openApp }) => {
  const [child, sender] = await createChildren();
  await sendFriendRequest(await getContext(sender.id), { username: toAlphanumericKey(child.username) });
  const page = await openApp(child);
  await pressButton(page, /^Notifications/);
  await pressButton(page, /wants to be friends/);

  await pressButton(page, 'Accept');

  await expect(getVisibleText(page, 'You’re friends!')).toBeVisible();
});

test('e2e friends: blocking a friend hides their profile', async ({ openApp }) => {
  const [child, friend] = await createChildren();
  await makeFriends(child, friend);
  const page = await openApp(child);
  await openFriends(page);
  await pressButton(page, friend.username);

  await pressButton(page, 'More options');
  await pressButton(page, 'Block');
  await pressButton(page, `Block ${friend.username}`);

  await expect(getVisibleText(page, `You blocked ${friend.username}.`)).toBeVisible();
});

test('e2e friends: a user is unblocked in Settings', async ({ openApp }) => {
  const [child, other] = await createChildren();
  await blockUser(await getContext(child.id), { userId: other.id });
  const page = await openApp(child);
  await selectTab(page, 'Me');
  await pressButton(page, 'Settings');
  await pressButton(page, 'Blocked');

  await pressButton(page, 'Unblock');

  await expect(getVisibleText(page, 'No one is blocked')).toBeVisible();
  expect((await accounts.get(other.id)).hiddenUserIds).toEqual([]);
});

test('e2e friends: a creator is followed from their profile', async ({ openApp }) => {
  const [child, creator] = await Promise.all([createChild(), createCreator()]);
  await createTextPost(creator);
  const page = await openApp(child);
  await page.getByRole('button', { name: 'Test Creator’s profile' }).first().click();

  await pressButton(page, 'Follow');

  await expect.poll(async () => (await follows.ref.where('userId', '==', child.id).get()).size).toBe(1);
});

test('e2e push: a banner opens its target, which says that it is gone', async ({ openApp }) => {
  const page = await openApp(await createChild());
  await page.getByRole('tab', { name: 'Me', exact: true }).waitFor();
  await pressButton(page, 'Dev menu');
  await pressButton(page, 'Fake push event');

  await getVisibleText(page, 'JollyPanda88 liked your post').click();

  await expect(getVisibleText(page, 'It’s not here anymore')).toBeVisible();
});
