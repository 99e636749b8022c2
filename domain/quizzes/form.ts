import { z } from 'zod';

import { type FormErrors, getScreeningErrors } from '../catalogue/formErrors';
import { pictureIdSchema } from '../pictures';
import { parseTags } from '../posts/tags';
import { topicIdSchema } from '../topics';

import { listTextFields, type QuizText } from './quizText';
import { QUIZ_LIMITS, type QuizDefinition, quizDefinitionSchema } from './schema';

const pictureId = pictureIdSchema.nullable();

const optionFormSchema = z.object({
  text: z.string(),
  pictureId,
  correct: z.boolean(),
  resultKey: z.string().nullable(),
});
const questionFormSchema = z.object({
  text: z.string(),
  pictureId,
  funFact: z.string(),
  options: z.array(optionFormSchema),
});
const resultFormSchema = z.object({ key: z.string(), title: z.string(), description: z.string(), pictureId });

/** A quiz being written. It holds the fields of both types, so changing the type loses nothing. */
export const quizFormSchema = z.object({
  type: z.enum(['personality', 'trivia']),
  title: z.string(),
  topicId: topicIdSchema.nullable(),
  tagText: z.string(),
  pictureId,
  questions: z.array(questionFormSchema),
  results: z.array(resultFormSchema),
});

export type QuizForm = z.infer<typeof quizFormSchema>;
export type OptionForm = z.infer<typeof optionFormSchema>;
export type QuestionForm = z.infer<typeof questionFormSchema>;
export type ResultForm = z.infer<typeof resultFormSchema>;

export function createOptionForm(): OptionForm {
  return { text: '', pictureId: null, correct: false, resultKey: null };
}

export function createQuestionForm(): QuestionForm {
  return {
    text: '',
    pictureId: null,
    funFact: '',
    options: Array.from({ length: QUIZ_LIMITS.optionCount.min }, createOptionForm),
  };
}

/** Returns an empty result whose key none of `results` has. */
export function createResultForm(results: ResultForm[]): ResultForm {
  let index = results.length;
  while (results.some(({ key }) => key === `result${index}`)) index += 1;
  return { key: `result${index}`, title: '', description: '', pictureId: null };
}

/** Returns the smallest form that can become a valid quiz. */
export function createEmptyQuizForm(): QuizForm {
  const results: ResultForm[] = [];
  while (results.length < QUIZ_LIMITS.resultCount.min) results.push(createResultForm(results));
  const questions = Array.from({ length: QUIZ_LIMITS.questionCount.min }, createQuestionForm);
  return { type: 'trivia', title: '', topicId: null, tagText: '', pictureId: null, questions, results };
}

export function toQuizForm({ tags, questions, ...fields }: QuizDefinition): QuizForm {
  return {
    ...createEmptyQuizForm(),
    ...fields,
    tagText: tags.map((tag) => `#${tag}`).join(' '),
    questions: questions.map((question) => ({
      funFact: '',
      ...question,
      options: question.options.map((option) => ({ ...createOptionForm(), ...option })),
    })),
  };
}

/** Returns the fields of the form's type, in the shape of a definition. */
function selectFields({ tagText, questions, results, ...fields }: QuizForm): QuizText {
  const commonFields = { ...fields, tags: parseTags(tagText) };
  if (fields.type === 'trivia') {
    return {
      ...commonFields,
      questions: questions.map((question) => ({
        ...question,
        options: question.options.map(({ text, pictureId, correct }) => ({ text, pictureId, correct })),
      })),
    };
  }
  return {
    ...commonFields,
    results,
    questions: questions.map(({ text, pictureId, options }) => ({
      text,
      pictureId,
      options: options.map(({ text, pictureId, resultKey }) => ({ text, pictureId, resultKey })),
    })),
  };
}

/** Applies the quiz schema and text screening. `definition` is null when there is any error. */
export function validateQuizForm(form: QuizForm): {
  definition: QuizDefinition | null;
  errors: FormErrors;
} {
  const fields = selectFields(form);
  const errors = getScreeningErrors(listTextFields(fields));
  const { data, error } = quizDefinitionSchema.safeParse(fields);
  for (const { path, message } of error?.issues ?? []) {
    // One field holds all the tags.
    errors[path[0] === 'tags' ? 'tags' : path.join('.')] ??= message;
  }
  return { definition: data && Object.keys(errors).length === 0 ? data : null, errors };
}
