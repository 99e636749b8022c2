import { quizAttemptSchema, quizSchema } from '@/domain/quizzes/quiz';

import { defineCollection } from '../core/defineCollection';

export const quizzes = defineCollection('quizzes', quizSchema);
export const quizAttempts = defineCollection('quizAttempts', quizAttemptSchema);
