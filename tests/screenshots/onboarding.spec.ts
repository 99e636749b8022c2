import { getContext } from '@/dev/demo/actions';
import { accounts } from '@/functions/src/accounts/collections';
import { setQuietHours } from '@/functions/src/parents/quietHours';

import { getVisibleText, pressButton, selectTab, test } from '../support/browser';
import { createChild, createPendingChild, generateEmail } from '../support/fixtures';
import { buildCurrentQuietHours } from '../support/parentFixtures';
import { enterAge } from '../support/signUpSteps';

import { capture, captureLayouts } from './capture';

const ON_WELCOME = { showsWelcome: true };

test('welcome and sign-in', async ({ openApp }) => {
  const page = await openApp();
  await captureLayouts(page, 'welcome', ON_WELCOME);
  await page.getByText('A kind and safe cove').scrollIntoViewIfNeeded();
  await capture(page, 'welcome-last-slide', ON_WELCOME);

  await pressButton(page, 'For grown-ups');
  await capture(page, 'sign-in-adult');
  await pressButton(page, 'Back');
  await pressButton(page, 'I have an account');
  await page.getByLabel('Your Doodlecove name').fill('HappyOtter12');
  await captureLayouts(page, 'sign-in-child');
  await pressButton(page, 'I already have a code');
  await page.getByLabel('Code').fill('1234 5678');
  await pressButton(page, 'Sign in');
  await getVisibleText(page, 'That code didn’t work').waitFor();
  await capture(page, 'sign-in-refused');

  await page.route('**/handleAuthCommand', (route) => route.abort());
  await pressButton(page, 'Sign in');
  await getVisibleText(page, 'Can’t connect').waitFor();
  await capture(page, 'sign-in-unreachable');

  await page.route('**/handleAuthCommand', () => {});
  await pressButton(page, 'Sign in');
  await getVisibleText(page, 'This is taking a while.').waitFor();
  await capture(page, 'sign-in-slow');
});

test('sign-up of a child', async ({ openApp }) => {
  const page = await openApp();
  await pressButton(page, 'Let’s go!');
  await captureLayouts(page, 'sign-up-birthday');
  await pressButton(page, 'Next');
  await capture(page, 'sign-up-birthday-invalid');
  await enterAge(page, 10);
  await captureLayouts(page, 'sign-up-name');
  await pressButton(page, 'That’s me!');
  await pressButton(page, 'Ask my grown-up');
  await capture(page, 'sign-up-email-invalid');
  await page.getByLabel('Your grown-up’s e-mail').fill(generateEmail());
  await pressButton(page, 'Ask my grown-up');
  await getVisibleText(page, 'Waiting for your grown-up').waitFor();
  await captureLayouts(page, 'consent-wait');
});

test('a consent e-mail that is not delivered', async ({ openApp }) => {
  const child = await createPendingChild();
  await accounts.doc(child.id).update({ consentEmailState: 'bounced', username: 'DazzlingHedgehog88' });
  const page = await openApp(child);
  await capture(page, 'consent-wait-bounced');
  await pressButton(page, 'Fix the e-mail');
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
  await getVisibleText(page, 'Write this down').waitFor();
  await capture(page, 'sign-up-recovery-code');

  await pressButton(page, 'I wrote it down');
  await selectTab(page, 'Me');
  await pressButton(page, 'Settings');
  await capture(page, 'settings-teenager');
  await pressButton(page, 'Link a grown-up');
  await capture(page, 'settings-link-grown-up');
  await page.getByLabel('Your grown-up’s e-mail').fill(generateEmail());
  await pressButton(page, 'Ask them');
  await getVisibleText(page, 'We e-mailed your grown-up').waitFor();
  await capture(page, 'settings-grown-up-invited');
});

test('quiet hours, Settings and a ban', async ({ openApp }) => {
  const { id: childId, parentId } = await createChild();
  await setQuietHours(await getContext(parentId), { childId, quietHours: buildCurrentQuietHours() });
  const page = await openApp({ id: childId });
  await page.getByText('Ollo is asleep').waitFor();
  await captureLayouts(page, 'quiet-hours');
  await pressButton(page, 'Settings');
  await captureLayouts(page, 'settings');
  await pressButton(page, 'Sign out');
  await capture(page, 'settings-sign-out');
  await pressButton(page, 'Stay');
  await pressButton(page, 'Privacy and rules');
  await capture(page, 'legal-child-notice');

  await accounts.doc(childId).update({ status: 'banned' });
  await getVisibleText(page, 'This account is closed').waitFor();
  await capture(page, 'signed-out-banned', ON_WELCOME);
});
