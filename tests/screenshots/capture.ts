import type { Page } from '@playwright/test';

export const SMALL_PHONE = { viewport: { width: 320, height: 568 } };
export const TABLET = { viewport: { width: 820, height: 1180 } };

const SETTLE_MS = 600;

/** Saves `screenshots/<name>.png` once the screen's data and pictures have loaded. */
export async function capture(page: Page, name: string, { isLoading = false, showsWelcome = false } = {}) {
  await page.addStyleTag({ content: '[data-testid="dev-bar"] { display: none }' });
  await page.locator('button, h1').filter({ visible: true }).first().waitFor();
  // Welcome shows until the sign-in from the URL has finished.
  if (!showsWelcome) await page.getByRole('button', { name: 'Let’s go!' }).waitFor({ state: 'hidden' });
  if (!isLoading) {
    await page
      .getByRole('progressbar', { name: /^(Loading|Opening Doodlecove)$/ })
      .first()
      .waitFor({ state: 'hidden' });
  }
  await page.waitForTimeout(SETTLE_MS);
  // A frame holds an image once the authorized request has answered, or a text when it has failed.
  await page
    .locator('[data-testid="media-frame"]:not(:has(img[src^="blob:"]))')
    .filter({ visible: true, hasNotText: /\w/ })
    .first()
    .waitFor({ state: 'detached' });
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: `screenshots/${name}.png` });
}
