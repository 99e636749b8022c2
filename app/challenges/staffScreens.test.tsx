import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { CommandError } from '@/domain/errors';
import {
  fetchApprovedEntryPage,
  watchAuthorChallenges,
  watchChallenge,
  watchJudgingChallenges,
  watchPendingEntries,
} from '@/services/challenges';
import { buildChallenge } from '@/tests/support/playSamples';
import { createLiveResult, renderScreen } from '@/tests/support/renderScreen';
import { buildAccount, buildPost } from '@/tests/support/samples';

import { ChallengeEditorScreen } from './ChallengeEditorScreen';
import { ChallengeJudgingScreen } from './ChallengeJudgingScreen';
import { ManageChallengesScreen } from './ManageChallengesScreen';

jest.mock('@/services/challenges');

const MODERATOR = buildAccount({ role: 'moderator' });

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

describe('the challenge editor', () => {
  async function sendPrompt(prompt, submitCreatorChallenge) {
    watchAuthorChallenges.mockReturnValue(createLiveResult([]));
    await renderScreen(ChallengeEditorScreen, {
      account: buildAccount({ role: 'creator' }),
      commands: { submitCreatorChallenge },
    });
    fireEvent.changeText(screen.getByLabelText('Prompt'), prompt);
    await pressButton('One day longer');
    await pressButton('Send for review');
  }

  test('announces the duration only when it is changed', async () => {
    watchAuthorChallenges.mockReturnValue(createLiveResult([]));
    AccessibilityInfo.announceForAccessibility.mockClear();
    await renderScreen(ChallengeEditorScreen, { account: buildAccount({ role: 'creator' }) });

    await pressButton('One day longer');

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Open for 4 days']]);
  });

  test('sends the trimmed prompt and its length', async () => {
    const submitChallenge = jest.fn();

    await sendPrompt(' Draw a snail race ', submitChallenge);

    await screen.findByText('Sent for review');
    expect(submitChallenge.mock.calls).toMatchObject([[{ prompt: 'Draw a snail race', durationDays: 4 }]]);
  });

  test('stops a prompt with a phone number', async () => {
    await sendPrompt('Call 5551234567', jest.fn());

    expect(screen.getByText(/phone number/)).toBeOnTheScreen();
  });

  test('keeps the prompt when it fails to send', async () => {
    await sendPrompt('Draw a snail race', jest.fn().mockRejectedValue(new CommandError('unreachable')));

    await screen.findByText('Can’t connect');
    expect(screen.getByDisplayValue('Draw a snail race')).toBeOnTheScreen();
  });
});

test('a moderator changes the prompt of a coming day', async () => {
  const day = { date: '2027-01-12', prompt: 'Draw a kite', pictureId: 'palette', isScheduled: false };
  const scheduleChallenge = jest.fn((changes) => void Object.assign(day, changes, { isScheduled: true }));
  watchJudgingChallenges.mockReturnValue(createLiveResult([]));
  await renderScreen(ManageChallengesScreen, {
    account: MODERATOR,
    commands: { listUpcomingChallenges: () => [{ ...day }], scheduleChallenge },
  });
  await userEvent.press(screen.getByRole('tab', { name: 'Coming days' }));
  await pressButton(/Tue, Jan 12/);

  fireEvent.changeText(screen.getByLabelText('Prompt'), 'Draw a snail race');
  await pressButton('Schedule');

  expect(await screen.findByRole('button', { name: 'Tue, Jan 12: Draw a snail race' })).toBeOnTheScreen();
});

describe('judging', () => {
  async function renderJudging(pickChallengeWinner) {
    watchChallenge.mockReturnValue(createLiveResult(buildChallenge({ state: 'judging' })));
    watchPendingEntries.mockReturnValue(createLiveResult([buildPost({ state: 'pending' })]));
    fetchApprovedEntryPage.mockResolvedValue({ items: [], nextCursor: null });
    await renderScreen(ChallengeJudgingScreen, {
      account: MODERATOR,
      params: { challengeId: '2027-01-10' },
      commands: { pickChallengeWinner },
    });
    await screen.findByText('No approved entries');
  }

  test('warns of entries that are still in review', async () => {
    await renderJudging(jest.fn());

    expect(screen.getByText('1 entry is still in Review.')).toBeOnTheScreen();
  });

  test('can close a challenge with no winner', async () => {
    const pickWinner = jest.fn();
    await renderJudging(pickWinner);

    await pressButton('Close with no winner');
    await pressButton('Close the challenge');

    await waitFor(() => expect(screen.queryByText('Close the challenge')).toBeNull());
    expect(pickWinner).toHaveBeenCalledWith({ challengeId: '2027-01-10', postId: null });
  });
});
