import { getVisibleText, pressButton, selectTab, test } from '../support/browser';
import { openUserRecord, selectQueue, stubStaffCommand } from '../support/moderationSteps';

import { capture, captureLayouts } from './capture';

const STAFF_COMMAND_URL = '**/handleStaffCommand';

async function openQueue(page, queue) {
  await selectQueue(page, queue);
  await page.getByRole('article').waitFor();
}

test('review queues', async ({ openApp }) => {
  const page = await openApp('moderator');
  for (const queue of ['urgent', 'text', 'groups', 'appeals']) {
    await openQueue(page, queue);
    await capture(page, `review-${queue}`);
  }

  await openQueue(page, 'reports');
  await capture(page, 'review-reports');
  await pressButton(page, 'Remove');
  await pressButton(page, 'Scary or rude');
  await capture(page, 'review-remove-confirmation');
  await pressButton(page, 'Close');

  await openQueue(page, 'consentForms');
  await capture(page, 'review-forms');
  await pressButton(page, 'Approve');
  await capture(page, 'review-form-confirmation');
  await pressButton(page, 'Close');

  await openQueue(page, 'creatorContent');
  await capture(page, 'review-creators');
  await pressButton(page, 'Play it as a child would');
  await capture(page, 'review-quiz');
});

test('review decisions', async ({ openApp }) => {
  const page = await openApp('moderator');
  await openQueue(page, 'pictures');
  await captureLayouts(page, 'review');
  await pressButton(page, 'Reject');
  await capture(page, 'review-reject');
  await pressButton(page, 'Close');

  // The demo's cases stay undecided for the other screenshots.
  await stubStaffCommand(page, 'decideCase', () => null);
  await pressButton(page, 'Approve');
  await page.getByRole('button', { name: 'Undo' }).waitFor();
  await capture(page, 'review-undo');

  await stubStaffCommand(page, 'claimCases', () => []);
  await pressButton(page, 'Skip');
  await getVisibleText(page, 'Only skipped cases are left').waitFor();
  await capture(page, 'review-skipped');
  await selectQueue(page, 'text');
  await getVisibleText(page, 'All caught up').waitFor();
  await capture(page, 'review-empty');
});

test('review faults', async ({ openApp }) => {
  const page = await openApp('moderator');
  await page.getByRole('article').waitFor();
  await page.route(STAFF_COMMAND_URL, (route) => route.abort());
  await page.reload();
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await capture(page, 'review-error');
  await page.unroute(STAFF_COMMAND_URL);
  await pressButton(page, 'Try again');

  // The browser cannot fetch Ollo's error pose offline; the previous state has loaded it.
  await openQueue(page, 'urgent');
  await page.context().setOffline(true);
  await pressButton(page, 'Reject');
  await pressButton(page, 'Unsafe');
  await getVisibleText(page, /wasn’t saved/).waitFor();
  await capture(page, 'review-offline');
  await page.context().setOffline(false);

  await page.route(STAFF_COMMAND_URL, () => {});
  await page.reload();
  await page.getByRole('heading', { name: 'Review' }).waitFor();
  await capture(page, 'review-loading', { isLoading: true });
});

test('users', async ({ openApp }) => {
  const page = await openApp('moderator');
  await selectTab(page, 'Users');
  await captureLayouts(page, 'users');
  await pressButton(page, 'Invite');
  await pressButton(page, 'Send invitation');
  await capture(page, 'users-invite');
  await pressButton(page, 'Back');
  await page.getByRole('textbox', { name: 'Username' }).fill('DreamyFox');
  await pressButton(page, 'Find');
  await capture(page, 'users-no-match');
  await pressButton(page, 'Audit log');
  await captureLayouts(page, 'audit-log');
});

test('user record', async ({ openApp }) => {
  const page = await openApp('moderator');
  await openUserRecord(page, 'DreamyFox27');
  await page.getByRole('checkbox', { name: 'History' }).waitFor();
  await captureLayouts(page, 'user-record');
  await page.getByRole('checkbox', { name: 'Posts' }).click();
  await capture(page, 'user-record-posts');
  await pressButton(page, 'Mute');
  await capture(page, 'user-record-mute');
  await pressButton(page, 'Close');
  await pressButton(page, 'Ban');
  await pressButton(page, 'Ban now');
  await capture(page, 'user-record-ban');
});

test('a record beside the user list', async ({ openApp }) => {
  const page = await openApp('moderator', { viewport: { width: 820, height: 1180 } });
  await openUserRecord(page, 'DreamyFox27');
  await page.getByRole('textbox', { name: 'Username' }).clear();
  await page.getByRole('checkbox', { name: 'Posts' }).click();
  await capture(page, 'users-record-tablet');
});
