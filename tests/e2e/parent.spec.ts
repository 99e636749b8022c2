import type { Page } from '@playwright/test';

import { accounts } from '@/functions/src/accounts/collections';

import { expect, getVisibleText, pressButton, test } from '../support/browser';
import { callCommand } from '../support/callServer';
import { createChild, createTextPost } from '../support/fixtures';
import { buildCurrentQuietHours, createSibling } from '../support/parentFixtures';

const SLEEPING_TITLE = 'Shh… Ollo is asleep';

function getSwitch(page: Page, name: string) {
  return page.getByRole('switch', { name, exact: true });
}

test('e2e parent: each of two children has their own toggles', async ({ openApp }) => {
  const child = await createChild();
  const sibling = await createSibling(child);
  const page = await openApp({ id: child.parentId });

  await page.getByRole('checkbox', { name: sibling.username }).click();
  await getSwitch(page, 'Chat').click();
  await expect.poll(async () => (await accounts.get(sibling.id)).toggles.chat).toBe(false);
  await page.getByRole('checkbox', { name: child.username }).click();

  await expect(getSwitch(page, 'Chat')).toBeChecked();
});

test('e2e parent: a toggle takes effect on the child’s open screen', async ({ openApp }) => {
  const child = await createChild();
  const [childPage, parentPage] = await Promise.all([openApp(child), openApp({ id: child.parentId })]);
  await pressButton(childPage, 'Create');

  await getSwitch(parentPage, 'Posting').click();

  await expect(getVisibleText(childPage, 'Posting is turned off by your grown-up')).toBeVisible();
});

test('e2e parent: quiet hours cover the child’s screen, and then give it back', async ({ openApp }) => {
  const { id: childId, parentId } = await createChild();
  const page = await openApp({ id: childId });
  await pressButton(page, 'Create');

  await callCommand(parentId, 'setQuietHours', { childId, quietHours: buildCurrentQuietHours() });
  await expect(getVisibleText(page, SLEEPING_TITLE)).toBeVisible();
  await callCommand(parentId, 'setQuietHours', { childId, quietHours: null });

  await expect(getVisibleText(page, SLEEPING_TITLE)).toBeHidden();
  await expect(page.getByRole('button', { name: 'Selfie', exact: true })).toBeVisible();
});

test('e2e parent: signing out everywhere signs the child’s device out', async ({ openApp }) => {
  const child = await createChild();
  const [childPage, parentPage] = await Promise.all([openApp(child), openApp({ id: child.parentId })]);
  await childPage.getByRole('tab', { name: 'Home', exact: true }).waitFor();

  await pressButton(parentPage, 'Sign out everywhere');
  await pressButton(parentPage, 'Sign them out');

  await expect(getVisibleText(childPage, 'You were signed out')).toBeVisible();
});

test('e2e parent: a post is removed from the activity', async ({ openApp }) => {
  const child = await createChild();
  await createTextPost(child, { caption: 'I love rainbows' });
  const page = await openApp({ id: child.parentId });

  await pressButton(page, 'See activity');
  await pressButton(page, 'Remove I love rainbows');
  await pressButton(page, 'Remove');

  await expect(getVisibleText(page, 'Deleted')).toBeVisible();
});
