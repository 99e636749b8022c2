import sharp from 'sharp';

import { decidePost } from '@/dev/demo/actions';
import { findRendition } from '@/functions/src/media/mediaRecords';

import { expect, getVisibleText, pressButton, selectTab, test } from '../support/browser';
import { createChild, createModerator, createPendingChild } from '../support/fixtures';
import {
  drawStroke,
  expectPendingNotice,
  getCanvas,
  listPostsBy,
  openCanvas,
  pressPublish,
  publishDrawing,
  submitDrawing,
} from '../support/studioSteps';
import { waitUntil } from '../support/waitUntil';

/** The top of the default stroke, as fractions of the canvas. */
const ON_STROKE = [0.5, 0.3];
const CENTER = [0.5, 0.55];

async function hasInk(image: Buffer, [left, top]) {
  const { data, info } = await sharp(image).removeAlpha().raw().toBuffer({ resolveWithObject: true });
  const offset = (Math.round(top * info.height) * info.width + Math.round(left * info.width)) * 3;
  return data.subarray(offset, offset + 3).some((channel) => channel < 230);
}

function expectCanvasInk(page, point) {
  return expect.poll(async () => hasInk(await getCanvas(page).screenshot(), point));
}

function selectTool(page, name) {
  return page.getByRole('radio', { name, exact: true }).click();
}

async function openNewCanvas(openApp) {
  const child = await createChild();
  const page = await openApp(child);
  await openCanvas(page);
  return { child, page };
}

function waitForScreenedPost(author) {
  return waitUntil(async () => (await listPostsBy(author)).find(({ isScreened }) => isScreened));
}

test('e2e artwork: Fill colors the inside of an outline', async ({ openApp }) => {
  const { page } = await openNewCanvas(openApp);

  await selectTool(page, 'Fill');
  await drawStroke(page);

  await expectCanvasInk(page, CENTER).toBe(true);
});

test('e2e artwork: the eraser removes ink, and Undo brings it back', async ({ openApp }) => {
  const { page } = await openNewCanvas(openApp);
  await drawStroke(page);

  await selectTool(page, 'Eraser');
  await drawStroke(page, [ON_STROKE]);
  await expectCanvasInk(page, ON_STROKE).toBe(false);
  await pressButton(page, 'Undo');

  await expectCanvasInk(page, ON_STROKE).toBe(true);
});

test('e2e artwork: a drawing is back after a reload', async ({ openApp }) => {
  const { page } = await openNewCanvas(openApp);
  await drawStroke(page);
  await expect(getVisibleText(page, /^Saved$/)).toBeVisible();

  await page.reload();
  await pressButton(page, 'Create');
  await pressButton(page, 'Drawing draft');

  await expectCanvasInk(page, ON_STROKE).toBe(true);
});

test('e2e artwork: a published GIF keeps moving on the post', async ({ openApp }) => {
  const { child, page } = await openNewCanvas(openApp);
  await pressButton(page, 'GIFs');
  await pressButton(page, 'Ollo dances');
  await pressButton(page, 'Next');
  await pressPublish(page);
  await pressButton(page, 'Done');

  const post = await waitForScreenedPost(child);
  await decidePost(await createModerator(), post.id, { outcome: 'approved' });
  await selectTab(page, 'Me');

  const gif = page.getByRole('button', { name: /^Picture by/ }).getByRole('img', { name: 'Ollo dances' });
  const firstFrame = await gif.last().screenshot();
  await expect.poll(async () => firstFrame.equals(await gif.last().screenshot())).toBe(false);
});

test('e2e artwork: a photo with a face is refused, and the drawing goes without it', async ({ openApp }) => {
  const { child, page } = await openNewCanvas(openApp);
  await pressButton(page, 'Paper');
  await pressButton(page, 'Draw on a photo');
  await pressButton(page, 'One face');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await submitDrawing(page, 'On a photo');

  await pressButton(page, 'Share without the photo');

  await expectPendingNotice(page);
  const image = await findRendition((await waitForScreenedPost(child)).id, 'feed');
  expect([await hasInk(image, ON_STROKE), await hasInk(image, CENTER)]).toEqual([true, false]);
});

test('e2e artwork: a rejected post reopens, and its new picture is the one that is sent', async ({
  openApp,
}) => {
  const child = await createChild();
  const page = await openApp(child);
  await publishDrawing(page, 'First try');
  const rejected = await waitForScreenedPost(child);
  await decidePost(await createModerator(), rejected.id, { outcome: 'rejected', reason: 'unkind' });
  await selectTab(page, 'Me');
  await pressButton(page, /First try/);

  await pressButton(page, 'Edit and try again');
  await drawStroke(page, [CENTER]);
  await pressButton(page, 'Next');
  await pressPublish(page);

  await expectPendingNotice(page);
  const resent = (await listPostsBy(child)).find(({ id }) => id !== rejected.id);
  const image = await findRendition(resent.id, 'feed');
  expect([await hasInk(image, ON_STROKE), await hasInk(image, CENTER)]).toEqual([true, true]);
});

test('e2e artwork: a child who waits for consent can draw, and cannot publish', async ({ openApp }) => {
  const page = await openApp(await createPendingChild());
  await pressButton(page, 'Draw while you wait');
  await pressButton(page, 'Art canvas');
  await drawStroke(page);

  await pressButton(page, 'Done');

  await expect(getVisibleText(page, 'You can share once they say yes.')).toBeVisible();
  await pressButton(page, 'See my drafts');
  await expect(page.getByRole('button', { name: 'Drawing draft', exact: true })).toBeVisible();
});
