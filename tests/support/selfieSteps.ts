import type { Page } from '@playwright/test';

import { pressButton } from './browser';

/** From any tab. */
export async function openSelfie(page: Page) {
  await pressButton(page, 'Create');
  await pressButton(page, 'Selfie');
}

/** From the Selfie screen: picks the preview's sample photo with that label. */
export async function takeSamplePhoto(page: Page, label: string) {
  await pressButton(page, 'Open the camera');
  await pressButton(page, label);
}

export async function denyPermission(page: Page, name: 'Camera permission' | 'Photo library permission') {
  await pressButton(page, 'Dev menu');
  await page.getByRole('switch', { name }).click();
  await pressButton(page, 'Close');
}
