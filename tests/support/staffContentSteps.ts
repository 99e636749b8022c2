import type { Page } from '@playwright/test';

import { pressButton, selectTab } from './browser';
import { fillIllustratedField } from './quizSteps';

/** From any moderator tab. */
export async function openContent(page: Page, kind: 'Quizzes' | 'Puzzles' | 'Games' | 'Videos') {
  await selectTab(page, 'Content');
  await page.getByRole('checkbox', { name: kind, exact: true }).click();
}

export function fillField(page: Page, name: string | RegExp, text: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** From any moderator tab: fills in a valid word search titled "Owl words". */
export async function writeWordSearch(page: Page, tagText: string) {
  await openContent(page, 'Puzzles');
  await pressButton(page, 'New puzzle');
  await fillIllustratedField(page, 'Title', 'Owl words', 'owl');
  await fillField(page, 'Description', 'Find what comes out at night.');
  await page.getByRole('checkbox', { name: 'Animals' }).click();
  await fillField(page, 'Tags (optional)', tagText);
  await selectTab(page, 'How it plays');
  await fillField(page, /^Words/, 'owl, Moon\nstar bat; FOX moth');
}
