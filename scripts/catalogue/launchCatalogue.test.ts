import { readFileSync } from 'node:fs';

import { scoreQuiz } from '@/domain/quizzes/scoreQuiz';
import { screenText } from '@/domain/screening/screenText';
import { TOPIC_IDS } from '@/domain/topics';

import { loadCatalogue } from './loadCatalogue';

const { quizzes, games, videos, challengePrompts } = loadCatalogue('content');
const personalityQuizzes = quizzes.filter((quiz) => quiz.type === 'personality');
const triviaQuizzes = quizzes.filter((quiz) => quiz.type === 'trivia');

function listAnswerCombinations(quiz) {
  return quiz.questions.reduce(
    (combinations, { options }) =>
      combinations.flatMap((answers) => options.map((_option, index) => [...answers, index])),
    [[]],
  );
}

function listVisibleTexts() {
  const questions = quizzes.flatMap((quiz) => quiz.questions);
  return [
    ...[...quizzes, ...games, ...videos].flatMap((item) => [item.title, ...item.tags]),
    ...questions.flatMap((question) => [question.text, question.funFact ?? []].flat()),
    ...questions.flatMap((question) => question.options).map((option) => option.text),
    ...personalityQuizzes
      .flatMap((quiz) => quiz.results)
      .flatMap((result) => [result.title, result.description]),
    ...games.flatMap((game) => [game.description, ...(game.settings.words ?? [])]),
    ...challengePrompts.map(({ prompt }) => prompt),
  ];
}

test.each([
  [7, 'personality quizzes', personalityQuizzes],
  [7, 'trivia quizzes', triviaQuizzes],
  [12, 'puzzles and games', games],
  [8, 'videos', videos],
  [90, 'challenge prompts', challengePrompts],
])('has at least %i %s', (minimumCount, _name, items) => {
  expect(items.length).toBeGreaterThanOrEqual(minimumCount);
});

test('has a quiz for every topic', () => {
  expect(new Set(quizzes.map((quiz) => quiz.topicId))).toEqual(new Set(TOPIC_IDS));
});

test('all text passes screening', () => {
  expect(listVisibleTexts().filter((text) => screenText(text).verdict !== 'allow')).toEqual([]);
});

test('no prompt asks about the child’s own life', () => {
  const personalWords = /\b(you|your|yourself|my|family|school|house|home|street|name|selfie)\b/i;

  expect(challengePrompts.filter(({ prompt }) => personalWords.test(prompt))).toEqual([]);
});

describe.each(quizzes)('quiz $id', ({ questions }) => {
  test('has at least 6 questions', () => {
    expect(questions.length).toBeGreaterThanOrEqual(6);
  });

  test('has 4 different options in every question', () => {
    const optionCounts = questions.map(({ options }) => new Set(options.map(({ text }) => text)).size);

    expect(new Set(optionCounts)).toEqual(new Set([4]));
  });
});

test.each(personalityQuizzes)('each result of $id is within 5 percentage points of an even share', (quiz) => {
  const resultKeys = listAnswerCombinations(quiz).map((answers) => scoreQuiz(quiz, answers).resultKey);

  const deviations = quiz.results.map(({ key }) => {
    const share = resultKeys.filter((resultKey) => resultKey === key).length / resultKeys.length;
    return Math.abs(share - 1 / quiz.results.length);
  });

  expect(Math.max(...deviations)).toBeLessThan(0.05);
});

describe.each(triviaQuizzes)('trivia quiz $id', ({ questions }) => {
  test('has a correct answer at every option index', () => {
    const correctIndexes = questions.map(({ options }) => options.findIndex((option) => option.correct));

    expect(new Set(correctIndexes)).toEqual(new Set([0, 1, 2, 3]));
  });

  test('never illustrates a question with the picture of its answer', () => {
    const revealingQuestions = questions.filter(({ pictureId, options }) =>
      options.some((option) => option.correct && option.pictureId === pictureId),
    );

    expect(revealingQuestions).toEqual([]);
  });
});

describe.each(videos)('video $id', ({ fileName, durationSec }) => {
  const bytes = readFileSync(`content/videos/${fileName}`);

  test('is under 400 KB', () => {
    expect(bytes.length).toBeLessThan(400_000);
  });

  test('lasts 25 to 40 seconds', () => {
    expect(durationSec).toBeGreaterThanOrEqual(25);
    expect(durationSec).toBeLessThanOrEqual(40);
  });

  test('has its index before its media data, so it plays while downloading', () => {
    expect(bytes.toString('latin1').match(/moov|mdat/)[0]).toBe('moov');
  });
});
