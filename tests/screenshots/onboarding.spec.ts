import { accounts } from '@/functions/src/accounts/collections';

import { expect, getVisibleText, pressButton, test } from '../support/browser';
import { createChild, createPendingChild, generateEmail, getParentEmail } from '../support/fixtures';
import { extractLink, waitForEmail } from '../support/mailbox';
import { enterAge } from '../support/signUpSteps';

import { capture, SMALL_PHONE, TABLET } from './capture';

test('welcome', async ({ openApp }) => {
  await capture(await openApp(null, SMALL_PHONE), 'welcome-small', { showsWelcome: true });
  await capture(await openApp(null, TABLET), 'welcome-tablet', { showsWelcome: true });
  const page = await openApp();
  await capture(page, 'welcome', { showsWelcome: true });
  await page.getByText('A kind and safe cove').scrollIntoViewIfNeeded();
  await capture(page, 'welcome-last-slide', { showsWelcome: true });
});

test('sign-up of a child', async ({ openApp }) => {
  const page = await openApp();
  await pressButton(page, 'Let’s go!');
  await capture(page, 'sign-up-birthday');
  await pressButton(page, 'Next');
  await capture(page, 'sign-up-birthday-invalid');
  await enterAge(page, 10);
  await capture(page, 'sign-up-name');
  await pressButton(page, 'That’s me!');
  await pressButton(page, 'Ask my grown-up');
  await capture(page, 'sign-up-email-invalid');
  await page.getByLabel('Your grown-up’s e-mail').fill(generateEmail());
  await pressButton(page, 'Ask my grown-up');
  await expect(page.getByText('Waiting for your grown-up')).toBeVisible();
  await capture(page, 'consent-wait');
  await pressButton(page, 'Fix the e-mail address');
  await capture(page, 'consent-wait-correction');
});

test('sign-up of older users', async ({ openApp }) => {
  const page = await openApp();
  await pressButton(page, 'Let’s go!');
  await enterAge(page, 30);
  await capture(page, 'sign-up-too-old');
  await pressButton(page, 'Back');
  await enterAge(page, 13);
  await pressButton(page, 'That’s me!');
  await expect(page.getByText('Write this down')).toBeVisible();
  await capture(page, 'sign-up-recovery-code');
});

test('consent', async ({ openApp, page }) => {
  const child = await createPendingChild();
  const email = await waitForEmail(await getParentEmail(child));
  await accounts.doc(child.id).update({ consentEmailState: 'bounced' });
  await capture(await openApp(child, SMALL_PHONE), 'consent-wait-bounced-small');

  await page.setContent(email.html);
  await capture(page, 'consent-email');
  await page.goto(extractLink(email));
  await capture(page, 'consent-page');
  await page.getByRole('button', { name: 'Decline and erase' }).scrollIntoViewIfNeeded();
  await capture(page, 'consent-page-form');
  await pressButton(page, 'Approve');
  await capture(page, 'consent-page-approved');
  await page.goto(extractLink(email));
  await capture(page, 'consent-page-used');
});

test('sign-in', async ({ openApp }) => {
  const page = await openApp();
  await pressButton(page, 'For grown-ups');
  await capture(page, 'sign-in-adult');
  await pressButton(page, 'Back');
  await pressButton(page, 'I have an account');
  await page.getByLabel('Your Doodlecove name').fill('HappyOtter12');
  await capture(page, 'sign-in-child');
  await pressButton(page, 'I already have a code');
  await page.getByLabel('Code').fill('1234 5678');
  await pressButton(page, 'Sign in');
  await expect(getVisibleText(page, 'That code didn’t work')).toBeVisible();
  await capture(page, 'sign-in-refused');
  await page.route('**/handleAuthCommand', () => {});
  await pressButton(page, 'Sign in');
  await expect(getVisibleText(page, 'This is taking a while.')).toBeVisible();
  await capture(page, 'sign-in-slow');
});

test('a ban', async ({ openApp }) => {
  const child = await createChild();
  const page = await openApp(child);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await accounts.doc(child.id).update({ status: 'banned' });
  await capture(page, 'signed-out-banned', { showsWelcome: true });
});
