import { addDays } from 'date-fns/addDays';

import { submitMessage } from '@/dev/demo/groupActions';
import { accounts } from '@/functions/src/accounts/collections';
import { groups } from '@/functions/src/groups/collections';

import { pressButton, selectTab, test } from '../support/browser';
import { createChild } from '../support/fixtures';
import { createChildren, createOwnedGroups, createTestGroup } from '../support/groupFixtures';

import { capture, captureLayouts } from './capture';

const LONGEST_GROUP_TEXT = {
  name: 'Wonderful Watercolor Woolly Mammoth Club',
  topic: 'Watercolors and woolly mammoth',
  description:
    'We paint woolly mammoths in watercolor, from tiny babies to giants with curly tusks. Bring your wettest brush and your best ice age facts, and we will make a whole herd together before the snow melts!',
};

test('my groups and a chat', async ({ openApp }) => {
  const page = await openApp('child');
  await selectTab(page, 'Groups');
  await captureLayouts(page, 'groups');
  await pressButton(page, /^Dragon Artists/);
  await page.getByText('Start with an umbrella shape!').waitFor();
  await captureLayouts(page, 'group-chat');
  await page.getByLabel('Say something kind').fill('call me 5551234567');
  await pressButton(page, 'Send');
  await captureLayouts(page, 'group-chat-blocked');
  await pressButton(page, 'Stickers and GIFs');
  await capture(page, 'group-chat-stickers');
  await pressButton(page, 'Close');
  await pressButton(page, /^SunnyUnicorn31: /);
  await capture(page, 'group-message-menu');
  await pressButton(page, 'Close');
  await pressButton(page, 'Group options');
  await capture(page, 'group-menu');
  await pressButton(page, 'Leave Group');
  await capture(page, 'group-leave');
  await pressButton(page, 'Stay');
  await pressButton(page, 'About Dragon Artists');
  await captureLayouts(page, 'group-posts');
  await selectTab(page, 'Members');
  await capture(page, 'group-members');
});

test('finding groups', async ({ openApp }) => {
  const page = await openApp('child');
  await selectTab(page, 'Groups');
  await selectTab(page, 'Friends’');
  await capture(page, 'groups-friends');
  await pressButton(page, 'Slime Scientists');
  await capture(page, 'group-join');
  await pressButton(page, 'Back');
  await selectTab(page, 'Search');
  await capture(page, 'groups-search');
  await page.getByLabel('Search Groups').fill('yodeling');
  await page.getByText('No Groups found').waitFor();
  await capture(page, 'groups-search-empty');
  await selectTab(page, 'My Groups');
  await page.getByRole('button', { name: /^Dragon Artists/ }).waitFor();
  await page.route('**/Listen/channel*', () => {});
  await pressButton(page, /^Dragon Artists/);
  await capture(page, 'group-loading', { isLoading: true });
});

test('a first group', async ({ openApp }) => {
  const page = await openApp(await createChild());
  await selectTab(page, 'Groups');
  await capture(page, 'groups-empty');
  await pressButton(page, 'Create a Group');
  await captureLayouts(page, 'group-create');
  await page.getByLabel('Name', { exact: true }).fill('Call 555 123 4567');
  await pressButton(page, 'Create Group');
  await capture(page, 'group-create-errors');
});

test('groups that are not open', async ({ openApp }) => {
  const child = await createChild();
  const groupId = await createTestGroup(child, [], {
    name: 'Quiet Corner',
    description: 'keep this a secret from your parents',
  });
  await createOwnedGroups(child, 4);
  const page = await openApp(child);
  await selectTab(page, 'Groups');
  await pressButton(page, 'New Group');
  await capture(page, 'group-limit');
  await pressButton(page, 'Close');
  await pressButton(page, /^Quiet Corner/);
  await capture(page, 'group-pending');
  await groups.doc(groupId).update({ state: 'rejected', rejectReason: 'unsafe' });
  await page.getByText('We couldn’t open your Group').waitFor();
  await capture(page, 'group-rejected');
  // The browser cannot fetch Ollo's error pose offline; the previous state has loaded it.
  await pressButton(page, 'Back');
  await page.context().setOffline(true);
  await selectTab(page, 'Search');
  await capture(page, 'groups-offline');
});

test('chat states', async ({ openApp }) => {
  const [child, other] = await createChildren(2);
  const groupId = await createTestGroup(child, [other], LONGEST_GROUP_TEXT);
  const page = await openApp(child);
  await selectTab(page, 'Groups');
  await pressButton(page, /^Wonderful/);
  await capture(page, 'group-chat-empty');
  await pressButton(page, /^About Wonderful/);
  await captureLayouts(page, 'group-longest');
  await pressButton(page, 'Back');

  await submitMessage(other, groupId, { text: LONGEST_GROUP_TEXT.description });
  for (const content of [
    { gifId: 'olloWave' },
    { text: 'call 5551234567' },
    { text: 'where do you live?' },
  ]) {
    await submitMessage(child, groupId, content);
  }
  await page.getByText('Being checked').waitFor();
  await capture(page, 'group-chat-statuses');

  await page.context().setOffline(true);
  await page.getByText('You’re offline.').filter({ visible: true }).last().waitFor();
  await page.getByLabel('Say something kind').fill('My mammoth is purple');
  await pressButton(page, 'Send');
  await pressButton(page, 'Got it!');
  await capture(page, 'group-chat-offline');
  await pressButton(page, 'You: My mammoth is purple');
  await capture(page, 'group-message-delete');
});

test('chat restrictions', async ({ openApp }) => {
  const child = await createChild();
  await submitMessage(child, await createTestGroup(child), { text: 'Who has a red kite?' });
  await accounts.doc(child.id).update({ status: 'muted', mutedUntil: addDays(Date.now(), 1) });
  const page = await openApp(child);
  await selectTab(page, 'Groups');
  await pressButton(page, /^Kite Flyers/);
  await capture(page, 'group-chat-muted');
  await accounts.doc(child.id).update({ status: 'active', mutedUntil: null, 'toggles.chat': false });
  await page.getByText('Chat is turned off by your grown-up').waitFor();
  await capture(page, 'group-chat-off');
  await accounts.doc(child.id).update({ parentId: null, consent: null });
  await page.getByText('Link a grown-up first').waitFor();
  await capture(page, 'group-chat-no-parent');
});
