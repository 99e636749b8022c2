import '@/dev/backendEnvironment';

import type { Page } from '@playwright/test';

import { posts } from '@/functions/src/posts/collections';

import { expect, getVisibleText, pressButton } from './browser';

/** Fractions of the canvas's width and height. */
type Point = [number, number];

const ZIGZAG: Point[] = [
  [0.2, 0.7],
  [0.5, 0.3],
  [0.8, 0.7],
];

/** From any tab. */
export async function openCanvas(page: Page) {
  await pressButton(page, 'Create');
  await pressButton(page, 'Art canvas');
}

export function getCanvas(page: Page) {
  return page.getByRole('img', { name: 'Canvas', exact: true });
}

export async function drawStroke(page: Page, points = ZIGZAG) {
  await getCanvas(page).waitFor();
  const box = await getCanvas(page).boundingBox();
  if (!box) throw new Error('The canvas has no bounding box.');
  for (const [index, [left, top]] of points.entries()) {
    await page.mouse.move(box.x + left * box.width, box.y + top * box.height, { steps: index === 0 ? 1 : 4 });
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
}

/** Presses Publish, and confirms the safety reminder if this is the child's first post. */
export async function pressPublish(page: Page) {
  const publishButton = page.getByRole('button', { name: 'Publish', exact: true });
  const reminderButton = page.getByRole('button', { name: 'Got it!' });
  await publishButton.click();
  await expect.poll(async () => (await reminderButton.isVisible()) || publishButton.isHidden()).toBe(true);
  if (await reminderButton.isVisible()) await reminderButton.click();
}

/** From an open canvas: draws, captions and presses Publish. It does not wait for the server. */
export async function submitDrawing(page: Page, caption: string) {
  await drawStroke(page);
  await pressButton(page, 'Next');
  await page.getByRole('textbox', { name: 'Caption' }).fill(caption);
  await pressPublish(page);
}

export async function expectPendingNotice(page: Page) {
  await expect(getVisibleText(page, 'A real person checks every picture first.')).toBeVisible();
}

/** From any tab: publishes a drawing, waits until it is pending, and returns to that tab. */
export async function publishDrawing(page: Page, caption: string) {
  await openCanvas(page);
  await submitDrawing(page, caption);
  await expectPendingNotice(page);
  await pressButton(page, 'Done');
}

export function listPostsBy(author: { id: string }) {
  return posts.list(posts.ref.where('authorId', '==', author.id));
}
