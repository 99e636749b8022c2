import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import { CommandError } from '@/domain/errors';
import { watchChallenge } from '@/services/challenges';
import { readCachedFeed, writeCachedFeed } from '@/services/feedCache';
import { fetchFeedPage } from '@/services/feeds';
import { watchFollows } from '@/services/follows';
import { watchNotifications } from '@/services/notifications';
import { setLike } from '@/services/posts';
import { createReport } from '@/services/reports';
import { connectivityChanged } from '@/store/sessionSlice';
import { createLiveResult, renderScreen } from '@/tests/support/renderScreen';
import { buildAccount, buildPost } from '@/tests/support/samples';

import { HomeScreen } from './HomeScreen';
import { TagFeedScreen } from './TagFeedScreen';

jest.mock('@/components/catalogue/CreatorShelf');
jest.mock('@/services/challenges');
jest.mock('@/services/feeds');
jest.mock('@/services/follows');
jest.mock('@/services/notifications');
jest.mock('@/services/posts');
jest.mock('@/services/reports');

const CURSOR = { seconds: 1, nanoseconds: 0, id: 'post' };

function mockFeed(...items) {
  fetchFeedPage.mockResolvedValue({ items, nextCursor: null });
}

function getRequestedFeed() {
  return fetchFeedPage.mock.lastCall[2];
}

async function press(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

beforeEach(() => {
  watchChallenge.mockReturnValue(createLiveResult(null));
  watchFollows.mockReturnValue(createLiveResult([{ creatorId: 'luna' }]));
  watchNotifications.mockReturnValue(createLiveResult({ items: [], documentCount: 0 }));
  fetchFeedPage.mockReset();
  mockFeed(buildPost({ likeCount: 3 }));
});

describe('feeds', () => {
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

    await press('button', 'Try again');

    expect(await screen.findByText('JollyPanda88')).toBeOnTheScreen();
  });

  test('reaching the end loads the next page', async () => {
    fetchFeedPage.mockResolvedValueOnce({ items: [buildPost()], nextCursor: CURSOR });
    mockFeed(buildPost({ id: 'older', caption: 'An older whale', tags: [] }));
    await renderScreen(HomeScreen);

    fireEvent(await screen.findByText('JollyPanda88'), 'endReached');

    expect(await screen.findByText('An older whale')).toBeOnTheScreen();
    expect(fetchFeedPage.mock.lastCall[3]).toEqual(CURSOR);
  });

  test('a topic chip filters For You by its tag', async () => {
    await renderScreen(HomeScreen);

    await press('checkbox', 'Space');

    expect(getRequestedFeed()).toEqual({ kind: 'community', tag: 'space' });
  });

  test('Friends holds the child’s own and their friends’ posts', async () => {
    await renderScreen(HomeScreen, { account: buildAccount({ friendIds: ['panda'] }) });

    await press('tab', 'Friends');

    expect(getRequestedFeed()).toEqual({ kind: 'friends', authorIds: ['koala', 'panda'] });
  });

  test.each([
    ['no posts', []],
    ['their own posts', [buildPost({ authorId: 'koala' })]],
  ])('a child with no friends and %s is told how to add one', async (_description, posts) => {
    mockFeed(...posts);
    await renderScreen(HomeScreen);

    await press('tab', 'Friends');

    expect(await screen.findByText('No friends yet — add one from a profile')).toBeOnTheScreen();
  });

  test('Following narrows Creators to the followed ones', async () => {
    await renderScreen(HomeScreen);

    await press('tab', 'Creators');
    await press('checkbox', 'Following');

    expect(getRequestedFeed()).toEqual({ kind: 'following', authorIds: ['luna'] });
  });

  test('a tag feed lists the posts of its tag', async () => {
    await renderScreen(TagFeedScreen, { params: { tag: 'ocean' } });

    expect(await screen.findByText('JollyPanda88')).toBeOnTheScreen();
    expect(getRequestedFeed()).toEqual({ kind: 'community', tag: 'ocean' });
  });
});

describe('offline copy', () => {
  const cachedPost = buildPost({ caption: 'A saved whale', tags: [] });

  test('the cached feed shows before the server answers', async () => {
    await writeCachedFeed('koala', 'community', [cachedPost]);
    fetchFeedPage.mockReturnValue(new Promise(() => {}));

    await renderScreen(HomeScreen);

    expect(await screen.findByText('A saved whale')).toBeOnTheScreen();
    expect(screen.queryByText(/Offline copy/)).not.toBeOnTheScreen();
  });

  test('the cached feed is marked as offline when the server cannot be reached', async () => {
    await writeCachedFeed('koala', 'community', [cachedPost]);
    fetchFeedPage.mockRejectedValue(new CommandError('unreachable'));

    await renderScreen(HomeScreen);

    expect(await screen.findByText('Offline copy · Just now')).toBeOnTheScreen();
  });

  test('a corrupt cached feed is ignored', async () => {
    await AsyncStorage.setItem('doodlecove/koala/feeds/community/v1', '{"savedAt":1,"po');

    await renderScreen(HomeScreen);

    expect(await screen.findByText(/Meet Bubbles!/)).toBeOnTheScreen();
  });

  test('the server’s page replaces the cached one', async () => {
    await writeCachedFeed('koala', 'community', [cachedPost]);

    await renderScreen(HomeScreen);

    await screen.findByText(/Meet Bubbles!/);
    expect(screen.queryByText(/Offline copy/)).not.toBeOnTheScreen();
    expect((await readCachedFeed('koala', 'community')).posts).toMatchObject([{ caption: 'Meet Bubbles!' }]);
  });

  test('another child’s cached feed never shows', async () => {
    await writeCachedFeed('sibling', 'community', [cachedPost]);
    fetchFeedPage.mockRejectedValue(new CommandError('unreachable'));

    await renderScreen(HomeScreen);

    await screen.findByText('Can’t connect');
    expect(screen.queryByText('A saved whale')).not.toBeOnTheScreen();
  });

  test('a cached feed expires after 7 days', async () => {
    await writeCachedFeed('koala', 'community', [cachedPost]);

    jest.setSystemTime(addDays(Date.now(), 7).getTime() + 3_600_000);

    expect(await readCachedFeed('koala', 'community')).toBeNull();
  });
});

describe('cards', () => {
  test('a like counts before the server answers', async () => {
    setLike.mockReturnValue(new Promise(() => {}));
    await renderScreen(HomeScreen);

    await press('checkbox', 'Like, 3 so far');

    expect(await screen.findByRole('checkbox', { name: 'Like, 4 so far' })).toBeChecked();
  });

  test('a refused like is taken back', async () => {
    setLike.mockRejectedValue(new CommandError('writeRefused'));
    await renderScreen(HomeScreen);

    await press('checkbox', 'Like, 3 so far');

    await screen.findByText('That didn’t go through');
    expect(screen.getByRole('checkbox', { name: 'Like, 3 so far' })).not.toBeChecked();
  });

  test('a like and its undo that both fail leave the post unliked', async () => {
    const rejections = [];
    setLike.mockImplementation(() => new Promise((_resolve, reject) => rejections.push(reject)));
    await renderScreen(HomeScreen);
    await press('checkbox', 'Like, 3 so far');
    await press('checkbox', 'Like, 4 so far');

    await act(async () => rejections.forEach((reject) => reject(new CommandError('unreachable'))));

    expect(screen.getByRole('checkbox', { name: 'Like, 3 so far' })).not.toBeChecked();
  });

  test('a like is refused at once while offline', async () => {
    setLike.mockReset();
    const { store } = await renderScreen(HomeScreen);
    act(() => void store.dispatch(connectivityChanged(false)));

    await press('checkbox', 'Like, 3 so far');

    expect(await screen.findByText('Can’t connect')).toBeOnTheScreen();
    expect(setLike).not.toHaveBeenCalled();
  });

  test('a mention of a blocked user is not a link', async () => {
    const mentionedUsers = [{ id: 'frog', username: 'ZippyFrog64' }];
    mockFeed(buildPost({ caption: 'For @ZippyFrog64', tags: [], mentionedUsers }));

    await renderScreen(HomeScreen, { account: buildAccount({ hiddenUserIds: ['frog'] }) });

    await screen.findByText('For @ZippyFrog64');
    expect(screen.queryByRole('link')).not.toBeOnTheScreen();
  });

  test.each([
    ['button', 'JollyPanda88’s profile', 'Profile', { userId: 'panda' }],
    ['button', 'Picture by JollyPanda88: Meet Bubbles!', 'PostDetail', { postId: 'post' }],
    ['button', 'Comments, 0 so far', 'PostDetail', { postId: 'post' }],
    ['link', '#ocean', 'TagFeed', { tag: 'ocean' }],
  ])('the %s "%s" opens %s', async (role, name, expectedRoute, expectedParams) => {
    const { onNavigate } = await renderScreen(HomeScreen);

    await press(role, name);

    expect(onNavigate).toHaveBeenCalledWith(expectedRoute, expectedParams);
  });

  test.each(['art', 'text'])('only a resolved mention is a link in a post of kind %s', async (kind) => {
    const mentionedUsers = [{ id: 'frog', username: 'ZippyFrog64' }];
    mockFeed(buildPost({ kind, caption: '@ZippyFrog64 and @CosmicOtter17', tags: [], mentionedUsers }));

    await renderScreen(HomeScreen);

    expect(await screen.findByRole('link')).toHaveTextContent('@ZippyFrog64');
  });

  test('a report is sent with its reason and thanked', async () => {
    createReport.mockResolvedValue(null);
    await renderScreen(HomeScreen);

    await press('button', 'More about this post');
    await press('button', 'Report');
    await press('radio', 'It’s mean or unkind');
    await press('button', 'Send report');

    expect(await screen.findByText('Thank you for telling us')).toBeOnTheScreen();
    expect(createReport).toHaveBeenCalledWith({}, 'koala', {
      targetType: 'post',
      targetId: 'post',
      reason: 'unkind',
    });
  });
});
