import { getVisibleText, pressButton, selectTab, test } from '../support/browser';
import { fillField, openContent, writeWordSearch } from '../support/staffContentSteps';

import { capture, captureLayouts } from './capture';

test('content', async ({ openApp }) => {
  const page = await openApp('moderator');
  await openContent(page, 'Quizzes');
  await captureLayouts(page, 'content-quizzes');
  await writeWordSearch(page, '#night');
  await captureLayouts(page, 'content-editor-words');
  await selectTab(page, 'About');
  await capture(page, 'content-editor-about');
});

test('content game', async ({ openApp }) => {
  const page = await openApp('moderator');
  await openContent(page, 'Games');
  await pressButton(page, 'Bubble Pop, published');
  await capture(page, 'content-actions');
  await pressButton(page, 'Preview');
  await page.frameLocator('iframe').getByRole('timer').waitFor();
  await capture(page, 'content-game-preview');
  await pressButton(page, 'Back');
  await pressButton(page, 'Bubble Pop, published');
  await pressButton(page, 'Edit');
  await selectTab(page, 'How it plays');
  await fillField(page, /^Time in seconds/, '5');
  await pressButton(page, 'Preview');
  await capture(page, 'content-editor-error');
  await pressButton(page, 'Choose pictures');
  await capture(page, 'content-editor-pictures');
});

test('content video', async ({ openApp }) => {
  const page = await openApp('moderator');
  await openContent(page, 'Videos');
  await fillField(page, 'Search videos', 'zebra');
  await getVisibleText(page, 'No videos match').waitFor();
  await capture(page, 'content-no-match');
  await fillField(page, 'Search videos', '');
  await capture(page, 'content-videos');
  await pressButton(page, /^How to draw a happy whale,/);
  await capture(page, 'content-video-review');
});
