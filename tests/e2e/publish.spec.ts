import { makeFriends } from '@/dev/demo/actions';

import { expect, getVisibleText, pressButton, selectTab, test } from '../support/browser';
import { createChild } from '../support/fixtures';
import {
  drawStroke,
  expectPendingNotice,
  listPostsBy,
  openCanvas,
  pressPublish,
  submitDrawing,
} from '../support/studioSteps';
import { waitUntil } from '../support/waitUntil';

async function openTextPost(page) {
  await pressButton(page, 'Create');
  await pressButton(page, 'Text post');
  return page.getByRole('textbox', { name: 'Your words' });
}

async function publishText(page, author) {
  await pressPublish(page);
  return waitUntil(async () => (await listPostsBy(author)).find(({ state }) => state === 'published'));
}

test('acceptance 2: a caption with a phone number is blocked, and no request carries it', async ({
  openApp,
}) => {
  const child = await createChild();
  const page = await openApp(child);
  const requests = [];
  page.on('request', (request) => requests.push(`${request.url()} ${request.postData()}`));
  await openCanvas(page);
  await drawStroke(page);
  await pressButton(page, 'Next');
  const captionField = page.getByRole('textbox', { name: 'Caption' });

  await captionField.fill('call me 5551234567');
  await pressButton(page, 'Publish');

  await expect(getVisibleText(page, 'That looks like a phone number')).toBeVisible();
  await expect(captionField).toHaveValue('call me 5551234567');
  // A clean caption shows that the recording sees a post's text, and that nothing was queued before it.
  await captionField.fill('Zigzag');
  await pressPublish(page);
  await expectPendingNotice(page);
  expect(requests.some((request) => request.includes('Zigzag'))).toBe(true);
  expect(requests.filter((request) => request.includes('5551234567'))).toEqual([]);
  expect(await listPostsBy(child)).toMatchObject([{ caption: 'Zigzag' }]);
});

test('acceptance 10: a drawing published offline is queued, and uploads once online', async ({ openApp }) => {
  const child = await createChild();
  const page = await openApp(child);
  await openCanvas(page);
  await page.context().setOffline(true);

  await submitDrawing(page, 'Drawn on a plane');
  await expect(getVisibleText(page, 'Saved for later')).toBeVisible();
  await pressButton(page, 'Done');
  await expect(getVisibleText(page, '1 post will send when you’re back online.')).toBeVisible();
  expect(await listPostsBy(child)).toEqual([]);
  await page.context().setOffline(false);

  await selectTab(page, 'Me');
  await expect(page.getByRole('img', { name: /Drawn on a plane/ })).toBeVisible();
  expect(await listPostsBy(child)).toMatchObject([{ caption: 'Drawn on a plane', state: 'pending' }]);
});

test('acceptance 12: a child who is not a friend is neither suggested nor linked', async ({ openApp }) => {
  const [child, friend, stranger] = await Promise.all([createChild(), createChild(), createChild()]);
  await makeFriends(child, friend);
  const page = await openApp(child);
  const textField = await openTextPost(page);

  await textField.fill('Hi @');
  await expect(page.getByRole('button', { name: /^@/ })).toHaveText([`@${friend.username}`]);
  await pressButton(page, `@${friend.username}`);
  await textField.fill(`Hi @${friend.username} and @${stranger.username.slice(0, -1)}`);
  await expect(page.getByRole('button', { name: `@${stranger.username}` })).toBeHidden();
  await textField.fill(`Hi @${friend.username} and @${stranger.username}`);
  const post = await publishText(page, child);

  expect(post.mentions).toEqual([friend.id]);
  await pressButton(page, 'Done');
  await selectTab(page, 'Me');
  await pressButton(page, /^Post by/);
  await expect(page.getByRole('link', { name: /^@/ })).toHaveText([`@${friend.username}`]);
});

test('e2e publish: a text post goes up with its style and tags', async ({ openApp }) => {
  const child = await createChild();
  const page = await openApp(child);
  await (await openTextPost(page)).fill('Why is the #Moon never hungry?');
  await page.getByRole('radio', { name: 'Purple' }).click();
  await page.getByRole('radio', { name: 'laugh' }).click();
  await page.getByRole('textbox', { name: /^Tags/ }).fill('Jokes, #café');
  await page.getByRole('checkbox', { name: 'Space' }).click();

  const post = await publishText(page, child);

  await expect(getVisibleText(page, 'Your post is up!')).toBeVisible();
  expect(post).toMatchObject({
    tags: ['moon', 'jokes', 'cafe', 'space'],
    textStyle: { gradient: 'violet', pictureId: 'laugh' },
  });
});

test('e2e publish: a post that cannot reach the server is canceled into the drafts', async ({ openApp }) => {
  const page = await openApp(await createChild());
  await page.route('**/uploadMedia', (route) => route.abort());
  await openCanvas(page);
  await submitDrawing(page, 'Second thoughts');
  await expect(getVisibleText(page, 'This is taking a while')).toBeVisible();

  await pressButton(page, 'Don’t send it');

  await expect(
    page.getByRole('button', { name: 'Drawing draft, Second thoughts', exact: true }),
  ).toBeVisible();
});

test('e2e publish: a reload after the upload still makes one post', async ({ openApp }) => {
  const child = await createChild();
  const page = await openApp(child);
  await openCanvas(page);
  // The server stores the picture, and the app never gets the reply.
  const upload = new Promise((resolve) =>
    page.route('**/uploadMedia', (route) => route.fetch().then(resolve), { times: 1 }),
  );
  await submitDrawing(page, 'Interrupted');
  await upload;

  await page.reload();

  await selectTab(page, 'Me');
  await expect(page.getByRole('img', { name: /Interrupted/ })).toBeVisible();
  expect(await listPostsBy(child)).toHaveLength(1);
});
