import { expect, getVisibleText, pressButton, selectTab, test } from '../support/browser';
import { createChild } from '../support/fixtures';
import { createPublishedQuiz, listAttempts } from '../support/quizFixtures';
import { chooseAnswers, searchDiscover, serveSoundsFromDisk } from '../support/quizSteps';

const INVENTOR_ANSWERS = ['A robot', 'Gadgets', 'A tulip'];

async function openQuiz(openApp) {
  const [child, { quizId, tag }] = await Promise.all([createChild(), createPublishedQuiz()]);
  const page = await openApp(child);
  await serveSoundsFromDisk(page);
  await searchDiscover(page, ` #${tag.toUpperCase()} `);
  await pressButton(page, /^What’s your doodle style/);
  return { page, child, quizId };
}

test('acceptance 5: finishing a personality quiz shows a result and saves its resultKey', async ({
  openApp,
}) => {
  const { page, child, quizId } = await openQuiz(openApp);

  await chooseAnswers(page, INVENTOR_ANSWERS);

  await expect(page.getByRole('heading', { name: 'Inventor' })).toBeVisible();
  await expect
    .poll(() => listAttempts(child.id))
    .toMatchObject([{ quizId, answers: [1, 1, 2], resultKey: 'result1' }]);
});

test('e2e quiz: a shared result becomes a post that opens the quiz', async ({ openApp }) => {
  const { page } = await openQuiz(openApp);
  await chooseAnswers(page, INVENTOR_ANSWERS);

  await pressButton(page, 'Share my result');
  await pressButton(page, 'Got it!');
  await pressButton(page, 'See my post');
  await pressButton(page, /I got: Inventor\. Take this quiz$/);

  await expect(page.getByRole('heading', { name: 'Pick something to draw.' })).toBeVisible();
});

test('e2e quiz: an attempt finished offline is saved once the connection returns', async ({ openApp }) => {
  const { page, child } = await openQuiz(openApp);
  await page.context().setOffline(true);
  await chooseAnswers(page, INVENTOR_ANSWERS);
  await expect(getVisibleText(page, 'Saved on this device')).toBeVisible();

  await page.context().setOffline(false);

  await expect.poll(() => listAttempts(child.id)).toMatchObject([{ resultKey: 'result1' }]);
});

test('e2e video: an approved video waits for Play and then plays', async ({ openApp }) => {
  const page = await openApp(await createChild());
  await selectTab(page, 'Discover');
  await pressButton(page, 'Videos');
  await pressButton(page, /^How to draw a baby dinosaur/);
  await expect(page.getByRole('button', { name: 'Play', exact: true })).toBeEnabled();
  await expect(page.locator('video')).toHaveJSProperty('paused', true);

  await pressButton(page, 'Play');

  await expect.poll(() => page.locator('video').evaluate((video) => video.currentTime)).toBeGreaterThan(0);
});
