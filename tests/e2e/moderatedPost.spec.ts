import { expect, getVisibleText, pressButton, selectTab, test } from '../support/browser';
import { createChild, createPendingDrawing } from '../support/fixtures';
import { openConsoleOnCase } from '../support/moderationSteps';
import { listPostsBy, publishDrawing } from '../support/studioSteps';

const getCard = (page, author) =>
  page.getByRole('article').filter({ hasText: author.username, visible: true });

/** Reloads, and waits for a For You page that comes from the server. */
async function reloadFeed(page) {
  await page.reload();
  await selectTab(page, 'Home');
  await expect(page.getByRole('article').first()).toBeVisible();
}

function openCase(openApp, postId) {
  return openConsoleOnCase(openApp, { targetType: 'post', targetId: postId });
}

test('acceptance 3: a drawing is visible only to its author until it is approved', async ({ openApp }) => {
  const [author, viewer] = await Promise.all([createChild(), createChild()]);
  const authorPage = await openApp(author);

  await publishDrawing(authorPage, 'My zigzag mountain');

  const [post] = await listPostsBy(author);
  expect(post.state).toBe('pending');
  await selectTab(authorPage, 'Me');
  await expect(getVisibleText(authorPage, 'Being checked')).toBeVisible();
  const viewerPage = await openApp(viewer);
  await expect(viewerPage.getByRole('article').first()).toBeVisible();
  await expect(getCard(viewerPage, author)).toHaveCount(0);

  await pressButton(await openCase(openApp, post.id), 'Approve');

  await expect(getVisibleText(authorPage, 'Being checked')).toHaveCount(0);
  await reloadFeed(viewerPage);
  await expect(getCard(viewerPage, author).locator('img[src^="blob:"]')).toHaveJSProperty(
    'naturalWidth',
    900,
  );
});

test('acceptance 4: a rejection shows its reason, and the post stays out of the feed', async ({
  openApp,
}) => {
  const author = await createChild();
  const moderatorPage = await openCase(openApp, await createPendingDrawing(author));

  await pressButton(moderatorPage, 'Reject');
  await pressButton(moderatorPage, 'Personal information');

  const page = await openApp(author);
  await pressButton(page, 'Notifications, 1 new');
  await expect(getVisibleText(page, 'We couldn’t share your post')).toBeVisible();
  await expect(
    getVisibleText(page, 'It shows something private, like a name, a place or a number.'),
  ).toBeVisible();
  await reloadFeed(page);
  await expect(getCard(page, author)).toHaveCount(0);
});
