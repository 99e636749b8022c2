import type { Page } from '@playwright/test';

import { makeFriends } from '@/dev/demo/actions';
import { submitMessage } from '@/dev/demo/groupActions';
import { moderationCases } from '@/functions/src/moderation/cases';

import { expect, getVisibleText, pressButton, selectTab, test } from '../support/browser';
import { callCommand } from '../support/callServer';
import { createChild } from '../support/fixtures';
import {
  createChildren,
  createOwnedGroups,
  createTestGroup,
  generateSearchWord,
  storePublishedMessages,
} from '../support/groupFixtures';

const CHAT_OFF_NOTICE = 'Chat is turned off by your grown-up';

async function createSharedGroup() {
  const [owner, member] = await createChildren(2);
  return { owner, member, groupId: await createTestGroup(owner, [member]) };
}

async function openGroupsTab(openApp, child): Promise<Page> {
  const page = await openApp(child);
  await selectTab(page, 'Groups');
  return page;
}

async function openChat(openApp, child) {
  const page = await openGroupsTab(openApp, child);
  await pressButton(page, /^Kite Flyers/);
  return page;
}

function getComposer(page: Page) {
  return page.getByLabel('Say something kind');
}

function getMessage(page: Page, author, text: string) {
  return page.getByRole('button', { name: `${author.username}: ${text}`, exact: true });
}

test('e2e group: a Group that one child creates is found by another', async ({ openApp }) => {
  const word = generateSearchWord();
  const [ownerPage, otherPage] = await Promise.all(
    (await createChildren(2)).map((child) => openGroupsTab(openApp, child)),
  );

  await pressButton(ownerPage, 'Create a Group');
  await ownerPage.getByLabel('Name', { exact: true }).fill(`${word} Café`);
  await ownerPage.getByLabel('Topic', { exact: true }).fill('Baking');
  await ownerPage.getByLabel('What’s it about?').fill('We bake and draw cakes.');
  await pressButton(ownerPage, 'Create Group');
  await expect(getComposer(ownerPage)).toBeVisible();
  await selectTab(otherPage, 'Search');
  await otherPage.getByLabel('Search Groups').fill(` BAK cafe ${word.slice(0, -1)}`);

  await expect(otherPage.getByRole('button', { name: /^(Dragon Artists|Zo\w+ Café)$/ })).toHaveText([
    new RegExp(word),
  ]);
});

test('e2e group: joining a friend’s Group adds the child to the owner’s member list', async ({ openApp }) => {
  const [owner, friend] = await createChildren(2);
  await makeFriends(owner, friend);
  await createTestGroup(owner);
  const [ownerPage, friendPage] = await Promise.all([
    openChat(openApp, owner),
    openGroupsTab(openApp, friend),
  ]);
  await pressButton(ownerPage, 'About Kite Flyers');
  await selectTab(ownerPage, 'Members');

  await selectTab(friendPage, 'Friends’');
  await pressButton(friendPage, 'Kite Flyers');
  await pressButton(friendPage, 'Join Group');

  await expect(getComposer(friendPage)).toBeVisible();
  await expect(getVisibleText(ownerPage, friend.username)).toBeVisible();
});

test('e2e group: a message reaches the other child', async ({ openApp }) => {
  const { owner, member } = await createSharedGroup();
  const [ownerPage, memberPage] = await Promise.all([openChat(openApp, owner), openChat(openApp, member)]);

  await getComposer(ownerPage).fill('My kite is a dragon');
  await pressButton(ownerPage, 'Send');
  await pressButton(ownerPage, 'Got it!');

  await expect(getMessage(memberPage, owner, 'My kite is a dragon')).toBeVisible();
  await expect(getVisibleText(ownerPage, /^Sent$/)).toBeVisible();
});

test('e2e group: a message written offline is sent after a restart', async ({ openApp }) => {
  const child = await createChild();
  await createTestGroup(child);
  const page = await openChat(openApp, child);
  await expect(getVisibleText(page, 'Say hi!')).toBeVisible();
  await page.context().setOffline(true);
  await expect(getVisibleText(page, 'New messages will show up soon.')).toBeVisible();
  await getComposer(page).fill('My kite is a dragon');
  await pressButton(page, 'Send');
  await pressButton(page, 'Got it!');
  await expect(getVisibleText(page, 'Not sent')).toBeVisible();

  await page.context().setOffline(false);
  await page.reload();
  await selectTab(page, 'Groups');
  await pressButton(page, /^Kite Flyers/);
  await pressButton(page, 'Send again');

  await expect(getVisibleText(page, /^Sent$/)).toBeVisible();
});

test('e2e group: scrolling up loads older messages', async ({ openApp }) => {
  const { owner, member, groupId } = await createSharedGroup();
  const texts = ['The very first message', ...Array(32).fill('Hello')];
  await storePublishedMessages(owner, groupId, texts);
  const page = await openChat(openApp, member);

  await expect(async () => {
    await getMessage(page, owner, 'Hello').last().scrollIntoViewIfNeeded();
    await expect(getMessage(page, owner, 'The very first message')).toBeAttached({ timeout: 500 });
  }).toPass();
});

test('e2e group: a long-pressed message is reported to the moderators', async ({ openApp }) => {
  const { owner, member, groupId } = await createSharedGroup();
  const messageId = await submitMessage(owner, groupId, { text: 'My kite is better' });
  const page = await openChat(openApp, member);

  await getMessage(page, owner, 'My kite is better').click({ delay: 700 });
  await pressButton(page, 'Report message');
  await page.getByRole('radio', { name: 'It’s mean or unkind' }).click();
  await pressButton(page, 'Send report');

  await expect
    .poll(() => moderationCases.find(`report_message_${messageId}`))
    .toMatchObject({ queue: 'text', text: 'My kite is better' });
});

test('e2e group: when the owner leaves, the other child becomes the leader', async ({ openApp }) => {
  const { owner, member } = await createSharedGroup();
  const [ownerPage, memberPage] = await Promise.all([openChat(openApp, owner), openChat(openApp, member)]);
  await pressButton(memberPage, 'About Kite Flyers');
  await selectTab(memberPage, 'Members');

  await pressButton(ownerPage, 'Group options');
  await pressButton(ownerPage, 'Leave Group');
  await pressButton(ownerPage, 'Leave');

  await expect(getVisibleText(ownerPage, 'No groups yet — create one')).toBeVisible();
  await expect(memberPage.getByRole('button', { name: `${member.username}, leader` })).toBeVisible();
});

test('e2e group: an open chat closes when the parent turns chat off', async ({ openApp }) => {
  const { owner, member, groupId } = await createSharedGroup();
  await submitMessage(owner, groupId, { text: 'Hello' });
  const page = await openChat(openApp, member);
  await expect(getMessage(page, owner, 'Hello')).toBeVisible();

  await callCommand(member.parentId, 'setChildToggles', { childId: member.id, toggles: { chat: false } });

  await expect(getVisibleText(page, CHAT_OFF_NOTICE)).toBeVisible();
  await expect(getMessage(page, owner, 'Hello')).toBeHidden();
});

test('acceptance 8: the owner of 5 Groups is refused another and told the limit', async ({ openApp }) => {
  const child = await createChild();
  await createOwnedGroups(child, 5);
  const page = await openGroupsTab(openApp, child);

  await pressButton(page, 'New Group');

  await expect(getVisibleText(page, 'You can lead up to 5 Groups')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Create Group' })).toBeHidden();
});

test('acceptance 9: with chat off, opening a Group shows the notice and no chat', async ({ openApp }) => {
  const { owner, member, groupId } = await createSharedGroup();
  await submitMessage(owner, groupId, { text: 'Who has a red kite?' });
  await callCommand(member.parentId, 'setChildToggles', { childId: member.id, toggles: { chat: false } });

  const page = await openChat(openApp, member);

  await expect(getVisibleText(page, CHAT_OFF_NOTICE)).toBeVisible();
  await expect(page.getByText('Who has a red kite?')).toHaveCount(0);
  await expect(getComposer(page)).toHaveCount(0);
});
