import { screen, userEvent } from '@testing-library/react-native';

import { CommandError } from '@/domain/errors';
import { fetchFeedPage } from '@/services/feeds';
import { watchNotifications } from '@/services/notifications';
import { setLike } from '@/services/posts';
import { createLiveResult, renderScreen } from '@/tests/support/renderScreen';
import { buildAccount, buildPost } from '@/tests/support/samples';

import { HomeScreen } from './HomeScreen';

jest.mock('@/services/feeds');
jest.mock('@/services/notifications');
jest.mock('@/services/posts');

beforeEach(() => {
  watchNotifications.mockReturnValue(createLiveResult([]));
  fetchFeedPage.mockResolvedValue({ items: [buildPost({ likeCount: 3 })], nextCursor: null });
});

test('the feed shows a post with its author', async () => {
  await renderScreen(HomeScreen);

  expect(await screen.findByText('JollyPanda88')).toBeOnTheScreen();
});

test('the feed hides a blocked author', async () => {
  await renderScreen(HomeScreen, { account: buildAccount({ hiddenUserIds: ['panda'] }) });

  expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  fetchFeedPage.mockRejectedValueOnce(new CommandError('unreachable'));
  await renderScreen(HomeScreen);

  await userEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('JollyPanda88')).toBeOnTheScreen();
});

test('a like counts before the server answers', async () => {
  setLike.mockReturnValue(new Promise(() => {}));
  await renderScreen(HomeScreen);

  await userEvent.press(await screen.findByRole('checkbox', { name: 'Like, 3 so far' }));

  expect(await screen.findByRole('checkbox', { name: 'Like, 4 so far' })).toBeChecked();
});

test('a refused like is taken back', async () => {
  setLike.mockRejectedValue(new CommandError('writeRefused'));
  await renderScreen(HomeScreen);

  await userEvent.press(await screen.findByRole('checkbox', { name: 'Like, 3 so far' }));

  await screen.findByText('That didn’t go through');
  expect(screen.getByRole('checkbox', { name: 'Like, 3 so far' })).not.toBeChecked();
});
