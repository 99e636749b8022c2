import type { Page } from '@playwright/test';

import { makeFriends } from '@/dev/demo/actions';
import { moderationCases } from '@/functions/src/moderation/cases';

import { expect, getVisibleText, pressButton, selectTab, test } from '../support/browser';
import { createChild, createTextPost } from '../support/fixtures';
import { waitUntil } from '../support/waitUntil';

/** Returns a child whose Friends feed holds one post, by their one friend. */
async function createChildWithFriendPost() {
  const [child, friend] = await Promise.all([createChild(), createChild()]);
  await makeFriends(child, friend);
  return { child, friend, postId: await createTextPost(friend, { caption: 'Whales are my favorite' }) };
}

async function openFriendPost(page: Page) {
  await selectTab(page, 'Friends');
  await pressButton(page, /^Comments, /);
}

test('e2e feed: a comment appears live for the post’s author', async ({ openApp }) => {
  const { child, friend } = await createChildWithFriendPost();
  const [childPage, friendPage] = await Promise.all([openApp(child), openApp(friend)]);
  await Promise.all([openFriendPost(childPage), openFriendPost(friendPage)]);

  await childPage.getByRole('textbox', { name: 'Add kind words' }).fill('Mine too');
  await pressButton(childPage, 'Send');
  await pressButton(childPage, 'Got it!');

  await expect(getVisibleText(friendPage, 'Mine too')).toBeVisible();
  await pressButton(friendPage, 'Back');
  await expect(friendPage.getByRole('button', { name: 'Comments, 1 so far' })).toBeVisible();
});

test('e2e feed: leaving with a comment that a full device cannot keep asks first', async ({ openApp }) => {
  const page = await openApp((await createChildWithFriendPost()).child);
  await openFriendPost(page);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The storage is full.', 'QuotaExceededError');
    };
  });
  await page.getByRole('textbox', { name: 'Add kind words' }).fill('Mine too');

  await pressButton(page, 'Back');
  await pressButton(page, 'Leave');

  await expect(page.getByRole('tab', { name: 'Friends' })).toBeVisible();
});

test('e2e feed: a report of someone hurt reaches the urgent queue', async ({ openApp }) => {
  const { child, postId } = await createChildWithFriendPost();
  const page = await openApp(child);
  await selectTab(page, 'Friends');

  await pressButton(page, 'More about this post');
  await pressButton(page, 'Report');
  await page.getByRole('radio', { name: 'Someone may be hurt' }).click();
  await pressButton(page, 'Send report');

  await expect(getVisibleText(page, 'Thank you for telling us')).toBeVisible();
  expect(await waitUntil(() => moderationCases.find(`report_post_${postId}`))).toMatchObject({
    queue: 'urgent',
  });
});

test('e2e feed: a child deletes their own post from its screen', async ({ openApp }) => {
  const page = await openApp((await createChildWithFriendPost()).friend);
  await openFriendPost(page);

  await pressButton(page, 'More about this post');
  await pressButton(page, 'Delete post');
  await pressButton(page, 'Delete');

  await expect(getVisibleText(page, 'All quiet here')).toBeVisible();
});

test('e2e feed: a cached post opens after a launch without the database', async ({ openApp }) => {
  const { child, friend } = await createChildWithFriendPost();
  const page = await openApp(child);
  await selectTab(page, 'Friends');
  await expect(page.getByRole('button', { name: `${friend.username}’s profile` })).toBeVisible();

  await page.route(/google\.firestore/, (route) => route.abort());
  await page.reload();
  await openFriendPost(page);

  await expect(page.getByRole('heading', { name: 'Comments' })).toBeVisible();
  await expect(page.getByRole('article')).toContainText('Whales are my favorite');
});

test('e2e feed: a segment pages and keeps its scroll position', async ({ openApp }) => {
  const child = await createChild();
  await createTextPost(child, { tags: ['first'] });
  for (let index = 0; index < 10; index++) await createTextPost(child);
  const page = await openApp(child);
  await selectTab(page, 'Friends');
  const oldestTag = page.getByRole('link', { name: '#first' });
  await page.getByRole('article').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(oldestTag).toBeInViewport({ timeout: 300 });
  }).toPass();

  await selectTab(page, 'For You');
  await selectTab(page, 'Friends');

  await expect(oldestTag).toBeInViewport();
});
