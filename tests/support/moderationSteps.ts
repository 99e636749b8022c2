import type { Page } from '@playwright/test';

import { QUEUE_LABELS } from '@/app/moderation/queueLabels';
import type { Account } from '@/domain/accounts/schema';
import type { CommandInput, CommandName } from '@/domain/commands';
import type { QueueId, TargetType } from '@/domain/moderation/schema';
import { getCaseId, moderationCases } from '@/functions/src/moderation/cases';
import { buildLease } from '@/functions/src/moderation/leases';

import { createModerator } from './fixtures';
import { waitUntil } from './waitUntil';

/** Makes a case older than every other in the shared queue, so that the console shows it first. */
export async function moveCaseToFront(targetType: TargetType, targetId: string) {
  const caseId = getCaseId(targetType, targetId);
  await waitUntil(() => moderationCases.find(caseId), `the case ${caseId}`);
  await moderationCases.doc(caseId).update({ createdAt: new Date(-Date.now()) });
}

/** Answers the staff command `name` with `getResult(request)`, or sends it when that is undefined. */
export function stubStaffCommand<Name extends CommandName>(
  page: Page,
  name: Name,
  getResult: (request: CommandInput<Name>) => unknown,
) {
  return page.route('**/handleStaffCommand', (route) => {
    const { data } = route.request().postDataJSON();
    const result = data.name === name ? getResult(data.request) : undefined;
    return result === undefined ? route.fallback() : route.fulfill({ json: { result } });
  });
}

export function selectQueue(page: Page, queue: QueueId) {
  return page.getByRole('checkbox', { name: new RegExp(`^${QUEUE_LABELS[queue].label}`) }).click();
}

/**
 * Opens the console of a new moderator with one case on screen, whatever else its queue holds: the
 * server returns a moderator's leased cases first.
 */
export async function openConsoleOnCase(
  openApp: (user: Account) => Promise<Page>,
  { targetType, targetId }: { targetType: TargetType; targetId: string },
) {
  const caseId = getCaseId(targetType, targetId);
  const { queue, author } = await waitUntil(() => moderationCases.find(caseId), `the case ${caseId}`);
  const moderator = await createModerator();
  await moderationCases.doc(caseId).update(buildLease(moderator.id, Date.now()));

  const page = await openApp(moderator);
  // The console can open on another queue, and claiming that one would release the lease.
  await stubStaffCommand(page, 'claimCases', (request) => (request.queue === queue ? undefined : []));
  await selectQueue(page, queue);
  await page.getByRole('article').filter({ hasText: author.username }).waitFor();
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
