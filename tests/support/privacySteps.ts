import type { Page } from '@playwright/test';

import { pressButton } from './browser';
import { extractCode, waitForEmail } from './mailbox';

/** In an open export or deletion sheet, requests the confirmation code and types it. */
export async function enterConfirmationCode(page: Page, parentEmail: string) {
  await pressButton(page, 'E-mail me a code');
  // The field appears once the e-mail is sent, so the newest one holds this request's code.
  const codeField = page.getByLabel('Code from the e-mail');
  await codeField.waitFor();
  const code = extractCode(await waitForEmail(parentEmail, /confirmation code/));
  await codeField.fill(code);
}
