import '@/dev/backendEnvironment';

import { readFile } from 'node:fs/promises';

import { startAccountDeletion } from '@/functions/src/privacy/deleteChildAccount';

import { expect, getVisibleText, pressButton, selectTab, test } from '../support/browser';
import { createChild, createTextPost, getParentEmail } from '../support/fixtures';
import { extractLink, waitForEmail } from '../support/mailbox';
import { createSibling } from '../support/parentFixtures';
import { readArchive, waitForErasure } from '../support/privacyFixtures';
import { enterConfirmationCode } from '../support/privacySteps';
import { submitEmailedCode } from '../support/signUpSteps';

async function deleteSelectedChild(page, parentEmail) {
  await pressButton(page, 'Delete child account');
  await enterConfirmationCode(page, parentEmail);
  await pressButton(page, 'Delete forever');
  await pressButton(page, 'Done');
}

async function signInAsParent(page, parentEmail) {
  await selectTab(page, 'Me');
  await pressButton(page, 'Settings');
  await pressButton(page, 'For grown-ups');
  await page.getByLabel('Your e-mail').fill(parentEmail);
  await pressButton(page, 'E-mail me a code');
  await submitEmailedCode(page, parentEmail);
}

async function storeDeviceValue(page, { id }) {
  await page.getByRole('tab', { name: 'Me', exact: true }).waitFor();
  await page.evaluate((key) => localStorage.setItem(key, '{}'), `doodlecove/${id}/chatReadTimes/v1`);
}

function readDeviceStorage(page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test('e2e parent: an export arrives as a link that downloads the child’s data', async ({ openApp }) => {
  const child = await createChild();
  const parentEmail = await getParentEmail(child);
  await createTextPost(child, { caption: 'My paper boat' });
  const page = await openApp({ id: child.parentId });

  await pressButton(page, 'Export data');
  await enterConfirmationCode(page, parentEmail);
  await pressButton(page, 'Send download link');
  await page.goto(extractLink(await waitForEmail(parentEmail, /data is ready/)));
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Download ZIP file'),
  ]);

  expect(readArchive(await readFile(await download.path()))['summary.html']).toContain('My paper boat');
});

test('e2e parent: deleting a child on that child’s own device clears it', async ({ openApp }) => {
  const child = await createChild();
  const parentEmail = await getParentEmail(child);
  const page = await openApp(child);
  await storeDeviceValue(page, child);
  await signInAsParent(page, parentEmail);

  await deleteSelectedChild(page, parentEmail);

  await expect(getVisibleText(page, 'This account was deleted')).toBeVisible();
  await expect.poll(() => readDeviceStorage(page)).not.toContain(child.id);
});

test('e2e parent: a device that missed the deletion is cleared at its next launch', async ({ openApp }) => {
  const child = await createChild();
  const page = await openApp(child);
  await storeDeviceValue(page, child);
  await page.goto('about:blank');
  await startAccountDeletion(child.id, Date.now());
  await waitForErasure(child);

  await page.goto('/');

  await expect(getVisibleText(page, 'This account was deleted')).toBeVisible();
  await expect.poll(() => readDeviceStorage(page)).not.toContain(child.id);
});

test('e2e parent: deleting one of two children leaves the dashboard with the other', async ({ openApp }) => {
  const child = await createChild();
  const sibling = await createSibling(child);
  const page = await openApp({ id: child.parentId });

  await deleteSelectedChild(page, await getParentEmail(child));

  await expect(getVisibleText(page, child.username)).toHaveCount(0);
  await expect(getVisibleText(page, sibling.username).first()).toBeVisible();
});
