import type { QuizDefinition } from './schema';
import { findWinningKey } from './votes';

type QuizOutcome = { type: 'personality'; resultKey: string } | { type: 'trivia'; score: number };

/**
 * Returns the outcome of `answers`, which holds the chosen option index of each question in order.
 * Returns `null` unless there is exactly one valid option index per question.
 */
export function scoreQuiz(quiz: QuizDefinition, answers: number[]): QuizOutcome | null {
  if (quiz.type === 'trivia') {
    const chosenOptions = getChosenOptions(quiz.questions, answers);
    if (!chosenOptions) return null;
    return { type: 'trivia', score: chosenOptions.filter((option) => option.correct).length };
  }

  const chosenOptions = getChosenOptions(quiz.questions, answers);
  if (!chosenOptions) return null;
  const resultKey = findWinningKey(
    quiz.results.map((result) => result.key),
    chosenOptions.map((option) => option.resultKey),
  );
  return resultKey === undefined ? null : { type: 'personality', resultKey };
}

function getChosenOptions<Option>(questions: { options: Option[] }[], answers: number[]): Option[] | null {
  if (answers.length !== questions.length) return null;
  const options = Array.from(answers, (optionIndex, index) => questions[index]?.options[optionIndex]);
  return options.every((option) => option !== undefined) ? options : null;
}
