// What a parent sees outside the app: e-mails, and the web pages that they link to.
import type { Page } from '@playwright/test';

import { getContext } from '@/dev/demo/actions';
import { sendSignInCode } from '@/functions/src/accounts/sendSignInCode';
import { createConsentLink } from '@/functions/src/consent/consentLinks';
import { emailSelfieForm } from '@/functions/src/consent/selfieForms';

import { pressButton, test } from '../support/browser';
import { createChild, createPendingChild, getParentEmail } from '../support/fixtures';
import { extractLink, waitForEmail } from '../support/mailbox';
import { requestExportLink } from '../support/privacyFixtures';

import { capture } from './capture';

/** Saves the newest e-mail to the child's parent whose subject matches, and returns it. */
async function captureEmail(page: Page, child, subjectPattern: RegExp, name: string) {
  const email = await waitForEmail(await getParentEmail(child), subjectPattern);
  await page.setContent(email.html);
  await capture(page, name);
  return email;
}

test('consent', async ({ page }) => {
  const child = await createPendingChild();
  const link = extractLink(await captureEmail(page, child, /would like to join/, 'email-consent'));
  await page.goto(link);
  await capture(page, 'consent-page');
  await page.getByRole('button', { name: 'Decline and erase' }).scrollIntoViewIfNeeded();
  await capture(page, 'consent-page-form');
  await pressButton(page, 'Approve');
  await capture(page, 'consent-page-approved');
  await page.goto(link);
  await capture(page, 'consent-page-used');
  await page.goto(await createConsentLink(child, Date.now(), 'revoke'));
  await capture(page, 'consent-page-revoke');
});

test('a sign-in code', async ({ page }) => {
  const child = await createChild();
  await sendSignInCode(child, Date.now());
  await captureEmail(page, child, /sign-in code/, 'email-sign-in-code');
});

test('the selfie form', async ({ page }) => {
  const child = await createChild();
  await emailSelfieForm(await getContext(child.parentId), { childId: child.id });
  await page.goto(extractLink(await captureEmail(page, child, /selfie form/, 'email-selfie-form')));
  await capture(page, 'selfie-form-page');
});

test('an export', async ({ page }) => {
  const child = await createChild();
  const link = await requestExportLink(child);
  await captureEmail(page, child, /data is ready/, 'email-export');
  await page.goto(link);
  await capture(page, 'export-page');
});
