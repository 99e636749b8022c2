import type { Page } from '@playwright/test';

import type { Account } from '@/domain/accounts/schema';
import type { TargetType } from '@/domain/moderation/schema';
import { getCaseId, moderationCases } from '@/functions/src/moderation/cases';

import { createModerator } from './fixtures';
import { waitUntil } from './waitUntil';

/** Makes a case older than every other in the shared queue, so that the console shows it first. */
export async function moveCaseToFront(targetType: TargetType, targetId: string) {
  const caseId = getCaseId(targetType, targetId);
  await waitUntil(() => moderationCases.find(caseId), `the case ${caseId}`);
  await moderationCases.doc(caseId).update({ createdAt: new Date(-Date.now()) });
}

interface CaseLocation {
  targetType: TargetType;
  targetId: string;
  queueLabel: string;
  text: string;
}

/** Opens the console of a new moderator on a case, and waits until it shows `text`. */
export async function openConsoleOnCase(
  openApp: (user: Account) => Promise<Page>,
  { targetType, targetId, queueLabel, text }: CaseLocation,
) {
  await moveCaseToFront(targetType, targetId);
  const page = await openApp(await createModerator());
  await page.getByRole('checkbox', { name: new RegExp(`^${queueLabel}`) }).click();
  await page.getByRole('article').filter({ hasText: text }).waitFor();
  return page;
}

export async function openUserRecord(page: Page, username: string) {
  await page.getByRole('tab', { name: 'Users', exact: true }).click();
  await page.getByRole('textbox', { name: 'Username' }).fill(username);
  await page.getByRole('button', { name: 'Find', exact: true }).click();
  await page
    .getByRole('button', { name: new RegExp(`^${username}\\. `) })
    .filter({ visible: true })
    .click();
}
