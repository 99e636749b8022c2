import { act, screen, userEvent } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { AppState } from 'react-native';

import { CommandError } from '@/domain/errors';
import { fetchGame } from '@/services/games';
import { buildSampleGame } from '@/tests/support/playSamples';
import { renderScreen } from '@/tests/support/renderScreen';
import { SAMPLE_AUTHOR } from '@/tests/support/samples';

import { GameScreen } from './GameScreen';

jest.mock('@/services/games');

const PANDA_ROW = { ...SAMPLE_AUTHOR, userId: 'panda', value: 120 };
const OWN_ROW = { ...SAMPLE_AUTHOR, userId: 'koala', value: 150 };
const NEW_BEST = { isNewBest: true, passedUserIds: ['panda'], leaderboard: [OWN_ROW, PANDA_ROW] };

beforeEach(() => fetchGame.mockResolvedValue(buildSampleGame()));

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

/** Presses Play, and returns the page's side of the bridge. */
async function openGamePage(submitScore = jest.fn(() => NEW_BEST)) {
  const sendMessage = jest.fn();
  const WebFrame = jest.fn(function FakeWebFrame({ ref }) {
    useImperativeHandle(ref, () => ({ sendMessage }));
    return null;
  });
  await renderScreen(GameScreen, {
    params: { gameId: 'bubble-pop' },
    commands: { submitScore, getLeaderboard: () => [PANDA_ROW] },
    services: { WebFrame },
  });
  await pressButton('Play');
  const sendText = (text) => act(async () => WebFrame.mock.lastCall[0].onMessage(text));
  return { sendMessage, sendText, sendToApp: (message) => sendText(JSON.stringify(message)) };
}

async function startGame(submitScore) {
  const page = await openGamePage(submitScore);
  await page.sendToApp({ type: 'ready' });
  return page;
}

test('a ready page is started with the game’s and the accessibility settings', async () => {
  const { sendMessage } = await startGame();

  expect(sendMessage.mock.calls).toMatchObject([
    [
      {
        type: 'start',
        maxScore: 1000,
        settings: { engine: 'bubblePop' },
        accessibility: { uppercase: false },
      },
    ],
  ]);
});

test('a finished game shows the new best and whom it passed', async () => {
  const { sendToApp } = await startGame();

  await sendToApp({ type: 'finished', score: 150 });

  expect(await screen.findByText('New best score!')).toBeOnTheScreen();
  expect(screen.getByText('You passed JollyPanda88')).toBeOnTheScreen();
});

test('a score below a friend’s names the score to beat', async () => {
  const leaderboard = [PANDA_ROW, { ...OWN_ROW, value: 90 }];
  const { sendToApp } = await startGame(() => ({ isNewBest: false, passedUserIds: [], leaderboard }));

  await sendToApp({ type: 'finished', score: 50 });

  expect(await screen.findByText('Beat 120 to pass JollyPanda88')).toBeOnTheScreen();
});

test.each(['not JSON', '{"type":"finished","score":-5}'])(
  'the page’s message %s is ignored',
  async (text) => {
    const submitScore = jest.fn();
    const { sendText } = await startGame(submitScore);

    await sendText(text);

    expect(submitScore).not.toHaveBeenCalled();
  },
);

test('a score that fails to send can be sent again', async () => {
  const submitScore = jest.fn(() => NEW_BEST).mockRejectedValueOnce(new CommandError('unreachable'));
  const { sendToApp } = await startGame(submitScore);
  await sendToApp({ type: 'finished', score: 150 });

  await pressButton('Send my score again');

  expect(await screen.findByLabelText('Number 1: You, 150 points')).toBeOnTheScreen();
});

test('an unsent score is sent in place of a lower one from the next round', async () => {
  const submitScore = jest.fn(() => NEW_BEST).mockRejectedValueOnce(new CommandError('unreachable'));
  const { sendToApp } = await startGame(submitScore);
  await sendToApp({ type: 'finished', score: 150 });
  await pressButton('Play again');
  await sendToApp({ type: 'ready' });

  await sendToApp({ type: 'finished', score: 40 });

  expect(submitScore).toHaveBeenLastCalledWith({ gameId: 'bubble-pop', value: 150 });
});

test('the game pauses in the background', async () => {
  const { sendMessage } = await startGame();

  await act(async () => AppState.addEventListener.mock.lastCall[1]('background'));

  expect(sendMessage).toHaveBeenLastCalledWith({ type: 'pause' });
});

test('the game pauses for help and then resumes', async () => {
  const { sendMessage } = await startGame();

  await pressButton('How to play');
  await pressButton('Keep playing');

  expect(sendMessage.mock.calls.map(([{ type }]) => type)).toEqual(['start', 'pause', 'resume']);
});

test('a page that never gets ready shows a failure', async () => {
  await openGamePage();

  await act(async () => jest.advanceTimersByTime(20_000));

  expect(screen.getByText('The game didn’t load')).toBeOnTheScreen();
});
