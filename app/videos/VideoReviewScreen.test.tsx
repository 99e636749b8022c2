import { screen, userEvent } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';

import { watchVideo } from '@/services/staffContent';
import { buildVideo } from '@/tests/support/catalogueSamples';
import { createLiveResult, renderScreen } from '@/tests/support/renderScreen';

import { VideoReviewScreen } from './VideoReviewScreen';

jest.mock('@/services/staffContent');

/** Returns the Approve button of an unapproved video. */
async function renderReview(setVideoApproval = jest.fn()) {
  useVideoPlayer.mockReturnValue({ status: 'readyToPlay', addListener: () => ({ remove: jest.fn() }) });
  watchVideo.mockReturnValue(createLiveResult(buildVideo({ approved: false })));
  await renderScreen(VideoReviewScreen, {
    params: { videoId: 'whale' },
    commands: { getVideoPreviewToken: () => 'token', setVideoApproval },
  });
  return screen.findByRole('button', { name: 'Approve' });
}

test('an unapproved video loads with the preview token', async () => {
  await renderReview();

  expect(useVideoPlayer.mock.lastCall[0]).toMatch(/\.mp4\?previewToken=token$/);
});

test('an unapproved video can be approved', async () => {
  const setVideoApproval = jest.fn();

  await userEvent.press(await renderReview(setVideoApproval));

  expect(setVideoApproval).toHaveBeenCalledWith({ videoId: 'whale', approved: true });
});
