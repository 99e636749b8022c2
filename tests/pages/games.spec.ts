import { expect, test, type Page } from '@playwright/test';

import { getScoreLocator, pauseClock, playBubblePop, runOutTimer, skipCountdown, skipEnding } from './games';
import { getGame, openGame, startGameServer, type GameHost, type GameServer } from './gamesHost';
import { clearMemoryBoard, placeTile, steerToTreat, traceWord, waitForBoard } from './gamesPlayers';

const ROUND_COUNT = 3;

let server: GameServer;
let pageErrors: string[];

test.use({ viewport: { width: 320, height: 440 }, hasTouch: true });

test.beforeAll(async () => {
  server = await startGameServer();
});

test.afterAll(() => server.close());

test.beforeEach(async ({ page }) => {
  pageErrors = [];
  page.on('pageerror', (error) => pageErrors.push(error.message));
  page.on('console', (message) => message.type() === 'error' && pageErrors.push(message.text()));
  await page.clock.install();
});

test.afterEach(() => expect(pageErrors).toEqual([]));

async function startWithPausedClock(page: Page, gameId: string): Promise<GameHost> {
  const host = await openGame(page, server, getGame(gameId));
  await pauseClock(page);
  await host.startGame({ reducedMotion: true });
  return host;
}

test('Bubble Pop reports 70 for seven targets, across a change of target', async ({ page }) => {
  const { frame, startGame, finishedScores } = await openGame(page, server, getGame('bubble-pop'));
  await startGame();

  await playBubblePop(page, frame, 70);

  await expect.poll(() => finishedScores).toEqual([70]);
});

test('the catch game scores the treats that the player steers to', async ({ page }) => {
  const { frame } = await startWithPausedClock(page, 'picnic-catch');
  await skipCountdown(page);

  await page.clock.runFor(1500);
  await steerToTreat(page, frame);
  await page.clock.runFor(1200);

  await expect(getScoreLocator(frame)).toHaveText('10');
});

test('the tower game rewards a block that is dropped in line', async ({ page }) => {
  const { frame } = await startWithPausedClock(page, 'cake-tower');
  await skipCountdown(page);

  await page.clock.runFor(1100);
  await frame.getByRole('button', { name: 'Drop the block' }).tap();

  await expect(getScoreLocator(frame)).toHaveText('30');
});

test('picture tiles are solved by dragging each tile to its cell', async ({ page }) => {
  const { frame, finishedScores } = await startWithPausedClock(page, 'magic-mix-up');

  for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex += 1) {
    await waitForBoard(frame);
    while (await placeTile(page, frame));
    await skipEnding(page);
  }

  await expect.poll(() => finishedScores).toEqual([994]);
});

test('two taps swap two picture tiles', async ({ page }) => {
  const { frame } = await startWithPausedClock(page, 'magic-mix-up');

  await frame.getByRole('button', { name: 'Tile 1,' }).tap();
  await frame.getByRole('button', { name: 'row 1, column 1' }).tap();

  await expect(frame.getByRole('button').first()).toHaveAccessibleName('Tile 1, row 1, column 1');
});

test('memory pairs are solved by matching every card', async ({ page }) => {
  const { frame } = await startWithPausedClock(page, 'animal-pairs');

  for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex += 1) {
    await waitForBoard(frame);
    await clearMemoryBoard(page, frame);
    await skipEnding(page);
  }

  await expect(frame.getByText('You did it!')).toBeVisible();
});

test('a word search is solved by tracing every listed word', async ({ page }) => {
  const { frame, finishedScores } = await startWithPausedClock(page, 'space-word-hunt');
  await waitForBoard(frame);

  for (const word of await frame.getByRole('listitem').allTextContents()) await traceWord(page, frame, word);
  await skipEnding(page);

  await expect.poll(() => finishedScores).toEqual([1000]);
});

test('time spent paused is not taken from the timer', async ({ page }) => {
  const { frame, sendMessage } = await startWithPausedClock(page, 'animal-pairs');

  await sendMessage({ type: 'pause' });
  await page.clock.fastForward(60_000);
  await sendMessage({ type: 'resume' });
  await page.clock.fastForward(5000);

  await expect(frame.getByRole('timer')).toHaveText('2:55');
});

test('a finished game is replayed by another start message', async ({ page }) => {
  const { frame, startGame, finishedScores } = await startWithPausedClock(page, 'animal-pairs');
  await runOutTimer(page, frame);

  await startGame();
  await runOutTimer(page, frame);

  await expect.poll(() => finishedScores).toEqual([0, 0]);
});
