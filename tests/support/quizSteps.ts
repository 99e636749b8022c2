import type { Page } from '@playwright/test';

import { pressButton, selectTab } from './browser';

export async function searchDiscover(page: Page, text: string) {
  await selectTab(page, 'Discover');
  await page.getByRole('textbox', { name: 'Search' }).fill(text);
  // The overview stays on screen until typing has paused.
  await page.getByRole('button', { name: 'Puzzles', exact: true }).waitFor({ state: 'hidden' });
}

export async function chooseAnswers(page: Page, answers: string[]) {
  for (const name of answers) await page.getByRole('radio', { name, exact: true }).click();
}

/** Fills an editor field, and picks one of the pictures that are suggested for its text. */
export async function fillIllustratedField(page: Page, label: string, text: string, pictureName: string) {
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
  await pressButton(page, `${label} picture`);
  await pressButton(page, pictureName);
}

/** A phone has its sounds in the app's bundle, while the preview cannot fetch them offline. */
export async function serveSoundsFromDisk(page: Page) {
  await page.route(/\.m4a/, (route) => route.fulfill({ path: 'assets/sfx/pop.m4a' }));
}
