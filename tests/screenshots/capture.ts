import { expect, type Page } from '@playwright/test';

import { findSeriousViolations } from '../support/accessibility';

import { setTextScale } from './textScale';

const SMALL_PHONE_SIZE = { width: 320, height: 568 };
const TABLET_SIZE = { width: 820, height: 1180 };
const LARGE_TEXT_SCALE = 1.3;
const SETTLE_MS = 500;

async function waitForScreen(page: Page, { isLoading = false, showsWelcome = false }) {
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
}

function saveScreenshot(page: Page, name: string) {
  return page.screenshot({ path: `screenshots/${name}.png` });
}

/** Saves `screenshots/<name>.png` once the screen has loaded. A serious axe violation fails the test. */
export async function capture(page: Page, name: string, options = {}) {
  await waitForScreen(page, options);
  await saveScreenshot(page, name);
  expect.soft(await findSeriousViolations(page), `axe violations in ${name}`).toEqual([]);
}

/** Also saves the screen on a tablet, on a small phone, and on a small phone with 130% text. */
export async function captureLayouts(page: Page, name: string, options = {}) {
  await capture(page, name, options);
  const originalViewport = page.viewportSize();

  await page.setViewportSize(TABLET_SIZE);
  await waitForScreen(page, options);
  await saveScreenshot(page, `${name}-tablet`);

  await page.setViewportSize(SMALL_PHONE_SIZE);
  await waitForScreen(page, options);
  await saveScreenshot(page, `${name}-small`);

  await setTextScale(page, LARGE_TEXT_SCALE);
  await page.waitForTimeout(SETTLE_MS);
  await saveScreenshot(page, `${name}-large-text`);

  await setTextScale(page, 1);
  await page.setViewportSize(originalViewport);
}
