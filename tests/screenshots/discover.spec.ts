import { getVisibleText, pressButton, selectTab, test } from '../support/browser';
import { createChild } from '../support/fixtures';
import {
  chooseAnswers,
  fillIllustratedField,
  searchDiscover,
  serveSoundsFromDisk,
} from '../support/quizSteps';

import { capture, SMALL_PHONE, TABLET } from './capture';

const DEVICES = { '': {}, '-small': SMALL_PHONE, '-tablet': TABLET };

for (const [suffix, device] of Object.entries(DEVICES)) {
  test(`discover${suffix}`, async ({ openApp }) => {
    const page = await openApp('child', device);
    await selectTab(page, 'Discover');
    await capture(page, `discover${suffix}`);
    await pressButton(page, 'Quizzes');
    await capture(page, `discover-quizzes${suffix}`);
    await pressButton(page, 'Back');
    await pressButton(page, 'Videos');
    await page.waitForFunction(() => {
      const posters = [...document.images].filter(({ src }) => src.includes('/videos/'));
      return posters.length > 0 && posters.every(({ complete }) => complete);
    });
    await capture(page, `discover-videos${suffix}`);
    await pressButton(page, /^How to draw a baby dinosaur/);
    await capture(page, `video${suffix}`);
  });

  test(`quiz${suffix}`, async ({ openApp }) => {
    const page = await openApp(await createChild(), device);
    await searchDiscover(page, 'owls');
    await pressButton(page, 'Who’s awake at night?, By Dr. Hoot');
    await capture(page, `quiz-question${suffix}`);
    await chooseAnswers(page, ['Owl']);
    await capture(page, `quiz-correct${suffix}`);
    await pressButton(page, 'Next');
    await chooseAnswers(page, ['Crab']);
    await capture(page, `quiz-incorrect${suffix}`);
    await pressButton(page, 'Next');
    await chooseAnswers(page, ['Fox']);
    await pressButton(page, 'Finish');
    await capture(page, `quiz-score${suffix}`);
  });
}

test('discover lists and search', async ({ openApp }) => {
  const page = await openApp('child');
  await selectTab(page, 'Discover');
  for (const [button, name] of [
    ['Puzzles', 'puzzles'],
    ['Games', 'games'],
    ['See all', 'creators'],
  ]) {
    await pressButton(page, button);
    await capture(page, `discover-${name}`);
    await pressButton(page, 'Back');
  }
  await pressButton(page, 'Ocean');
  await capture(page, 'discover-search');
  await searchDiscover(page, 'xylophones');
  await getVisibleText(page, /^Nothing for/).waitFor();
  await capture(page, 'discover-search-empty');
  await searchDiscover(page, 'whale');
  await page.route('**/*.mp4', (route) => route.abort());
  await pressButton(page, /^How to draw a happy whale/);
  await capture(page, 'video-failed');
});

test('personality quiz', async ({ openApp }) => {
  const page = await openApp(await createChild({ toggles: { posting: false } }));
  await serveSoundsFromDisk(page);
  await searchDiscover(page, 'doodles');
  await pressButton(page, /^What’s your doodle style\?, By Luna Inks/);
  await chooseAnswers(page, ['A unicorn', 'Daydreams']);
  await pressButton(page, 'Close');
  await capture(page, 'quiz-leave');
  await pressButton(page, 'Keep playing');
  await page.context().setOffline(true);
  await chooseAnswers(page, ['A rainbow']);
  await getVisibleText(page, 'Saved on this device').waitFor();
  await page.screenshot({ path: 'screenshots/quiz-result-offline.png' });
});

test('shared quiz result', async ({ openApp }) => {
  const page = await openApp('child');
  await searchDiscover(page, 'ocean');
  await page
    .getByRole('button', { name: /by JollyPanda88/ })
    .filter({ hasText: 'I got' })
    .click();
  await capture(page, 'quiz-share');
});

for (const [suffix, device] of Object.entries({ '': {}, '-small': SMALL_PHONE })) {
  test(`quiz editor${suffix}`, async ({ openApp }) => {
    const page = await openApp('creator', device);
    await selectTab(page, 'Discover');
    await pressButton(page, 'My quizzes');
    await capture(page, `my-quizzes${suffix}`);
    await pressButton(page, 'Write a quiz');
    await selectTab(page, 'Personality');
    await fillIllustratedField(page, 'Title', 'Which dragon are you?', 'dragon');
    await capture(page, `quiz-editor${suffix}`);
    await page.getByRole('checkbox', { name: 'Magic' }).click();
    await pressButton(page, 'Send');
    await capture(page, `quiz-editor-errors${suffix}`);
    await page.getByRole('checkbox', { name: 'Question 1' }).click();
    await fillIllustratedField(page, 'Question', 'Where is your castle?', 'castle');
    await capture(page, `quiz-editor-question${suffix}`);
    await pressButton(page, 'Answer 1 picture');
    await capture(page, `quiz-editor-pictures${suffix}`);
  });
}
