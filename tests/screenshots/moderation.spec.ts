import { pressButton, selectTab, test } from '../support/browser';
import { openUserRecord } from '../support/moderationSteps';

import { capture, SMALL_PHONE, TABLET } from './capture';

async function captureQueue(page, queueLabel, name) {
  await page.getByRole('checkbox', { name: new RegExp(`^${queueLabel}`) }).click();
  await page.getByRole('article').or(page.getByText('All caught up')).waitFor();
  await capture(page, name);
}

test('review', async ({ openApp }) => {
  const page = await openApp('moderator');
  for (const queueLabel of ['Urgent', 'Text', 'Groups', 'Reports', 'Appeals', 'Creators', 'Forms']) {
    await captureQueue(page, queueLabel, `review-${queueLabel.toLowerCase()}`);
  }
  await captureQueue(page, 'Pictures', 'review');
  await pressButton(page, 'Reject');
  await capture(page, 'review-reject');
});

test('a creator’s quiz played from its case', async ({ openApp }) => {
  const page = await openApp('moderator');
  await page.getByRole('checkbox', { name: /^Creators/ }).click();
  await pressButton(page, 'Play it as a child would');
  await capture(page, 'review-quiz');
});

test('review on a small phone', async ({ openApp }) => {
  await captureQueue(await openApp('moderator', SMALL_PHONE), 'Pictures', 'review-small');
});

test('review on a tablet', async ({ openApp }) => {
  await captureQueue(await openApp('moderator', TABLET), 'Pictures', 'review-tablet');
});

test('staff', async ({ openApp }) => {
  const page = await openApp('moderator');
  await selectTab(page, 'Users');
  await capture(page, 'users');
  await pressButton(page, 'Invite');
  await capture(page, 'users-invite');
  await pressButton(page, 'Back');
  await pressButton(page, 'Audit log');
  await capture(page, 'audit-log');
});

test('user record', async ({ openApp }) => {
  const page = await openApp('moderator');
  await openUserRecord(page, 'DreamyFox27');
  await page.getByRole('checkbox', { name: 'History' }).waitFor();
  await capture(page, 'user-record');
  await page.getByRole('checkbox', { name: 'Posts' }).click();
  await capture(page, 'user-record-posts');
  await pressButton(page, 'Mute');
  await capture(page, 'user-record-mute');
});
