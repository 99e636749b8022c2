import type { Page } from '@playwright/test';

import { pressButton, selectTab } from './browser';

/** From any tab: opens a game of the catalogue, as far as its instructions. */
export async function openGame(page: Page, title: string, kind: 'Games' | 'Puzzles' = 'Games') {
  await selectTab(page, 'Discover');
  await pressButton(page, kind);
  await pressButton(page, new RegExp(`^${title},`));
}

/** Presses Play, and returns the game's page. */
export async function startGame(page: Page, title: string) {
  await pressButton(page, 'Play');
  return page.frameLocator(`iframe[title="${title}"]`);
}

/** From Home. */
export function openDailyChallenge(page: Page) {
  return pressButton(page, /^Daily Challenge: /);
}
