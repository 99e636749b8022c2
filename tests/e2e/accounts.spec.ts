import { accounts } from '@/functions/src/accounts/collections';
import { findParentId } from '@/functions/src/parents/parentRecords';

import { expect, getVisibleText, pressButton, test } from '../support/browser';
import { callCommand } from '../support/callServer';
import {
  createChild,
  createModerator,
  createPendingChild,
  generateEmail,
  getParentEmail,
  getStaffEmail,
} from '../support/fixtures';
import { extractLink, waitForEmail } from '../support/mailbox';
import { enterAge, signUpAsTenYearOld, submitEmailedCode } from '../support/signUpSteps';

const getHomeTab = (page) => page.getByRole('tab', { name: 'Home' });

async function listChildStatuses(parentEmail) {
  const children = await accounts.list(accounts.ref.where('parentId', '==', await findParentId(parentEmail)));
  return children.map(({ status }) => status);
}

test('acceptance 1: a ten-year-old is pending until the parent approves', async ({
  openApp,
  page: parentPage,
}) => {
  const parentEmail = generateEmail();
  const page = await openApp();

  await signUpAsTenYearOld(page, parentEmail);
  await expect(page.getByText('Waiting for your grown-up')).toBeVisible();
  await parentPage.goto(extractLink(await waitForEmail(parentEmail)));
  expect(await listChildStatuses(parentEmail)).toEqual(['pending_consent']);

  await pressButton(parentPage, 'Approve');

  await expect(getHomeTab(page)).toBeVisible();
  expect(await listChildStatuses(parentEmail)).toEqual(['active']);
});

test('a corrected address receives the request', async ({ openApp }) => {
  const correctedEmail = generateEmail();
  const page = await openApp(await createPendingChild());

  await pressButton(page, 'Fix the e-mail');
  await page.getByLabel('Your grown-up’s e-mail').fill(` ${correctedEmail.toUpperCase()} `);
  await pressButton(page, 'Send');

  expect((await waitForEmail(correctedEmail)).subject).toBe('Your child would like to join Doodlecove');
});

test('a teenager signs in on a second device with the recovery code', async ({ openApp }) => {
  const firstDevice = await openApp();
  await pressButton(firstDevice, 'Let’s go!');
  await enterAge(firstDevice, 13);
  await pressButton(firstDevice, 'That’s me!');
  const code = await firstDevice
    .getByText(/^\w{4} \w{4} \w{4}$/)
    .filter({ hasNotText: /[a-z]/ })
    .innerText();
  const username = await firstDevice.getByText(/^[A-Za-z]+\d\d$/).innerText();
  const page = await openApp();

  await pressButton(page, 'I have an account');
  await page.getByLabel('Your Doodlecove name').fill(username);
  await pressButton(page, 'I already have a code');
  await page.getByRole('textbox', { name: 'Code' }).fill(code.toLowerCase());
  await pressButton(page, 'Sign in');

  await expect(getHomeTab(page)).toBeVisible();
});

test('a child signs in with the code e-mailed to the parent', async ({ openApp }) => {
  const child = await createChild();
  const page = await openApp();

  await pressButton(page, 'I have an account');
  await page.getByLabel('Your Doodlecove name').fill(child.username);
  await pressButton(page, 'Send my grown-up a code');
  await submitEmailedCode(page, await getParentEmail(child));

  await expect(getHomeTab(page)).toBeVisible();
});

test('a moderator signs in with an e-mailed code', async ({ openApp }) => {
  const email = await getStaffEmail(await createModerator());
  const page = await openApp();

  await pressButton(page, 'For grown-ups');
  await page.getByRole('tab', { name: 'Creator or staff' }).click();
  await page.getByLabel('Your e-mail').fill(email);
  await pressButton(page, 'E-mail me a code');
  await submitEmailedCode(page, email);

  await expect(page.getByRole('heading', { name: 'Review' })).toBeVisible();
});

test('signing in without a connection says so', async ({ openApp }) => {
  const page = await openApp();
  await pressButton(page, 'I have an account');
  await page.getByLabel('Your Doodlecove name').fill('HappyOtter12');

  await page.context().setOffline(true);
  await pressButton(page, 'Send my grown-up a code');

  await expect(getVisibleText(page, 'Can’t connect')).toBeVisible();
});

test('a ban signs the child out', async ({ openApp }) => {
  const [child, moderator] = await Promise.all([createChild(), createModerator()]);
  const page = await openApp(child);
  await expect(getHomeTab(page)).toBeVisible();

  await callCommand(moderator.id, 'banUser', { userId: child.id, reason: 'Repeated bullying' });

  await expect(getVisibleText(page, 'This account is closed')).toBeVisible();
});

test('each browser tab keeps its own sign-in', async ({ openApp }) => {
  const childTab = await openApp('child');
  await expect(getHomeTab(childTab)).toBeVisible();
  const moderatorTab = await childTab.context().newPage();
  await moderatorTab.goto('/');

  await pressButton(moderatorTab, 'Dev menu');
  await pressButton(moderatorTab, 'moderator@doodlecove.example');
  await expect(moderatorTab.getByRole('heading', { name: 'Review' })).toBeVisible();
  await childTab.reload();

  await expect(getHomeTab(childTab)).toBeVisible();
});
