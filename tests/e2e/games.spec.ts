import '@/dev/backendEnvironment';

import { getContext, makeFriends } from '@/dev/demo/actions';
import { submitScore } from '@/functions/src/games/submitScore';

import { playBubblePop } from '../pages/games';
import { expect, getVisibleText, pressButton, test } from '../support/browser';
import { createChild } from '../support/fixtures';
import { openGame, startGame } from '../support/playSteps';

test('acceptance 6: a score of 150 ranks above a friend’s 120', async ({ openApp }) => {
  const [child, friend] = await Promise.all([createChild(), createChild()]);
  await makeFriends(child, friend);
  await submitScore(await getContext(friend.id), { gameId: 'bubble-pop', value: 120 });
  const page = await openApp(child);
  await openGame(page, 'Bubble Pop');
  await page.clock.install();

  await playBubblePop(page, await startGame(page, 'Bubble Pop'), 150);

  await expect(getVisibleText(page, `You passed ${friend.username}`)).toBeVisible();
  await expect(page.getByRole('list', { name: 'Friends’ leaderboard' }).getByRole('listitem')).toHaveText([
    'You150',
    `${friend.username}120`,
  ]);
});

test('e2e game: going back in mid-game asks before leaving', async ({ openApp }) => {
  const page = await openApp(await createChild());
  await openGame(page, 'Bubble Pop');
  await (await startGame(page, 'Bubble Pop')).getByRole('timer').waitFor();

  await pressButton(page, 'Back');
  await pressButton(page, 'Leave game');

  await expect(page.getByRole('button', { name: /^Alien Pop,/ })).toBeVisible();
});
