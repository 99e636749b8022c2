import '@/dev/backendEnvironment';

import { submitEntry } from '@/dev/demo/challengeActions';
import { DEMO_DRAWINGS } from '@/dev/demo/drawings';
import { getChallengeWindow } from '@/domain/challenges/schedule';
import { getConfig } from '@/functions/src/core/config';
import { submitScore } from '@/functions/src/games/submitScore';
import { removePost } from '@/functions/src/posts/removePost';

import { playBubblePop } from '../pages/games';
import { getVisibleText, pressButton, selectTab, test } from '../support/browser';
import { createChild } from '../support/fixtures';
import { createBareChild } from '../support/playFixtures';
import { openDailyChallenge, openGame, startGame } from '../support/playSteps';

import { capture, captureLayouts } from './capture';

/** Returns a new child whose friends have scores, so that playing changes no demo account. */
async function createPlayer() {
  const friendIds = [];
  for (const [username, avatarId, value] of [
    ['DazzlingPenguin88', 'penguin', 120],
    ['SunnyUnicorn13', 'unicorn', 90],
    ['ZippyFrog46', 'frog', 80],
  ]) {
    const account = await createBareChild({ username, avatarId });
    await submitScore({ account, now: Date.now() }, { gameId: 'bubble-pop', value });
    friendIds.push(account.id);
  }
  return createChild({ friendIds });
}

test('game', async ({ openApp }) => {
  const page = await openApp(await createPlayer());
  await openGame(page, 'Bubble Pop');
  await getVisibleText(page, 'Scores to beat').waitFor();
  await captureLayouts(page, 'game-intro');
  await page.clock.install();
  await playBubblePop(page, await startGame(page, 'Bubble Pop'), 130);
  await getVisibleText(page, 'New best score!').waitFor();
  await captureLayouts(page, 'game-result');
  await page.route('**/handleMemberCommand', (route) => route.abort());
  await pressButton(page, 'Play again');
  await playBubblePop(page, page.frameLocator('iframe'), 10);
  await getVisibleText(page, /^Saved on this device/).waitFor();
  await capture(page, 'game-result-offline');
});

test('challenge', async ({ openApp }) => {
  const page = await openApp('child');
  await page.getByRole('button', { name: /^Daily Challenge: / }).waitFor();
  await captureLayouts(page, 'challenge-banner');
  await openDailyChallenge(page);
  await captureLayouts(page, 'challenge');
  await pressButton(page, /^BraveKoala42 won/);
  await captureLayouts(page, 'challenge-won');
});

test('challenge with posting off', async ({ openApp }) => {
  const page = await openApp(await createChild({ toggles: { posting: false } }));
  await openDailyChallenge(page);
  await capture(page, 'challenge-posting-off');
});

test('puzzle', async ({ openApp }) => {
  const page = await openApp('child');
  await openGame(page, 'Animal Pairs', 'Puzzles');
  await capture(page, 'puzzle-intro');
  await page.route('**/memoryPairs.html', (route) => route.fulfill({ status: 503 }), { times: 1 });
  const frame = await startGame(page, 'Animal Pairs');
  await getVisibleText(page, 'The game didn’t load').waitFor();
  await capture(page, 'puzzle-failed');
  await pressButton(page, 'Try again');
  await frame.getByRole('timer').waitFor();
  await captureLayouts(page, 'puzzle-playing');
  await pressButton(page, 'How to play');
  await capture(page, 'puzzle-help');
  await pressButton(page, 'Keep playing');
  await pressButton(page, 'Back');
  await capture(page, 'puzzle-leave');
});

test('challenge entered', async ({ openApp }) => {
  const child = await createChild();
  const { date } = getChallengeWindow(Date.now(), getConfig().CHALLENGE_TIME_ZONE);
  const postId = await submitEntry(child, date, DEMO_DRAWINGS.robotHero);
  const page = await openApp(child);
  await openDailyChallenge(page);
  await capture(page, 'challenge-entered');
  await pressButton(page, 'Enter the challenge');
  await capture(page, 'challenge-refused');
  await removePost(postId);
});

test('challenge editor', async ({ openApp }) => {
  const page = await openApp('creator');
  await pressButton(page, 'Create');
  await pressButton(page, /challenge$/i);
  await page.getByRole('textbox', { name: 'Prompt' }).fill('Draw a dragon on a skateboard');
  await page.getByRole('radio').first().click();
  await capture(page, 'challenge-editor');
});

test('challenge console', async ({ openApp }) => {
  const page = await openApp('moderator');
  await selectTab(page, 'Challenges');
  await capture(page, 'console-challenges');
  await pressButton(page, /Draw your dream snack/);
  await capture(page, 'console-judging');
  await pressButton(page, /^Picture by JollyPanda88/);
  await capture(page, 'console-verdict');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await selectTab(page, 'Coming days');
  await captureLayouts(page, 'console-schedule');
  await page
    .getByRole('button', { name: /Automatic/ })
    .first()
    .click();
  await capture(page, 'console-schedule-day');
});
