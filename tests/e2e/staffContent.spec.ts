import '@/dev/backendEnvironment';

import { runOutTimer, skipCountdown } from '../pages/games';
import { expect, getVisibleText, pressButton, test } from '../support/browser';
import { createChild, createModerator } from '../support/fixtures';
import { startGame } from '../support/playSteps';
import { generateTag } from '../support/quizFixtures';
import { searchDiscover } from '../support/quizSteps';
import { createStaffQuiz, createVideo } from '../support/staffContentFixtures';
import { fillField, openContent, writeWordSearch } from '../support/staffContentSteps';

test('e2e moderator: a child plays a puzzle that a moderator wrote', async ({ openApp }) => {
  const tag = generateTag();
  const moderatorPage = await openApp(await createModerator());
  await writeWordSearch(moderatorPage, tag);
  await pressButton(moderatorPage, 'Publish');
  await getVisibleText(moderatorPage, 'Owl words is in Discover now.').waitFor();

  const page = await openApp(await createChild());
  await searchDiscover(page, tag);
  await pressButton(page, /^Owl words,/);
  await page.clock.install();
  const game = await startGame(page, 'Owl words');
  await expect(game.getByRole('listitem').first()).toHaveText(/OWL|MOON|STAR|BAT|FOX|MOTH/);
  await skipCountdown(page);
  await runOutTimer(page, game);

  await expect(page.getByRole('button', { name: 'Play again' })).toBeVisible();
});

test('e2e moderator: a withdrawn quiz is hidden from a child', async ({ openApp }) => {
  const moderator = await createModerator();
  const { tag } = await createStaffQuiz(moderator);
  const moderatorPage = await openApp(moderator);
  await openContent(moderatorPage, 'Quizzes');
  await fillField(moderatorPage, 'Search quizzes', tag);
  await pressButton(moderatorPage, /, published$/);
  await pressButton(moderatorPage, 'Withdraw');
  await moderatorPage.getByRole('button', { name: /, withdrawn$/ }).waitFor();

  const page = await openApp(await createChild());
  await searchDiscover(page, tag);

  await expect(getVisibleText(page, `Nothing for #${tag} yet`)).toBeVisible();
});

test('e2e moderator: a withdrawn video is hidden from a child', async ({ openApp }) => {
  const { tag } = await createVideo();
  const moderatorPage = await openApp(await createModerator());
  await openContent(moderatorPage, 'Videos');
  await fillField(moderatorPage, 'Search videos', tag);
  await pressButton(moderatorPage, 'Draw a test card, published');
  await pressButton(moderatorPage, 'Withdraw');
  await moderatorPage.getByRole('button', { name: 'Approve' }).waitFor();

  const page = await openApp(await createChild());
  await searchDiscover(page, tag);

  await expect(getVisibleText(page, `Nothing for #${tag} yet`)).toBeVisible();
});
