import { z } from 'zod';

import { createTextSchema, pictureFieldSchema, tagListSchema, topicFieldSchema } from '../catalogue/fields';

import { isResultReachable } from './votes';

/** The lengths suit a 320 pt screen, where an option has two lines in a 2×2 grid of tiles. */
export const QUIZ_LIMITS = {
  titleLength: 40,
  questionLength: 80,
  optionLength: 24,
  funFactLength: 110,
  resultKeyLength: 40,
  resultTitleLength: 24,
  resultDescriptionLength: 140,
  questionCount: { min: 3, max: 10 },
  optionCount: { min: 2, max: 4 },
  resultCount: { min: 2, max: 6 },
} as const;

const UNKNOWN_RESULT_MESSAGE = 'Pick one of this quiz’s results.';

function createListSchema<Item extends z.ZodType>(
  itemSchema: Item,
  { min, max }: { min: number; max: number },
  pluralNoun: string,
): z.ZodArray<Item> {
  return z
    .array(itemSchema)
    .min(min, `Add at least ${min} ${pluralNoun}.`)
    .max(max, `Use ${max} ${pluralNoun} or fewer.`);
}

const quizFields = {
  title: createTextSchema(QUIZ_LIMITS.titleLength),
  topicId: topicFieldSchema,
  tags: tagListSchema,
  pictureId: pictureFieldSchema,
};
const questionFields = { text: createTextSchema(QUIZ_LIMITS.questionLength), pictureId: pictureFieldSchema };
const optionFields = { text: createTextSchema(QUIZ_LIMITS.optionLength), pictureId: pictureFieldSchema };

const triviaOptionSchema = z.strictObject({ ...optionFields, correct: z.boolean().optional() });

const triviaQuestionSchema = z.strictObject({
  ...questionFields,
  options: createListSchema(triviaOptionSchema, QUIZ_LIMITS.optionCount, 'answers').refine(
    (options) => options.filter((option) => option.correct).length === 1,
    'Mark exactly one answer as correct.',
  ),
  funFact: createTextSchema(QUIZ_LIMITS.funFactLength),
});

const triviaQuizSchema = z.strictObject({
  type: z.literal('trivia'),
  ...quizFields,
  questions: createListSchema(triviaQuestionSchema, QUIZ_LIMITS.questionCount, 'questions'),
});

const personalityOptionSchema = z.strictObject({
  ...optionFields,
  resultKey: z.string(UNKNOWN_RESULT_MESSAGE).trim(),
});

const personalityQuestionSchema = z.strictObject({
  ...questionFields,
  options: createListSchema(personalityOptionSchema, QUIZ_LIMITS.optionCount, 'answers'),
});

const quizResultSchema = z.strictObject({
  key: createTextSchema(QUIZ_LIMITS.resultKeyLength),
  title: createTextSchema(QUIZ_LIMITS.resultTitleLength),
  description: createTextSchema(QUIZ_LIMITS.resultDescriptionLength),
  pictureId: pictureFieldSchema,
});

const personalityQuizSchema = z.strictObject({
  type: z.literal('personality'),
  ...quizFields,
  questions: createListSchema(personalityQuestionSchema, QUIZ_LIMITS.questionCount, 'questions'),
  results: createListSchema(quizResultSchema, QUIZ_LIMITS.resultCount, 'results'),
});

export type TriviaQuiz = z.infer<typeof triviaQuizSchema>;
export type PersonalityQuiz = z.infer<typeof personalityQuizSchema>;

function checkOptionResultKeys({ questions, results }: PersonalityQuiz, context: z.RefinementCtx): void {
  questions.forEach(({ options }, questionIndex) => {
    options.forEach(({ resultKey }, optionIndex) => {
      if (results.some(({ key }) => key === resultKey)) return;
      context.addIssue({
        code: 'custom',
        path: ['questions', questionIndex, 'options', optionIndex, 'resultKey'],
        message: UNKNOWN_RESULT_MESSAGE,
      });
    });
  });
}

function checkResults({ questions, results }: PersonalityQuiz, context: z.RefinementCtx): void {
  const resultKeys = results.map(({ key }) => key);
  const keysByQuestion = questions.map(({ options }) => options.map(({ resultKey }) => resultKey));

  resultKeys.forEach((key, index) => {
    if (resultKeys.indexOf(key) !== index) {
      context.addIssue({
        code: 'custom',
        path: ['results', index, 'key'],
        message: 'Another result already has this key.',
      });
    } else if (!isResultReachable(key, resultKeys, keysByQuestion)) {
      context.addIssue({
        code: 'custom',
        path: ['results', index],
        message: 'Nobody can get this result yet. Give it more answers.',
      });
    }
  });
}

/** A quiz without its id, as the catalogue and the editor write it. */
export const quizDefinitionSchema = z.discriminatedUnion('type', [
  triviaQuizSchema,
  personalityQuizSchema.superRefine(checkOptionResultKeys).superRefine(checkResults, {
    // The reachability search is exponential, so it runs only on a quiz within the count limits.
    when: ({ issues }) => issues.length === 0,
  }),
]);

export type QuizDefinition = z.infer<typeof quizDefinitionSchema>;
