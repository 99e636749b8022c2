import { getVisibleText, pressButton, selectTab, test } from '../support/browser';
import { createChild, createCreator } from '../support/fixtures';
import {
  chooseAnswers,
  fillIllustratedField,
  searchDiscover,
  serveSoundsFromDisk,
} from '../support/quizSteps';

import { capture, captureLayouts } from './capture';

test('discover and its lists', async ({ openApp }) => {
  const page = await openApp('child');
  await selectTab(page, 'Discover');
  await captureLayouts(page, 'discover');
  await pressButton(page, 'Quizzes');
  await captureLayouts(page, 'discover-quizzes');
  for (const [button, name] of [
    ['Puzzles', 'puzzles'],
    ['Games', 'games'],
    ['See all', 'creators'],
  ]) {
    await pressButton(page, 'Back');
    await pressButton(page, button);
    await capture(page, `discover-${name}`);
  }
});

test('discover search', async ({ openApp }) => {
  const page = await openApp('child');
  await searchDiscover(page, 'xylophones');
  await getVisibleText(page, /^Nothing for/).waitFor();
  await capture(page, 'discover-search-empty');
  await pressButton(page, 'Show everything');
  await pressButton(page, 'Ocean');
  await capture(page, 'discover-search');
  await page
    .getByRole('button', { name: /by JollyPanda88/ })
    .filter({ hasText: 'I got' })
    .click();
  await capture(page, 'quiz-share');
});

test('discover without a connection', async ({ openApp }) => {
  const page = await openApp('child');
  await selectTab(page, 'Discover');
  await page.getByRole('button', { name: 'See all' }).waitFor();
  let disconnect;
  const disconnection = new Promise((resolve) => (disconnect = resolve));
  await page.route('**/Listen/channel?*', (route) => disconnection.then(() => route.abort()));
  await pressButton(page, 'Games');
  await capture(page, 'discover-loading', { isLoading: true });
  disconnect();
  await capture(page, 'discover-unreachable');
});

test('video', async ({ openApp }) => {
  const page = await openApp('child');
  await selectTab(page, 'Discover');
  await pressButton(page, 'Videos');
  await page.waitForFunction(() => {
    const posters = [...document.images].filter(({ src }) => src.includes('/videos/'));
    return posters.length > 0 && posters.every(({ complete }) => complete);
  });
  await capture(page, 'discover-videos');
  await pressButton(page, /^How to draw a baby dinosaur/);
  await captureLayouts(page, 'video');
  await pressButton(page, 'Back');
  await page.route('**/*.mp4', (route) => route.abort());
  await pressButton(page, /^How to draw a happy whale/);
  await capture(page, 'video-failed');
});

test('trivia quiz', async ({ openApp }) => {
  const page = await openApp(await createChild());
  await searchDiscover(page, 'owls');
  await pressButton(page, 'Who’s awake at night?, By Dr. Hoot');
  await captureLayouts(page, 'quiz-question');
  await chooseAnswers(page, ['Owl']);
  await capture(page, 'quiz-correct');
  await pressButton(page, 'Next');
  await chooseAnswers(page, ['Crab']);
  await capture(page, 'quiz-incorrect');
  await pressButton(page, 'Next');
  await chooseAnswers(page, ['Fox']);
  await pressButton(page, 'Finish');
  await captureLayouts(page, 'quiz-score');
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
  await page.route('**/handleMemberCommand', (route) => route.abort());
  await chooseAnswers(page, ['A rainbow']);
  await getVisibleText(page, 'Saved on this device').waitFor();
  await capture(page, 'quiz-result-offline');
});

test('own quizzes', async ({ openApp }) => {
  const page = await openApp('creator');
  await selectTab(page, 'Discover');
  await pressButton(page, 'My quizzes');
  await capture(page, 'my-quizzes');
  await page.getByRole('button', { name: 'Take down' }).first().click();
  await capture(page, 'my-quizzes-withdraw');
});

test('quiz editor', async ({ openApp }) => {
  const page = await openApp(await createCreator());
  await selectTab(page, 'Discover');
  await pressButton(page, 'My quizzes');
  await capture(page, 'my-quizzes-empty');
  await pressButton(page, 'Write a quiz');
  await selectTab(page, 'Personality');
  await fillIllustratedField(page, 'Title', 'Which dragon are you?', 'dragon');
  await capture(page, 'quiz-editor');
  await page.getByRole('checkbox', { name: 'Magic' }).click();
  await pressButton(page, 'Send');
  await capture(page, 'quiz-editor-errors');
  await page.getByRole('checkbox', { name: 'Question 1' }).click();
  await fillIllustratedField(page, 'Question', 'Where is your castle?', 'castle');
  await captureLayouts(page, 'quiz-editor-question');
  await pressButton(page, 'Answer 1 picture');
  await capture(page, 'quiz-editor-pictures');
});
