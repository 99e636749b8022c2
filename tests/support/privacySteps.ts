import type { Page } from '@playwright/test';

import { pressButton } from './browser';
import { extractCode, waitForEmail } from './mailbox';

/** In an open export or deletion sheet, requests the confirmation code and types it. */
export async function enterConfirmationCode(page: Page, parentEmail: string) {
  await pressButton(page, 'E-mail me a code');
  const code = extractCode(await waitForEmail(parentEmail, /confirmation code/));
  await page.getByLabel('Code from the e-mail').fill(code);
}
