import { screen, userEvent } from '@testing-library/react-native';

import { NIGHT_ANIMALS_QUIZ } from '@/dev/demo/creatorQuizzes';
import { watchOpenChallenges } from '@/services/challenges';
import { fetchFeedPage } from '@/services/feeds';
import { fetchGames } from '@/services/games';
import { fetchPublishedQuizzes, fetchQuizAttempts } from '@/services/quizzes';
import { fetchCreators } from '@/services/users';
import { fetchApprovedVideos } from '@/services/videos';
import { buildQuiz, buildVideo } from '@/tests/support/catalogueSamples';
import { createLiveResult, renderScreen } from '@/tests/support/renderScreen';
import { buildAccount, buildPost } from '@/tests/support/samples';

import { CatalogueScreen } from './CatalogueScreen';
import { CreatorListScreen } from './CreatorListScreen';
import { DiscoverScreen } from './DiscoverScreen';

jest.mock('@/components/people/FollowButton');
jest.mock('@/services/challenges');
jest.mock('@/services/feeds');
jest.mock('@/services/games');
jest.mock('@/services/quizzes');
jest.mock('@/services/users');
jest.mock('@/services/videos');

const HOOT = { id: 'hoot', username: 'Dr. Hoot', avatarId: 'owl', isCreator: true };

beforeEach(() => {
  const creatorQuiz = buildQuiz({
    id: 'night',
    authorId: 'hoot',
    author: HOOT,
    definition: NIGHT_ANIMALS_QUIZ,
  });
  fetchPublishedQuizzes.mockResolvedValue([buildQuiz(), creatorQuiz]);
  fetchQuizAttempts.mockResolvedValue([{ quizId: 'night' }]);
  fetchGames.mockResolvedValue([]);
  fetchApprovedVideos.mockResolvedValue([buildVideo()]);
  fetchCreators.mockResolvedValue([HOOT]);
  fetchFeedPage.mockImplementation(async (_firestore, _viewer, { tag }) => ({
    items: tag === 'drawing' ? [buildPost({ kind: 'text', caption: 'My first comic' })] : [],
    nextCursor: null,
  }));
  watchOpenChallenges.mockReturnValue(createLiveResult([]));
});

async function searchDiscover(text) {
  await renderScreen(DiscoverScreen);
  await userEvent.type(screen.getByLabelText('Search'), text, { submitEditing: true });
}

test.each(['What’s your doodle style?', 'How to draw a whale', 'My first comic'])(
  'a tag search finds “%s”',
  async (title) => {
    await searchDiscover(' #Drawing');

    expect(await screen.findByText(title)).toBeOnTheScreen();
  },
);

test('a search without results says so', async () => {
  await searchDiscover('xylophone');

  expect(await screen.findByText('Nothing for #xylophone yet')).toBeOnTheScreen();
});

test('a topic chip narrows the list', async () => {
  await renderScreen(CatalogueScreen, { params: { kind: 'quizzes' } });

  await userEvent.press(await screen.findByRole('checkbox', { name: 'Animals' }));

  expect(screen.queryByText('What’s your doodle style?')).toBeNull();
});

test('a quiz with an attempt is marked as done', async () => {
  await renderScreen(CatalogueScreen, { params: { kind: 'quizzes' } });

  expect(
    await screen.findByRole('button', { name: 'Who’s awake at night?, By Dr. Hoot, done' }),
  ).toBeOnTheScreen();
});

test('a blocked creator’s quiz is hidden', async () => {
  await renderScreen(CatalogueScreen, {
    params: { kind: 'quizzes' },
    account: buildAccount({ hiddenUserIds: ['hoot'] }),
  });

  await screen.findByText('What’s your doodle style?');
  expect(screen.queryByText('Who’s awake at night?')).toBeNull();
});

test('a creator in the list opens their profile', async () => {
  const { onNavigate } = await renderScreen(CreatorListScreen);

  await userEvent.press(await screen.findByRole('button', { name: 'Dr. Hoot' }));

  expect(onNavigate).toHaveBeenCalledWith('Profile', { userId: 'hoot' });
});
