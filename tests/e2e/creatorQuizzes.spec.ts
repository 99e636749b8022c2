import { NIGHT_ANIMALS_QUIZ } from '@/dev/demo/creatorQuizzes';
import { quizzes } from '@/functions/src/quizzes/collections';

import { expect, getVisibleText, pressButton, selectTab, test } from '../support/browser';
import { createChild, createCreator } from '../support/fixtures';
import { openConsoleOnCase } from '../support/moderationSteps';
import { createPendingQuiz, createPublishedQuiz } from '../support/quizFixtures';
import { chooseAnswers, fillIllustratedField, searchDiscover } from '../support/quizSteps';

async function writeQuestion(page, questionNumber) {
  await page.getByRole('checkbox', { name: `Question ${questionNumber}` }).click();
  await fillIllustratedField(page, 'Question', 'Who hoots at the castle?', 'castle');
  await fillIllustratedField(page, 'Answer 1', 'Owl', 'owl');
  await fillIllustratedField(page, 'Answer 2', 'Duck', 'duck');
  await page.getByRole('checkbox', { name: 'Right answer' }).first().click();
  await page.getByRole('textbox', { name: 'Fun fact' }).fill('Some owls whistle instead.');
}

test('e2e creator: a quiz written in the editor waits for a moderator', async ({ openApp }) => {
  const page = await openApp(await createCreator());
  await selectTab(page, 'Discover');
  await pressButton(page, 'My quizzes');
  await pressButton(page, 'Write a quiz');

  await fillIllustratedField(page, 'Title', 'Owl facts', 'owl');
  await page.getByRole('checkbox', { name: 'Animals' }).click();
  for (const questionNumber of [1, 2, 3]) await writeQuestion(page, questionNumber);
  await pressButton(page, 'Send');

  await expect(page.getByRole('article').filter({ hasText: 'Owl facts' })).toContainText('Being checked');
});

test('e2e creator: a moderator reads the whole quiz and approves it', async ({ openApp }) => {
  const { quizId, tag } = await createPendingQuiz(NIGHT_ANIMALS_QUIZ);
  const page = await openConsoleOnCase(openApp, { targetType: 'quiz', targetId: quizId });
  await expect(page.getByRole('article').filter({ hasText: tag })).toContainText('A fox curls its tail');

  await pressButton(page, 'Approve');

  await expect.poll(async () => (await quizzes.get(quizId)).state).toBe('published');
});

test('e2e creator: a child plays an approved trivia quiz', async ({ openApp }) => {
  const { tag } = await createPublishedQuiz(NIGHT_ANIMALS_QUIZ);
  const page = await openApp(await createChild());
  await searchDiscover(page, tag);
  await pressButton(page, 'Who’s awake at night?, By Test Creator');

  for (const [answer, button] of [
    ['Owl', 'Next'],
    ['Crab', 'Next'],
    ['Fox', 'Finish'],
  ]) {
    await chooseAnswers(page, [answer]);
    await pressButton(page, button);
  }

  await expect(getVisibleText(page, '2 out of 3')).toBeVisible();
});
