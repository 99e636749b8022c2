import { decidePost } from '@/dev/demo/actions';
import { submitReport } from '@/dev/demo/commentActions';
import { submitMessage } from '@/dev/demo/groupActions';
import { accounts } from '@/functions/src/accounts/collections';
import { groups } from '@/functions/src/groups/collections';
import { messages } from '@/functions/src/messages/collections';
import { posts } from '@/functions/src/posts/collections';

import { readPhoto } from '../fixtures/photos';
import { expect, getVisibleText, pressButton, selectTab, test } from '../support/browser';
import { callCommand } from '../support/callServer';
import {
  createChild,
  createModerator,
  createPendingDrawing,
  createPublishedDrawing,
} from '../support/fixtures';
import { createTestGroup } from '../support/groupFixtures';
import { openConsoleOnCase, openUserRecord } from '../support/moderationSteps';

const pollState = (collection, id) => expect.poll(async () => (await collection.get(id)).state);

async function upholdReport(page) {
  for (const name of ['Remove', 'Unkind', 'Remove for good']) await pressButton(page, name);
}

/** Returns the id of the report's case without its `report_` prefix. */
async function reportContent(targetType, targetId) {
  await submitReport((await createChild()).id, { targetType, targetId, reason: 'unkind' });
  return `${targetType}_${targetId}`;
}

async function applyUserAction(openApp, child, actionName) {
  const page = await openApp(await createModerator());
  await openUserRecord(page, child.username);
  await pressButton(page, actionName);
  await page.getByRole('textbox', { name: /^Reason/ }).fill('Unkind comments');
  await pressButton(page, `${actionName} now`);
}

test('e2e moderator: an urgent message is shown in its conversation and rejected', async ({ openApp }) => {
  const author = await createChild();
  const groupId = await createTestGroup(author);
  await submitMessage(author, groupId, { text: 'My kite is green' });
  const targetId = await submitMessage(author, groupId, { text: 'where do you live' });
  const page = await openConsoleOnCase(openApp, { targetType: 'message', targetId });
  await expect(page.getByRole('article')).toContainText('My kite is green');

  await pressButton(page, 'Reject');
  await pressButton(page, 'Unsafe');

  await pollState(messages, targetId).toBe('rejected');
});

test('e2e moderator: an approved picture comes back with Undo', async ({ openApp }) => {
  const author = await createChild();
  const targetId = await createPendingDrawing(author);
  const page = await openConsoleOnCase(openApp, { targetType: 'post', targetId });
  await pressButton(page, 'Approve');
  await pollState(posts, targetId).toBe('published');

  await pressButton(page, 'Undo');

  await expect(page.getByRole('article')).toContainText(author.username);
  await pollState(posts, targetId).toBe('pending');
});

test('e2e moderator: a reported picture cannot be kept while it is blurred', async ({ openApp }) => {
  const author = await createChild();
  const targetId = await reportContent('post', await createPublishedDrawing(author));
  const page = await openConsoleOnCase(openApp, { targetType: 'report', targetId });
  await expect(page.getByRole('article').locator('img[src^="blob:"]')).toHaveCSS('filter', /blur/);
  await expect(page.getByRole('button', { name: 'Keep' })).toBeDisabled();

  await pressButton(page, 'Show picture');

  await pressButton(page, 'Keep');
  await expect(getVisibleText(page, `Kept · ${author.username}`)).toBeVisible();
});

test('e2e moderator: a reported message is removed', async ({ openApp }) => {
  const author = await createChild();
  const messageId = await submitMessage(author, await createTestGroup(author), { text: 'My kite is better' });
  const targetId = await reportContent('message', messageId);
  const page = await openConsoleOnCase(openApp, { targetType: 'report', targetId });

  await upholdReport(page);

  await pollState(messages, messageId).toBe('rejected');
});

test('e2e moderator: a reported Group is removed', async ({ openApp }) => {
  const author = await createChild();
  const groupId = await createTestGroup(author);
  const targetId = await reportContent('group', groupId);
  const page = await openConsoleOnCase(openApp, { targetType: 'report', targetId });

  await upholdReport(page);

  await pollState(groups, groupId).toBe('removed');
});

test('e2e moderator: a child’s appeal is approved by another moderator', async ({ openApp }) => {
  const author = await createChild();
  const targetId = await createPendingDrawing(author);
  await decidePost(await createModerator(), targetId, { outcome: 'rejected', reason: 'spam' });
  const authorPage = await openApp(author);
  await pressButton(authorPage, 'Notifications, 1 new');
  await pressButton(authorPage, /We couldn’t share your post/);
  await pressButton(authorPage, 'Ask for a second look');
  await expect(getVisibleText(authorPage, 'We’re taking a second look')).toBeVisible();
  const page = await openConsoleOnCase(openApp, { targetType: 'post', targetId });

  await pressButton(page, 'Approve');

  await pollState(posts, targetId).toBe('published');
});

test('e2e moderator: an approved consent form lets the child share selfies', async ({ openApp }) => {
  const child = await createChild();
  const photoBase64 = readPhoto('no-face-coffee').toString('base64');
  await callCommand(child.parentId, 'submitSelfieForm', { childId: child.id, photoBase64 });
  const page = await openConsoleOnCase(openApp, { targetType: 'consentForm', targetId: child.id });

  await pressButton(page, 'Approve');
  await pressButton(page, 'Approve form');

  await expect.poll(async () => (await accounts.get(child.id)).hasSelfieConsent).toBe(true);
});

test('e2e moderator: a mute reaches a child who is signed in on a second device', async ({ openApp }) => {
  const child = await createChild();
  const childPage = await openApp(child);
  await selectTab(childPage, 'Home');
  await pressButton(childPage, 'Create');

  await applyUserAction(openApp, child, 'Mute');

  await expect(getVisibleText(childPage, /You’re on a sharing break until/)).toBeVisible();
});

test('e2e moderator: a ban signs out a child who is signed in on a second device', async ({ openApp }) => {
  const child = await createChild();
  const childPage = await openApp(child);
  await selectTab(childPage, 'Home');

  await applyUserAction(openApp, child, 'Ban');

  await expect(getVisibleText(childPage, 'This account is closed')).toBeVisible();
});
