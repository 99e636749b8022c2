import { act, screen, userEvent } from '@testing-library/react-native';

import { fetchPastWinners, fetchWinningPost, watchChallenge, watchOwnEntries } from '@/services/challenges';
import { fetchFeedPage } from '@/services/feeds';
import { buildChallenge } from '@/tests/support/playSamples';
import { createLiveResult, renderScreen } from '@/tests/support/renderScreen';
import { buildAccount, buildPost } from '@/tests/support/samples';

import { ChallengeScreen } from './ChallengeScreen';

jest.mock('@/services/challenges');
jest.mock('@/services/feeds');

const ENTER_BUTTON = { name: 'Enter the challenge' };

async function renderChallenge({ challenge = {}, ownEntries = [], winner = null, account } = {}) {
  watchChallenge.mockReturnValue(createLiveResult(buildChallenge(challenge)));
  watchOwnEntries.mockReturnValue(createLiveResult(ownEntries));
  fetchFeedPage.mockResolvedValue({ items: [], nextCursor: null });
  fetchPastWinners.mockResolvedValue([]);
  fetchWinningPost.mockResolvedValue(winner);
  const result = await renderScreen(ChallengeScreen, { account: buildAccount(account) });
  await screen.findByText(/^No entries/);
  return result;
}

test('the countdown runs', async () => {
  await renderChallenge({ challenge: { closesAt: Date.now() + 18_750_000 } });

  await act(async () => jest.advanceTimersByTime(120_000));

  expect(screen.getByText('5h 10m left')).toBeOnTheScreen();
});

test.each([
  ['no entry', []],
  ['a rejected entry', [buildPost({ state: 'rejected', rejectReason: 'spam' })]],
])('a child with %s goes to the canvas', async (_, ownEntries) => {
  const { onNavigate } = await renderChallenge({ ownEntries });

  await userEvent.press(screen.getByRole('button', ENTER_BUTTON));

  expect(onNavigate).toHaveBeenCalledWith('Canvas', { challengeId: '2027-01-10' });
});

test('a child with a pending entry is refused before drawing', async () => {
  await renderChallenge({ ownEntries: [buildPost({ state: 'pending' })] });

  await userEvent.press(screen.getByRole('button', ENTER_BUTTON));

  expect(screen.getByText(/one entry per day/)).toBeOnTheScreen();
});

test('a child whose posting is off is told so', async () => {
  await renderChallenge({ account: { toggles: { chat: true, posting: false, filters: true } } });

  expect(screen.getByText(/Posting is turned off by your grown-up/)).toBeOnTheScreen();
});

test('a creator cannot enter', async () => {
  await renderChallenge({ account: { role: 'creator' } });

  expect(screen.queryByRole('button', ENTER_BUTTON)).toBeNull();
});

test('a closed challenge shows its winner', async () => {
  await renderChallenge({ challenge: { state: 'closed', winnerPostId: 'post' }, winner: buildPost() });

  expect(await screen.findByText('JollyPanda88')).toBeOnTheScreen();
});

test('a blocked creator’s challenge does not open', async () => {
  watchChallenge.mockReturnValue(createLiveResult(buildChallenge({ kind: 'creator', authorId: 'hoot' })));

  await renderScreen(ChallengeScreen, { account: buildAccount({ hiddenUserIds: ['hoot'] }) });

  expect(screen.getByText('It’s not here anymore')).toBeOnTheScreen();
});

test('a blocked winner is not shown', async () => {
  await renderChallenge({
    challenge: { state: 'closed', winnerPostId: 'post' },
    winner: buildPost(),
    account: { hiddenUserIds: ['panda'] },
  });

  expect(await screen.findByText('This challenge is over')).toBeOnTheScreen();
});
