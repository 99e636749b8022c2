import { getVisibleText, pressButton, test } from '../support/browser';
import { denyPermission, openSelfie, takeSamplePhoto } from '../support/selfieSteps';

import { capture, captureLayouts } from './capture';

test('selfie', async ({ openApp }) => {
  const page = await openApp('child');
  await openSelfie(page);
  await captureLayouts(page, 'selfie-notice');
  await takeSamplePhoto(page, 'One face');
  await getVisibleText(page, 'Found you!').waitFor();
  await captureLayouts(page, 'selfie-filters');
  await pressButton(page, 'Retake');
  await pressButton(page, 'Rocket');
  await getVisibleText(page, /We can’t find your face/).waitFor();
  await captureLayouts(page, 'selfie-no-face');
  await pressButton(page, 'Keep it');
  await pressButton(page, 'Done');
  await capture(page, 'selfie-private');
});

test('selfie refusals', async ({ openApp }) => {
  const page = await openApp('friend');
  await openSelfie(page);
  let abortPageRequest;
  await page.route('**/selfie.html', (route) => void (abortPageRequest = () => route.abort()), { times: 1 });
  await takeSamplePhoto(page, 'Two faces');
  await capture(page, 'selfie-loading', { isLoading: true });
  await abortPageRequest();
  await capture(page, 'selfie-offline');
  await pressButton(page, 'Try again');
  await getVisibleText(page, 'Just you in the picture, please').waitFor();
  await capture(page, 'selfie-several-faces');
});

test('selfie without the camera', async ({ openApp }) => {
  const page = await openApp('child');
  await denyPermission(page, 'Camera permission');
  await openSelfie(page);
  await capture(page, 'selfie-camera-denied');
});
