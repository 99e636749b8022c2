import { listPassedScores } from './scores';

const buildScore = (userId: string, value: number, createdAt: number) => ({
  gameId: 'game',
  userId,
  value,
  createdAt,
});

const FRIEND_SCORES = [buildScore('frog', 80, 10), buildScore('panda', 120, 10)];

test.each([
  ['a first score passes every lower one, highest first', null, 150, ['panda', 'frog']],
  ['a friend who was already behind is not passed', buildScore('koala', 100, 20), 150, ['panda']],
  ['a tie passes no one', buildScore('koala', 100, 20), 120, []],
  ['breaking a tie passes the friend who had it first', buildScore('koala', 120, 20), 130, ['panda']],
  ['breaking a tie does not pass the friend who had it second', buildScore('koala', 120, 5), 130, []],
])('%s', (_, previousBest, value, expectedIds) => {
  const passedScores = listPassedScores(FRIEND_SCORES, previousBest, buildScore('koala', value, 30));

  expect(passedScores.map(({ userId }) => userId)).toEqual(expectedIds);
});
