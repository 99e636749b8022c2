import { submitMessage } from '@/dev/demo/groupActions';
import { accounts } from '@/functions/src/accounts/collections';

import { pressButton, selectTab, test } from '../support/browser';
import { createChild } from '../support/fixtures';
import { createOwnedGroups, createTestGroup } from '../support/groupFixtures';

import { capture, SMALL_PHONE, TABLET } from './capture';

const DEVICES = { '': {}, '-small': SMALL_PHONE, '-tablet': TABLET };

for (const [suffix, device] of Object.entries(DEVICES)) {
  test(`groups${suffix}`, async ({ openApp }) => {
    const page = await openApp('child', device);
    await selectTab(page, 'Groups');
    await capture(page, `groups${suffix}`);
    await pressButton(page, 'New Group');
    await capture(page, `group-create${suffix}`);
    await pressButton(page, 'Close');
    await pressButton(page, /^Dragon Artists/);
    await capture(page, `group-chat${suffix}`);
    await page.getByLabel('Say something kind').fill('call me 5551234567');
    await pressButton(page, 'Send');
    await capture(page, `group-chat-blocked${suffix}`);
    await pressButton(page, 'Stickers and GIFs');
    await capture(page, `group-chat-stickers${suffix}`);
    await pressButton(page, 'Close');
    await pressButton(page, 'About Dragon Artists');
    await capture(page, `group-posts${suffix}`);
    await selectTab(page, 'Members');
    await capture(page, `group-members${suffix}`);
  });
}

test('finding groups', async ({ openApp }) => {
  const page = await openApp('child');
  await selectTab(page, 'Groups');
  await selectTab(page, 'Search');
  await capture(page, 'groups-search');
  await selectTab(page, 'Friends’');
  await capture(page, 'groups-friends');
  await pressButton(page, 'Slime Scientists');
  await capture(page, 'group-join');
  await pressButton(page, 'Back');
  await pressButton(page, 'Dragon Artists');
  await pressButton(page, /^SunnyUnicorn31: /);
  await capture(page, 'group-message-menu');
  await pressButton(page, 'Close');
  await pressButton(page, 'Group options');
  await capture(page, 'group-menu');
  await pressButton(page, 'Leave Group');
  await capture(page, 'group-leave');
});

test('a first group', async ({ openApp }) => {
  const page = await openApp('stranger');
  await selectTab(page, 'Groups');
  await capture(page, 'groups-empty');
  await pressButton(page, 'Create a Group');
  await page.getByLabel('Name', { exact: true }).fill('Call 555 123 4567');
  await pressButton(page, 'Create Group');
  await capture(page, 'group-create-errors');
});

test('chat states', async ({ openApp }) => {
  const child = await createChild();
  const groupId = await createTestGroup(child);
  await createTestGroup(child, [], {
    name: 'Quiet Corner',
    description: 'keep this a secret from your parents',
  });
  await createOwnedGroups(child, 3);
  const page = await openApp(child);
  await selectTab(page, 'Groups');
  await pressButton(page, 'New Group');
  await capture(page, 'group-limit');
  await pressButton(page, 'Close');
  await pressButton(page, /^Quiet Corner/);
  await capture(page, 'group-pending');
  await pressButton(page, 'Back');
  await page.getByRole('button', { name: 'Kite Flyers' }).last().click();
  await capture(page, 'group-chat-empty');

  for (const content of [
    { gifId: 'olloWave' },
    { text: 'call 5551234567' },
    { text: 'where do you live?' },
  ]) {
    await submitMessage(child, groupId, content);
  }
  await capture(page, 'group-chat-statuses');
  await accounts.doc(child.id).update({ 'toggles.chat': false });
  await capture(page, 'group-chat-off');
});
