import type { PictureId } from '../pictures';

import type { QuizDefinition } from './schema';
import { scoreQuiz } from './scoreQuiz';

interface OutcomeDescription {
  title: string;
  description: string;
  pictureId: PictureId;
}

function describeScore(score: number, questionCount: number): OutcomeDescription {
  const title = `${score} out of ${questionCount}`;
  if (score === questionCount) {
    return { title, description: 'Wow, you got every single one!', pictureId: 'trophy' };
  }
  if (score >= questionCount / 2) {
    return { title, description: 'Great job! You really know your stuff.', pictureId: 'medal' };
  }
  return { title, description: 'Good try! You learned some new facts today.', pictureId: 'glowingStar' };
}

/** Returns what the player is told for `answers`, or null unless they answer every question of `quiz`. */
export function describeOutcome(quiz: QuizDefinition, answers: number[]): OutcomeDescription | null {
  const outcome = scoreQuiz(quiz, answers);
  if (!outcome) return null;
  if (outcome.type === 'trivia') return describeScore(outcome.score, quiz.questions.length);
  const results = quiz.type === 'personality' ? quiz.results : [];
  return results.find(({ key }) => key === outcome.resultKey) ?? null;
}
