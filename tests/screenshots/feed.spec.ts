import type { Page } from '@playwright/test';

import { expect, getVisibleText, pressButton, selectTab, test } from '../support/browser';
import { createChild } from '../support/fixtures';

import { capture, SMALL_PHONE, TABLET } from './capture';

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

for (const [suffix, options] of [
  ['', {}],
  ['-small', SMALL_PHONE],
  ['-tablet', TABLET],
] as const) {
  test(`home and post${suffix}`, async ({ openApp }) => {
    const page = await openApp('child', options);
    await expect(page.getByRole('article').first()).toBeVisible();
    await capture(page, `home${suffix}`);
    await openWhalePost(page);
    await capture(page, `post${suffix}`);
    await scrollBy(page, 2000);
    await capture(page, `post-comments${suffix}`);
  });
}

test('home segments', async ({ openApp }) => {
  const page = await openApp('child');
  await selectTab(page, 'Friends');
  await capture(page, 'home-friends');
  await scrollBy(page, 520);
  await capture(page, 'home-text-posts');
  await selectTab(page, 'Creators');
  await capture(page, 'home-creators');
});

test('empty feeds', async ({ openApp }) => {
  const page = await openApp(await createChild());
  await selectTab(page, 'Friends');
  await capture(page, 'home-friends-empty');
  await selectTab(page, 'Creators');
  await page.getByRole('checkbox', { name: 'Following' }).click();
  await capture(page, 'home-following-empty');
});

test('offline feed', async ({ openApp }) => {
  const page = await openApp('child');
  await expect(page.getByRole('article').first()).toBeVisible();
  await page.route(/google\.firestore/, (route) => route.abort());
  await page.reload();
  await expect(getVisibleText(page, /^Offline copy/)).toBeVisible();
  await capture(page, 'home-offline');
});

test('writing a comment', async ({ openApp }) => {
  const page = await openApp('child');
  await openWhalePost(page);
  await pressButton(page, '#ocean');
  await capture(page, 'tag-feed');
  await pressButton(page, 'Back');
  const field = page.getByRole('textbox', { name: 'Say something kind' });
  await field.fill('Look @');
  await capture(page, 'comment-mentions');
  await field.fill('call me 5551234567');
  await pressButton(page, 'Send');
  await capture(page, 'safety-reminder');
  await pressButton(page, 'Got it!');
  await capture(page, 'comment-blocked');
});

test('reporting while muted', async ({ openApp }) => {
  const page = await openApp(
    await createChild({ status: 'muted', mutedUntil: new Date(Date.now() + 86_400_000) }),
  );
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

test('rejected post', async ({ openApp }) => {
  const page = await openApp('child');
  await pressButton(page, /^Notifications/);
  await capture(page, 'notifications');
  await page
    .getByRole('button', { name: /We couldn’t share your post/ })
    .first()
    .click();
  await capture(page, 'post-rejected');
});
