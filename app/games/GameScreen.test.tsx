import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { AppState } from 'react-native';

import { Button } from '@/components/ui/Button';
import { CommandError } from '@/domain/errors';
import { useResultSync } from '@/hooks/useResultSync';
import { fetchGame } from '@/services/games';
import { buildSampleGame } from '@/tests/support/playSamples';
import { renderScreen } from '@/tests/support/renderScreen';
import { SAMPLE_AUTHOR } from '@/tests/support/samples';

import { GameScreen } from './GameScreen';

jest.mock('@/services/games');

const PANDA_ROW = { ...SAMPLE_AUTHOR, userId: 'panda', value: 120 };
const OWN_ROW = { ...SAMPLE_AUTHOR, userId: 'koala', value: 150 };
const NEW_BEST = { isNewBest: true, passedUserIds: ['panda'], leaderboard: [OWN_ROW, PANDA_ROW] };

let serverLeaderboard;

beforeEach(() => {
  fetchGame.mockResolvedValue(buildSampleGame());
  serverLeaderboard = [PANDA_ROW];
});

/** Adds what the app has around the screen: the result sync, and other screens. */
function GameScreenInApp({ route, navigation }) {
  useResultSync();
  if (!route.params.gameId) return null;
  return (
    <>
      <GameScreen route={route} />
      <Button label="Open another screen" onPress={() => navigation.push(route.name, { gameId: null })} />
    </>
  );
}

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

/** Presses Play, and returns the page's side of the bridge. */
async function openGamePage(submitScore = jest.fn(() => NEW_BEST)) {
  const sendMessage = jest.fn();
  const WebFrame = jest.fn(function FakeWebFrame({ ref }) {
    useImperativeHandle(ref, () => ({ sendMessage }));
    return null;
  });
  await renderScreen(GameScreenInApp, {
    params: { gameId: 'bubble-pop' },
    commands: { submitScore, getLeaderboard: () => serverLeaderboard },
    services: { WebFrame },
  });
  await pressButton('Play');
  const sendText = (text) => act(async () => WebFrame.mock.lastCall[0].onMessage(text));
  const reportError = () => act(async () => WebFrame.mock.lastCall[0].onError());
  return { sendMessage, sendText, reportError, sendToApp: (message) => sendText(JSON.stringify(message)) };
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

test('a score that cannot be sent is shown as saved on the device', async () => {
  const { sendToApp } = await startGame(jest.fn().mockRejectedValue(new CommandError('unreachable')));

  await sendToApp({ type: 'finished', score: 150 });

  expect(await screen.findByText(/Saved on this device/)).toBeOnTheScreen();
});

test('a queued score joins the leaderboard once the server is back', async () => {
  const submitScore = jest.fn().mockRejectedValue(new CommandError('unreachable'));
  const { sendToApp } = await startGame(submitScore);
  await sendToApp({ type: 'finished', score: 150 });
  await screen.findByText(/Saved on this device/);

  submitScore.mockImplementation(() => (serverLeaderboard = NEW_BEST.leaderboard));
  await act(() => jest.advanceTimersByTimeAsync(2000));

  expect(await screen.findByLabelText('Number 1: You, 150 points')).toBeOnTheScreen();
});

test('a score that is still queued when the app closes is sent at the next launch', async () => {
  const { sendToApp } = await startGame(jest.fn().mockRejectedValue(new CommandError('unreachable')));
  await sendToApp({ type: 'finished', score: 150 });
  await screen.findByText(/Saved on this device/);
  screen.unmount();
  const submitScore = jest.fn(() => NEW_BEST);

  await renderScreen(GameScreenInApp, { params: { gameId: null }, commands: { submitScore } });

  await waitFor(() => expect(submitScore.mock.calls).toEqual([[{ gameId: 'bubble-pop', value: 150 }]]));
});

test('a score that can be neither sent nor stored can be sent again', async () => {
  const submitScore = jest.fn(() => NEW_BEST).mockRejectedValueOnce(new CommandError('unreachable'));
  const { sendToApp } = await startGame(submitScore);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));
  await sendToApp({ type: 'finished', score: 150 });

  await pressButton('Send my score again');

  expect(await screen.findByLabelText('Number 1: You, 150 points')).toBeOnTheScreen();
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

test('a page whose process ends in mid-round does not blame the connection', async () => {
  const { reportError } = await startGame();

  await reportError();

  expect(screen.getByText('The game had to stop')).toBeOnTheScreen();
});

describe('under another screen', () => {
  async function coverGame() {
    const page = await startGame();
    await pressButton('Open another screen');
    return page;
  }

  test('the game pauses', async () => {
    const { sendMessage } = await coverGame();

    expect(sendMessage).toHaveBeenLastCalledWith({ type: 'pause' });
  });

  test('the pause sheet stays closed', async () => {
    await coverGame();

    expect(screen.queryByText('Paused', { includeHiddenElements: true })).toBeNull();
  });
});
