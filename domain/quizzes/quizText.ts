import type { TextField } from '../catalogue/formErrors';
import { getPictureLabel, type PictureId } from '../pictures';

import type { QuizDefinition } from './schema';

/** The text of a finished quiz, or of one that is still being written. */
export interface QuizText {
  title: string;
  tags: string[];
  questions: { text: string; funFact?: string; options: { text: string }[] }[];
  results?: { title: string; description: string }[];
}

/** Returns every text that a player can read. Tags are listed singly and as one text, as on a post. */
export function listTextFields({ title, tags, questions, results = [] }: QuizText): TextField[] {
  return [
    { path: 'title', text: title },
    ...[...tags, tags.join(' ')].map((text) => ({ path: 'tags', text })),
    ...questions.flatMap(({ text, funFact = '', options }, index) => [
      { path: `questions.${index}.text`, text },
      { path: `questions.${index}.funFact`, text: funFact },
      ...options.map((option, optionIndex) => ({
        path: `questions.${index}.options.${optionIndex}.text`,
        text: option.text,
      })),
    ]),
    ...results.flatMap((result, index) => [
      { path: `results.${index}.title`, text: result.title },
      { path: `results.${index}.description`, text: result.description },
    ]),
  ].filter(({ text }) => text !== '');
}

function formatLine(text: string, { pictureId }: { pictureId: PictureId }): string {
  return `${text} [${getPictureLabel(pictureId)}]`;
}

function formatSections(quiz: QuizDefinition): string[][] {
  if (quiz.type === 'trivia') {
    return quiz.questions.map((question, index) => [
      formatLine(`${index + 1}. ${question.text}`, question),
      ...question.options.map((option) =>
        formatLine(`• ${option.text}${option.correct ? ' (correct)' : ''}`, option),
      ),
      `Fun fact: ${question.funFact}`,
    ]);
  }
  const resultTitles = new Map(quiz.results.map(({ key, title }) => [key, title]));
  return [
    ...quiz.questions.map((question, index) => [
      formatLine(`${index + 1}. ${question.text}`, question),
      ...question.options.map((option) =>
        formatLine(`• ${option.text} (${resultTitles.get(option.resultKey)})`, option),
      ),
    ]),
    ...quiz.results.map((result) => [formatLine(`Result: ${result.title}`, result), result.description]),
  ];
}

/** Returns the whole quiz as plain text for a moderator, with each picture named in brackets. */
export function formatQuizTranscript(quiz: QuizDefinition): string {
  return [[formatLine(quiz.title, quiz)], ...formatSections(quiz)]
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
