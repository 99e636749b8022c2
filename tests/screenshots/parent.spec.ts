import type { Page } from '@playwright/test';
import { addDays } from 'date-fns/addDays';

import { accounts } from '@/functions/src/accounts/collections';

import { getVisibleText, pressButton, test } from '../support/browser';
import { createChild, getParentEmail } from '../support/fixtures';
import { enterConfirmationCode } from '../support/privacySteps';

import { capture, captureLayouts } from './capture';

function selectChip(page: Page, name: string) {
  return page.getByRole('checkbox', { name, exact: true }).click();
}

async function captureSheet(page: Page, rowTitle: string, name: string, captureScreen = capture) {
  await pressButton(page, rowTitle);
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, name);
  await pressButton(page, 'Close');
}

test('the dashboard', async ({ openApp }) => {
  const page = await openApp('parent');
  await page.getByText('This week').waitFor();
  await captureLayouts(page, 'family');
  await captureSheet(page, 'Quiet hours', 'family-quiet-hours', captureLayouts);
  await captureSheet(page, 'Sign-in code', 'family-sign-in-code');
  await captureSheet(page, 'Your consent', 'family-consent-record');
  await page.getByRole('button', { name: 'Delete child account' }).scrollIntoViewIfNeeded();
  await capture(page, 'family-scrolled');
  await pressButton(page, 'Privacy and rules');
  await capture(page, 'legal-parent-notice');
  await selectChip(page, 'Contact');
  await capture(page, 'legal-contact');
});

test('a child’s activity', async ({ openApp }) => {
  const page = await openApp('parent');
  await pressButton(page, 'See activity');
  await captureLayouts(page, 'activity-posts');
  for (const section of ['Messages', 'Friends', 'Groups', 'Moderation']) {
    await selectChip(page, section);
    await capture(page, `activity-${section.toLowerCase()}`);
  }
  await page.route('**/handleParentCommand', (route) => route.abort());
  await selectChip(page, 'Scores');
  await getVisibleText(page, 'Can’t connect').waitFor();
  await capture(page, 'activity-unreachable');
});

test('a muted child, and selfie consent', async ({ openApp }) => {
  const child = await createChild({ status: 'muted', mutedUntil: addDays(Date.now(), 3) });
  const page = await openApp({ id: child.parentId });
  await page.getByText('This week').waitFor();
  await capture(page, 'family-muted');
  await pressButton(page, 'Selfie sharing');
  await capture(page, 'selfie-consent');
  await pressButton(page, 'Back');

  await accounts
    .doc(child.id)
    .update({ selfieForm: { state: 'pending', updatedAt: new Date(), isEmailDue: false } });
  await pressButton(page, 'Selfie sharing');
  await getVisibleText(page, 'We’ll e-mail you when a moderator').waitFor();
  await capture(page, 'selfie-consent-pending');
});

test('export and deletion', async ({ openApp }) => {
  const child = await createChild();
  const parentEmail = await getParentEmail(child);
  const page = await openApp({ id: child.parentId });
  await pressButton(page, 'Export data');
  await capture(page, 'privacy-export');
  await enterConfirmationCode(page, parentEmail);
  await pressButton(page, 'Send download link');
  await getVisibleText(page, 'Check your e-mail').waitFor();
  await capture(page, 'privacy-export-sent');
  await pressButton(page, 'Done');

  await pressButton(page, 'Delete child account');
  await captureLayouts(page, 'privacy-delete');
  await enterConfirmationCode(page, parentEmail);
  await capture(page, 'privacy-delete-code');
  await pressButton(page, 'Delete forever');
  await getVisibleText(page, 'Account deleted').waitFor();
  await capture(page, 'privacy-deleted');
});
