import type { Page } from '@playwright/test';

import { createConsentLink } from '@/functions/src/consent/consentLinks';

import { pressButton, test } from '../support/browser';
import { callCommand } from '../support/callServer';
import { createChild } from '../support/fixtures';
import { buildCurrentQuietHours } from '../support/parentFixtures';

import { capture, SMALL_PHONE, TABLET } from './capture';

function selectChip(page: Page, name: string) {
  return page.getByRole('checkbox', { name, exact: true }).click();
}

test('family', async ({ openApp }) => {
  const page = await openApp('parent');
  await page.getByText('This week').waitFor();
  await capture(page, 'family');
  await pressButton(page, 'Your consent');
  await capture(page, 'family-consent-record');
  await pressButton(page, 'Close');
  await page.getByRole('button', { name: 'Delete child account' }).scrollIntoViewIfNeeded();
  await capture(page, 'family-scrolled');
  await pressButton(page, 'Privacy and rules');
  await capture(page, 'legal-parent-notice');
  await selectChip(page, 'Contact');
  await capture(page, 'legal-contact');
});

test('family on a small phone', async ({ openApp }) => {
  const page = await openApp('parent', SMALL_PHONE);
  await page.getByText('This week').waitFor();
  await capture(page, 'family-small');
  await pressButton(page, 'Quiet hours');
  await capture(page, 'family-quiet-hours-small');
});

test('family on a tablet', async ({ openApp }) => {
  const page = await openApp('parent', TABLET);
  await page.getByText('This week').waitFor();
  await capture(page, 'family-tablet');
});

test('activity', async ({ openApp }) => {
  const page = await openApp('parent');
  await pressButton(page, 'See activity');
  await capture(page, 'activity-posts');
  for (const section of ['Messages', 'Friends', 'Groups', 'Scores', 'Moderation']) {
    await selectChip(page, section);
    await capture(page, `activity-${section.toLowerCase()}`);
  }
});

test('selfie consent', async ({ openApp }) => {
  const child = await createChild();
  const page = await openApp({ id: child.parentId });
  await pressButton(page, 'Selfie sharing');
  await capture(page, 'selfie-consent');
  await page.goto(await createConsentLink(child, Date.now(), 'selfieForm'));
  await page.screenshot({ path: 'screenshots/selfie-consent-form.png', fullPage: true });
  await page.goto(await createConsentLink(child, Date.now(), 'revoke'));
  await page.screenshot({ path: 'screenshots/consent-revoke.png', fullPage: true });
});

test('quiet hours', async ({ openApp }) => {
  const { id: childId, parentId } = await createChild();
  await callCommand(parentId, 'setQuietHours', { childId, quietHours: buildCurrentQuietHours() });
  const page = await openApp({ id: childId });
  await page.getByText('Ollo is asleep').waitFor();
  await capture(page, 'quiet-hours');
  await pressButton(page, 'Settings');
  await capture(page, 'settings-grown-up');
  await pressButton(page, 'Privacy and rules');
  await capture(page, 'legal-child-notice');
});
