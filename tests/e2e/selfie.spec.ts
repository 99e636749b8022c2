import { expect, getVisibleText, pressButton, test } from '../support/browser';
import { createChild } from '../support/fixtures';
import { denyPermission, openSelfie, takeSamplePhoto } from '../support/selfieSteps';
import { expectPendingNotice, getCanvas, listPostsBy, submitDrawing } from '../support/studioSteps';

test('acceptance 11: with the camera denied, Selfie explains and offers only the canvas', async ({
  openApp,
}) => {
  const page = await openApp(await createChild());
  await denyPermission(page, 'Camera permission');

  await openSelfie(page);

  await expect(getVisibleText(page, 'Selfies need the camera.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open the camera' })).toBeHidden();
  await pressButton(page, 'Draw on the canvas');
  await expect(getCanvas(page)).toBeVisible();
});

test('e2e artwork: a disguised selfie is drawn on and becomes a pending post', async ({ openApp }) => {
  const child = await createChild({ hasSelfieConsent: true });
  const page = await openApp(child);
  await openSelfie(page);
  await takeSamplePhoto(page, 'One face');

  await page.getByRole('radio', { name: 'Silly Pup' }).click();
  await pressButton(page, 'Draw on it');
  await submitDrawing(page, 'Woof woof');

  await expectPendingNotice(page);
  expect(await listPostsBy(child)).toMatchObject([{ kind: 'selfie', state: 'pending' }]);
});

test('e2e artwork: a selfie with two faces can only be retaken', async ({ openApp }) => {
  const page = await openApp(await createChild());
  await openSelfie(page);

  await takeSamplePhoto(page, 'Two faces');

  await expect(getVisibleText(page, 'Just you in the picture, please')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Draw on it' })).toBeHidden();
});
