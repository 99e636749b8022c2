import { z } from 'zod';

import { quizFormSchema } from '@/domain/quizzes/form';

import { defineStoredValue, type StoredValue } from './deviceStorage';

/** The id is chosen before the first save, so that a repeated save cannot create a second quiz. */
const quizDraftSchema = z.object({ quizId: z.string(), form: quizFormSchema });

export type QuizDraft = z.infer<typeof quizDraftSchema>;

/** A user has one draft per saved quiz, and one of a new quiz, for which `quizId` is undefined. */
export function getQuizDraftStorage(quizId = 'new'): StoredValue<QuizDraft> {
  return defineStoredValue(`quizDraft/${quizId}`, 1, quizDraftSchema);
}
