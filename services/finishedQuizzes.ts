import { type Quiz, quizSchema } from '@/domain/quizzes/quiz';

import { defineStoredList } from './storedList';

const MAX_FINISHED_QUIZ_COUNT = 50;

const finishedQuizzes = defineStoredList('finishedQuizzes', 1, quizSchema);

export function readFinishedQuizzes(userId: string): Promise<Quiz[]> {
  return finishedQuizzes.read(userId);
}

/** Keeps `quiz` for playing offline. */
export function storeFinishedQuiz(userId: string, quiz: Quiz): Promise<void> {
  return finishedQuizzes.update(userId, (quizzes) =>
    [quiz, ...quizzes.filter(({ id }) => id !== quiz.id)].slice(0, MAX_FINISHED_QUIZ_COUNT),
  );
}

/** Replaces each stored quiz with its published version, and drops those that have none. */
export function refreshFinishedQuizzes(userId: string, publishedQuizzes: Quiz[]): Promise<void> {
  return finishedQuizzes.update(userId, (quizzes) =>
    quizzes.flatMap((quiz) => publishedQuizzes.filter(({ id }) => id === quiz.id)),
  );
}
