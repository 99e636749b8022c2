import type { Page } from '@playwright/test';

import { accounts } from '@/functions/src/accounts/collections';

import { expect, getVisibleText, pressButton, selectTab, test } from '../support/browser';
import { createChild, createPendingDrawing, createTextPost } from '../support/fixtures';
import { createTestGroup } from '../support/groupFixtures';

import { capture, captureLayouts } from './capture';

const FIRESTORE_URL = /google\.firestore/;
const LONGEST_USERNAME = 'DazzlingHedgehog88';
const LONGEST_CAPTION = 'My dragon lives on a cloud and bakes rainbow cupcakes for all of her friends. '
  .repeat(4)
  .slice(0, 280);

/** Scrolls the list under the middle of the screen. */
async function scrollBy(page: Page, distance: number) {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, distance);
}

/** Opens the demo post with the most comments. */
async function openWhalePost(page: Page) {
  await page.getByRole('checkbox', { name: 'Ocean' }).click();
  await page.getByRole('button', { name: /^Picture by JollyPanda88: Meet Bubbles/ }).click();
  await expect(page.getByRole('heading', { name: /^Comments/ })).toBeVisible();
}

test('home', async ({ openApp }) => {
  const page = await openApp('child');
  await expect(page.getByRole('article').first()).toBeVisible();
  await captureLayouts(page, 'home');
  await selectTab(page, 'Friends');
  await capture(page, 'home-friends');
  await selectTab(page, 'Creators');
  await capture(page, 'home-creators');

  await selectTab(page, 'For You');
  await page.route(FIRESTORE_URL, () => {});
  await page.getByRole('checkbox', { name: 'Space' }).click();
  await capture(page, 'home-loading', { isLoading: true });

  await page.route(FIRESTORE_URL, (route) => route.abort());
  await page.reload();
  await expect(getVisibleText(page, /^Offline copy/)).toBeVisible();
  await capture(page, 'home-offline');
  await page.getByRole('checkbox', { name: 'Ocean' }).click();
  await expect(getVisibleText(page, 'Can’t connect')).toBeVisible();
  await capture(page, 'home-error');
});

test('a post and its comments', async ({ openApp }) => {
  const page = await openApp('child');
  await openWhalePost(page);
  await captureLayouts(page, 'post');
  await pressButton(page, '#ocean');
  await capture(page, 'tag-feed');
  await pressButton(page, 'Back');
  await scrollBy(page, 2000);
  await capture(page, 'post-comments');
  const field = page.getByRole('textbox', { name: 'Add kind words' });
  await field.fill('Look @');
  await capture(page, 'comment-mentions');
  await field.fill('call me 5551234567');
  await pressButton(page, 'Send');
  await capture(page, 'safety-reminder');
  await pressButton(page, 'Got it!');
  await capture(page, 'comment-blocked');
});

test('a new child who is muted', async ({ openApp }) => {
  const page = await openApp(
    await createChild({ status: 'muted', mutedUntil: new Date(Date.now() + 86_400_000) }),
  );
  await pressButton(page, 'Notifications');
  await capture(page, 'notifications-empty');
  await pressButton(page, 'Back');
  await selectTab(page, 'Friends');
  await capture(page, 'home-friends-empty');
  await selectTab(page, 'Creators');
  await page.getByRole('checkbox', { name: 'Following' }).click();
  await capture(page, 'home-following-empty');

  await selectTab(page, 'For You');
  await openWhalePost(page);
  await capture(page, 'post-muted');
  await pressButton(page, 'More about this post');
  await capture(page, 'post-menu');
  await pressButton(page, 'Report');
  await page.getByRole('radio', { name: 'Something else' }).click();
  await capture(page, 'report');
  await pressButton(page, 'Send report');
  await expect(getVisibleText(page, 'Thank you for telling us')).toBeVisible();
  await capture(page, 'report-sent');
});

test('a child’s own posts, with the longest username and caption', async ({ openApp }) => {
  const child = await createChild({ username: LONGEST_USERNAME });
  // In a Group, the posts stay out of the other screenshots' feeds.
  const groupId = await createTestGroup(child);
  await createPendingDrawing(child, { groupId });
  await createTextPost(child, { groupId, caption: LONGEST_CAPTION, tags: ['dragons', 'cupcakes'] });
  const page = await openApp(child);
  await selectTab(page, 'Me');

  await pressButton(page, /^Picture by /);
  await capture(page, 'post-pending');
  await pressButton(page, 'Back');
  await pressButton(page, /^Post by /);
  await captureLayouts(page, 'post-longest');
  await accounts.doc(child.id).update({ 'toggles.posting': false });
  await expect(getVisibleText(page, /Posting is turned off/)).toBeVisible();
  await scrollBy(page, 2000);
  await capture(page, 'post-posting-off');
  await pressButton(page, 'More about this post');
  await pressButton(page, 'Delete post');
  await capture(page, 'post-delete');
});

test('notifications and a rejected post', async ({ openApp }) => {
  const page = await openApp('child');
  await pressButton(page, /^Notifications/);
  await captureLayouts(page, 'notifications');
  const rejection = page.getByRole('button', { name: /We couldn’t share your post/ }).first();
  await expect(async () => {
    await scrollBy(page, 300);
    await expect(rejection).toBeVisible({ timeout: 500 });
  }).toPass();
  await rejection.click();
  await capture(page, 'post-rejected');
});
