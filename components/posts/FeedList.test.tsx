import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { CommandError } from '@/domain/errors';
import { fetchFeedPage } from '@/services/feeds';
import { setLike } from '@/services/posts';
import { api } from '@/store/api';
import { renderScreen } from '@/tests/support/renderScreen';
import { buildAccount, buildPost } from '@/tests/support/samples';

import { FeedList } from './FeedList';
import { LikeButton } from './LikeButton';

// Every card renders a LikeButton, so its calls count the cards that render.
jest.mock('./LikeButton', () => ({ LikeButton: jest.fn(jest.requireActual('./LikeButton').LikeButton) }));
jest.mock('@/services/feeds');
jest.mock('@/services/posts');

function CommunityFeed() {
  return <FeedList feed={{ kind: 'community', tag: null }} empty={{ pose: 'wave', title: 'Empty' }} />;
}

/** Loads a feed of `pageCount` pages, each with one post by the viewer. */
async function renderLoadedFeed(pageCount, options) {
  fetchFeedPage.mockImplementation(async (_firestore, _viewer, _feed, cursor) => {
    const index = cursor?.seconds ?? 0;
    return {
      items: [buildPost({ id: `post${index}`, authorId: 'koala', caption: `Whale ${index}`, tags: [] })],
      nextCursor: index + 1 < pageCount ? { seconds: index + 1, nanoseconds: 0, id: 'post' } : null,
    };
  });
  const result = await renderScreen(CommunityFeed, options);
  for (let index = 0; index < pageCount; index++) {
    fireEvent(await screen.findByText(`Whale ${index}`), 'endReached');
  }
  fetchFeedPage.mockClear();
  return result;
}

beforeEach(() => fetchFeedPage.mockReset());

test('a like re-renders one card', async () => {
  const items = [1, 2, 3].map((index) => buildPost({ id: `post${index}`, likeCount: index * 10 }));
  fetchFeedPage.mockResolvedValue({ items, nextCursor: null });
  setLike.mockResolvedValue(null);
  await renderScreen(CommunityFeed);
  await screen.findByRole('checkbox', { name: 'Like, 30 so far' });
  LikeButton.mockClear();

  await userEvent.press(screen.getByRole('checkbox', { name: 'Like, 20 so far' }));

  await screen.findByRole('checkbox', { name: 'Like, 21 so far' });
  expect(LikeButton.mock.calls.map(([{ post }]) => post.id)).toEqual(['post2']);
});

test('a page that holds only a blocked author’s posts is skipped', async () => {
  const nextCursor = { seconds: 1, nanoseconds: 0, id: 'post' };
  fetchFeedPage
    .mockResolvedValueOnce({ items: [buildPost({ authorId: 'blocked' })], nextCursor })
    .mockResolvedValueOnce({
      items: [buildPost({ id: 'older', caption: 'An older whale', tags: [] })],
      nextCursor: null,
    });

  await renderScreen(CommunityFeed, { account: buildAccount({ hiddenUserIds: ['blocked'] }) });

  expect(await screen.findByText('An older whale')).toBeOnTheScreen();
});

describe.each([
  ['an invalidation', api.util.invalidateTags(['Posts'])],
  ['a reconnection', api.internalActions.onOnline()],
])('%s', (_description, action) => {
  test.each([
    [3, 3],
    [4, 0],
  ])('of a feed with %i loaded pages reads %i pages', async (pageCount, expectedReadCount) => {
    const { store } = await renderLoadedFeed(pageCount);

    await act(async () => void store.dispatch(action));
    await act(() => jest.advanceTimersByTimeAsync(100));

    expect(fetchFeedPage).toHaveBeenCalledTimes(expectedReadCount);
  });
});

test('a deleted post leaves a feed that is not read again', async () => {
  await renderLoadedFeed(4, { commands: { deletePost: jest.fn() } });

  await userEvent.press(screen.getAllByRole('button', { name: 'More about this post' })[0]);
  await userEvent.press(screen.getByRole('button', { name: 'Delete post' }));
  await userEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(screen.queryByText('Whale 0')).not.toBeOnTheScreen();
});

test('a failed pull to refresh is announced', async () => {
  await renderLoadedFeed(1);
  fetchFeedPage.mockRejectedValue(new CommandError('unreachable'));

  fireEvent(screen.getByText('Whale 0'), 'refresh');

  // One is the toast, and one the note after the last post.
  await waitFor(() => expect(screen.getAllByText('Can’t connect')).toHaveLength(2));
});

test('a picture that failed to load is requested again', async () => {
  fetchFeedPage.mockResolvedValue({ items: [buildPost({ mediaUrl: 'serveMedia/post' })], nextCursor: null });
  const get = jest
    .fn()
    .mockRejectedValueOnce(new CommandError('unreachable'))
    .mockResolvedValue({ uri: 'whale' });
  await renderScreen(CommunityFeed, { services: { mediaStore: { get } } });
  await screen.findByText('This picture didn’t load');

  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.queryByText('This picture didn’t load')).not.toBeOnTheScreen();
});
