import { quizDefinitionSchema } from './schema';

const QUIZ_FIELDS = { title: 'Pets', topicId: 'animals', tags: ['pets'], pictureId: 'cat' };

function createTriviaQuiz(questionCount = 3) {
  const questions = Array.from({ length: questionCount }, () => ({
    text: 'Who purrs?',
    pictureId: 'pawPrints',
    options: [
      { text: 'Cat', pictureId: 'cat', correct: true },
      { text: 'Dog', pictureId: 'dog' },
    ],
    funFact: 'Kittens purr too.',
  }));
  return { type: 'trivia', ...QUIZ_FIELDS, questions };
}

/** Each character is a result key: `resultKeys` "ab" with the question "ab" has two results and two options. */
function createPersonalityQuiz(resultKeys, keysByQuestion) {
  return {
    type: 'personality',
    ...QUIZ_FIELDS,
    questions: keysByQuestion.map((keys) => ({
      text: 'Pick one.',
      pictureId: 'star',
      options: [...keys].map((resultKey) => ({ text: 'This', pictureId: 'star', resultKey })),
    })),
    results: [...resultKeys].map((key) => ({ key, title: 'Cat', description: 'Cozy!', pictureId: 'cat' })),
  };
}

function listIssues(quiz) {
  const issues = quizDefinitionSchema.safeParse(quiz).error?.issues ?? [];
  return issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
}

test('accepts the smallest trivia quiz', () => {
  expect(listIssues(createTriviaQuiz())).toEqual([]);
});

test('accepts the smallest personality quiz', () => {
  expect(listIssues(createPersonalityQuiz('ab', ['ab', 'ab', 'ab']))).toEqual([]);
});

test('trims text', () => {
  expect(quizDefinitionSchema.parse({ ...createTriviaQuiz(), title: ' Pets ' }).title).toBe('Pets');
});

test('rejects a blank title', () => {
  expect(listIssues({ ...createTriviaQuiz(), title: '  ' })).toEqual(['title: Fill this in.']);
});

test('asks for a picture that is not in the allow-list', () => {
  expect(listIssues({ ...createTriviaQuiz(), pictureId: 'beer' })).toEqual(['pictureId: Choose a picture.']);
});

test('rejects option text that overflows a tile', () => {
  const quiz = createTriviaQuiz();
  quiz.questions[1].options[0].text = 'x'.repeat(25);

  expect(listIssues(quiz)).toEqual(['questions.1.options.0.text: Use 24 characters or fewer.']);
});

test.each([
  [2, 'questions: Add at least 3 questions.'],
  [11, 'questions: Use 10 questions or fewer.'],
])('rejects %i questions', (questionCount, expectedIssue) => {
  expect(listIssues(createTriviaQuiz(questionCount))).toEqual([expectedIssue]);
});

test.each([
  ['a', 'questions.0.options: Add at least 2 answers.'],
  ['ababa', 'questions.0.options: Use 4 answers or fewer.'],
])('rejects the option count of "%s"', (keys, expectedIssue) => {
  expect(listIssues(createPersonalityQuiz('ab', [keys, 'ab', 'ab']))).toEqual([expectedIssue]);
});

test.each([true, false])('rejects a trivia question whose options are all correct: %s', (correct) => {
  const quiz = createTriviaQuiz();
  quiz.questions[2].options.forEach((option) => (option.correct = correct));

  expect(listIssues(quiz)).toEqual(['questions.2.options: Mark exactly one answer as correct.']);
});

test('rejects an unknown resultKey', () => {
  expect(listIssues(createPersonalityQuiz('ab', ['ab', 'az', 'ab']))).toEqual([
    'questions.1.options.1.resultKey: Pick one of this quiz’s results.',
  ]);
});

test('rejects a duplicate result key', () => {
  expect(listIssues(createPersonalityQuiz('aba', ['ab', 'ab', 'ab']))).toEqual([
    'results.2.key: Another result already has this key.',
  ]);
});

test.each([
  ['has no option', ['ab', 'ab', 'ab']],
  ['is always outvoted', ['ac', 'ab', 'ab', 'ab', 'ab']],
  ['at best ties with an earlier result', ['ac', 'ab', 'ab']],
])('rejects a result that %s', (_reason, keysByQuestion) => {
  expect(listIssues(createPersonalityQuiz('abc', keysByQuestion))).toEqual([
    'results.2: Nobody can get this result yet. Give it more answers.',
  ]);
});

test('accepts a result that wins only by being listed first', () => {
  expect(listIssues(createPersonalityQuiz('cab', ['ac', 'ab', 'ab']))).toEqual([]);
});
