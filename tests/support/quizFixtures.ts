import '@/dev/backendEnvironment';

import { randomUUID } from 'node:crypto';

import { DOODLE_STYLE_QUIZ } from '@/dev/demo/creatorQuizzes';
import { decideQuiz, submitQuiz } from '@/dev/demo/quizActions';
import { quizAttempts } from '@/functions/src/quizzes/collections';

import { createCreator, createModerator } from './fixtures';

/** Returns a tag that no other test uses. Consonants alone cannot spell anything that screening blocks. */
export function generateTag() {
  return [...randomUUID().replaceAll('-', '').slice(0, 12)]
    .map((digit) => 'bdghjlmnpqrvwxyz'[parseInt(digit, 16)])
    .join('');
}

/** Returns a new creator's quiz, which a search for `tag` finds once it is approved. */
export async function createPendingQuiz(definition = DOODLE_STYLE_QUIZ) {
  const creator = await createCreator();
  const tag = generateTag();
  return { creator, tag, quizId: await submitQuiz(creator, { ...definition, tags: [tag] }) };
}

let sharedModerator;

export async function createPublishedQuiz(definition = DOODLE_STYLE_QUIZ) {
  sharedModerator ??= createModerator();
  const [quiz, moderator] = await Promise.all([createPendingQuiz(definition), sharedModerator]);
  await decideQuiz(moderator, quiz.quizId, { outcome: 'approved' });
  return quiz;
}

export function listAttempts(userId: string) {
  return quizAttempts.list(quizAttempts.ref.where('userId', '==', userId));
}
