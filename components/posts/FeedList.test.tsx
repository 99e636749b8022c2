import { screen, userEvent } from '@testing-library/react-native';

import { fetchFeedPage } from '@/services/feeds';
import { setLike } from '@/services/posts';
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
