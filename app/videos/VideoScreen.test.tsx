import { EventEmitter } from 'node:events';

import { act, screen, userEvent } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';
import { AppState } from 'react-native';

import { CommandError } from '@/domain/errors';
import { fetchApprovedVideos, fetchVideo } from '@/services/videos';
import { buildVideo } from '@/tests/support/catalogueSamples';
import { renderScreen } from '@/tests/support/renderScreen';

import { VideoScreen } from './VideoScreen';

jest.mock('@/services/videos');

let events;
let player;

beforeEach(() => {
  events = new EventEmitter();
  player = {
    status: 'readyToPlay',
    playing: false,
    play: jest.fn(),
    pause: jest.fn(),
    addListener: (name, listener) => {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
  };
  useVideoPlayer.mockImplementation((_url, setUp) => {
    setUp(player);
    return player;
  });
  fetchVideo.mockResolvedValue(buildVideo());
  fetchApprovedVideos.mockResolvedValue([
    buildVideo(),
    buildVideo({ id: 'cat', title: 'How to draw a cat' }),
  ]);
});

async function renderVideo() {
  await renderScreen(VideoScreen, { params: { videoId: 'whale' } });
  return screen.findByRole('button', { name: 'Play' });
}

test('a loaded video does not start by itself', async () => {
  await renderVideo();

  expect(player.play).not.toHaveBeenCalled();
});

test('the shelf offers only the other videos', async () => {
  await renderVideo();

  expect(await screen.findByRole('button', { name: /^How to draw/ })).toHaveAccessibleName(/a cat/);
});

test('playback cannot move to another device', async () => {
  await renderVideo();

  expect(player.allowsExternalPlayback).toBe(false);
});

test('a video that ended offers a replay', async () => {
  await userEvent.press(await renderVideo());

  act(() => events.emit('playToEnd'));

  expect(screen.getByRole('button', { name: 'Replay' })).toBeOnTheScreen();
});

test('a video pauses in the background', async () => {
  await userEvent.press(await renderVideo());

  act(() => AppState.addEventListener.mock.lastCall[1]('background'));

  expect(player.pause).toHaveBeenCalled();
});

test('a playback error offers a retry', async () => {
  await renderVideo();

  act(() => events.emit('statusChange', { status: 'error' }));

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('an unapproved video has no player', async () => {
  fetchVideo.mockRejectedValue(new CommandError('notFound'));

  await renderScreen(VideoScreen, { params: { videoId: 'whale' } });

  expect(await screen.findByText('It’s not here anymore')).toBeOnTheScreen();
});
