import { scoreQuiz } from './scoreQuiz';

const TRIVIA_QUIZ = {
  type: 'trivia',
  questions: [
    { options: [{ correct: true }, {}] },
    { options: [{ correct: false }, { correct: true }] },
    { options: [{}, { correct: true }] },
  ],
};

const PERSONALITY_QUESTION = {
  options: [{ resultKey: 'otter' }, { resultKey: 'shark' }, { resultKey: 'crab' }],
};
const PERSONALITY_QUIZ = {
  type: 'personality',
  questions: [PERSONALITY_QUESTION, PERSONALITY_QUESTION, PERSONALITY_QUESTION],
  results: [{ key: 'shark' }, { key: 'otter' }, { key: 'crab' }],
};

test.each([
  [[0, 1, 1], 3],
  [[0, 0, 1], 2],
  [[1, 0, 0], 0],
])('scores the trivia answers %j as %i', (answers, expectedScore) => {
  expect(scoreQuiz(TRIVIA_QUIZ, answers)).toEqual({ type: 'trivia', score: expectedScore });
});

test('returns the result chosen most often', () => {
  expect(scoreQuiz(PERSONALITY_QUIZ, [2, 1, 2])).toEqual({ type: 'personality', resultKey: 'crab' });
});

test('gives a tie to the result listed first', () => {
  expect(scoreQuiz(PERSONALITY_QUIZ, [0, 1, 2])).toEqual({ type: 'personality', resultKey: 'shark' });
});

describe.each([TRIVIA_QUIZ, PERSONALITY_QUIZ])('a $type quiz', (quiz) => {
  test.each([
    ['too few answers', [0, 0]],
    ['too many answers', [0, 0, 0, 0]],
    ['an index past the last option', [0, 3, 0]],
    ['a negative index', [0, -1, 0]],
    ['a fractional index', [0, 0.5, 0]],
    ['an unanswered question', Object.assign([], { 0: 0, 2: 0 })],
  ])('returns null for %s', (_name, answers) => {
    expect(scoreQuiz(quiz, answers)).toBeNull();
  });
});
