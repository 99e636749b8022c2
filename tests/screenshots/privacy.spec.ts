import { getVisibleText, pressButton, test } from '../support/browser';
import { createChild, getParentEmail } from '../support/fixtures';
import { extractLink, waitForEmail } from '../support/mailbox';
import { enterConfirmationCode } from '../support/privacySteps';

import { capture, SMALL_PHONE, TABLET } from './capture';

test('export', async ({ openApp }) => {
  const child = await createChild();
  const parentEmail = await getParentEmail(child);
  const page = await openApp({ id: child.parentId });
  await pressButton(page, 'Export data');
  await capture(page, 'privacy-export');
  await enterConfirmationCode(page, parentEmail);
  await pressButton(page, 'Send download link');
  await getVisibleText(page, 'Check your e-mail').waitFor();
  await capture(page, 'privacy-export-sent');
  await page.goto(extractLink(await waitForEmail(parentEmail, /data is ready/)));
  await capture(page, 'privacy-export-page');
});

test('deletion on a small phone', async ({ openApp }) => {
  const child = await createChild();
  const page = await openApp({ id: child.parentId }, SMALL_PHONE);
  await pressButton(page, 'Delete child account');
  await capture(page, 'privacy-delete-small');
  await enterConfirmationCode(page, await getParentEmail(child));
  await capture(page, 'privacy-delete-code-small');
  await pressButton(page, 'Delete forever');
  await getVisibleText(page, 'Account deleted').waitFor();
  await capture(page, 'privacy-deleted-small', { showsWelcome: true });
});

test('deletion on a tablet', async ({ openApp }) => {
  const page = await openApp('parent', TABLET);
  await pressButton(page, 'Delete child account');
  await capture(page, 'privacy-delete-tablet');
});
