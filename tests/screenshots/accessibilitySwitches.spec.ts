import type { Page } from '@playwright/test';

import { pressButton, selectTab, test } from '../support/browser';
import { openDailyChallenge, openGame, startGame } from '../support/playSteps';
import { searchDiscover } from '../support/quizSteps';

import { capture } from './capture';

async function turnSwitchesOn(page: Page) {
  await pressButton(page, 'Settings');
  for (const name of ['Capital letters', 'Calm colors', 'Mute sounds'])
    await page.getByRole('switch', { name }).click();
}

test('a child’s screens', async ({ openApp }) => {
  const page = await openApp('child');
  await selectTab(page, 'Me');
  await turnSwitchesOn(page);
  await capture(page, 'switches-settings');
  await pressButton(page, 'Back');
  await capture(page, 'switches-me');

  await selectTab(page, 'Home');
  await capture(page, 'switches-home');
  await openDailyChallenge(page);
  await capture(page, 'switches-challenge');
  await pressButton(page, 'Back');

  await selectTab(page, 'Groups');
  await capture(page, 'switches-groups');
  await pressButton(page, /^Dragon Artists/);
  await capture(page, 'switches-chat');
  await pressButton(page, 'Back');

  await pressButton(page, 'Create');
  await capture(page, 'switches-create');
  await pressButton(page, /^Art canvas/);
  await capture(page, 'switches-canvas');
});

test('a quiz and a game', async ({ openApp }) => {
  const page = await openApp('child');
  await selectTab(page, 'Me');
  await turnSwitchesOn(page);
  await pressButton(page, 'Back');
  await selectTab(page, 'Discover');
  await capture(page, 'switches-discover');
  await searchDiscover(page, 'owls');
  await pressButton(page, /^Who’s awake at night/);
  await capture(page, 'switches-quiz');

  await page.reload();
  await openGame(page, 'Bubble Pop');
  await startGame(page, 'Bubble Pop');
  await capture(page, 'switches-game');
});
