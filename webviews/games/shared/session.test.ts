import {
  addPoints,
  advanceSession,
  createSession,
  getCountdownNumber,
  setPuzzleProgress,
  solvePuzzle,
} from './session';

const createPuzzleSession = () => createSession('puzzle', 100, 1000);

test('an arcade game counts down from 3', () => {
  const session = createSession('arcade', 45, 1000);

  expect([0, 1, 2].map((seconds) => getCountdownNumber(advanceSession(session, seconds)))).toEqual([3, 2, 1]);
});

test('the countdown takes no time from the game', () => {
  const session = advanceSession(createSession('arcade', 45, 1000), 3);

  expect(session).toMatchObject({ phase: 'playing', remainingSeconds: 45 });
});

test('a game ends when its timer reaches zero', () => {
  const session = advanceSession(createPuzzleSession(), 130);

  expect(session).toMatchObject({ phase: 'ending', endReason: 'timeout', remainingSeconds: 0 });
});

test('a game finishes after its ending', () => {
  const ending = advanceSession(createPuzzleSession(), 100);

  expect(advanceSession(ending, 2).phase).toBe('finished');
});

test('reaching the maximum ends the game at exactly that score', () => {
  const session = addPoints(addPoints(createPuzzleSession(), 990), 30);

  expect(session).toMatchObject({ score: 1000, endReason: 'maxScore' });
});

test('points after the end do not count', () => {
  const ending = advanceSession(createPuzzleSession(), 100);

  expect(addPoints(ending, 10).score).toBe(0);
});

test('an unfinished puzzle earns a whole number of points for its progress', () => {
  expect(setPuzzleProgress(createPuzzleSession(), 1 / 7).score).toBe(86);
});

test.each([
  { elapsedSeconds: 0, accuracy: 1, score: 1000 },
  { elapsedSeconds: 40, accuracy: 1, score: 900 },
  { elapsedSeconds: 40, accuracy: 0, score: 750 },
])(
  'a puzzle solved in $elapsedSeconds s with accuracy $accuracy scores $score',
  ({ elapsedSeconds, accuracy, score }) => {
    const session = advanceSession(createPuzzleSession(), elapsedSeconds);

    expect(solvePuzzle(session, accuracy).score).toBe(score);
  },
);
