import { subHours } from 'date-fns/subHours';

import { shareQuizResult } from '@/functions/src/quizzes/attempts';
import { quizzes } from '@/functions/src/quizzes/collections';

import { DOODLE_STYLE_QUIZ, FOSSILS_QUIZ, NIGHT_ANIMALS_QUIZ } from './creatorQuizzes';
import type { DemoAccounts } from './demoAccounts';
import { decideQuiz, playQuiz, submitQuiz } from './quizActions';

async function buildFirstOptionAnswers(quizId: string): Promise<number[]> {
  return (await quizzes.get(quizId)).definition.questions.map(() => 0);
}

/** Needs the imported catalogue. */
export async function seedQuizzes(
  { moderator, luna, hoot, rex, koala, panda }: DemoAccounts,
  now: number,
): Promise<void> {
  const earlier = subHours(now, 2).getTime();
  for (const [creator, definition] of [
    [hoot, NIGHT_ANIMALS_QUIZ],
    [luna, DOODLE_STYLE_QUIZ],
  ] as const) {
    await decideQuiz(
      moderator,
      await submitQuiz(creator, definition, earlier),
      { outcome: 'approved' },
      earlier,
    );
  }
  await submitQuiz(rex, FOSSILS_QUIZ, earlier);

  for (const quizId of ['snack-match', 'space-explorer']) {
    await playQuiz(koala, quizId, await buildFirstOptionAnswers(quizId), earlier);
  }
  const attemptId = await playQuiz(
    panda,
    'sea-creature',
    await buildFirstOptionAnswers('sea-creature'),
    earlier,
  );
  await shareQuizResult({ account: panda, now: earlier }, { attemptId });
}
