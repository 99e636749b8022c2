import { existsSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { challengePromptSchema, type ChallengePrompt } from '@/domain/challenges/prompts';
import { gameDefinitionSchema, type GameDefinition } from '@/domain/games/schema';
import { quizDefinitionSchema, type QuizDefinition } from '@/domain/quizzes/schema';
import { videoDefinitionSchema, type VideoDefinition } from '@/domain/videos/schema';

import { readJsonFile, type CatalogueIssue, type ReadResult } from './readJsonFile';

export type Catalogue = {
  quizzes: (QuizDefinition & { id: string })[];
  games: GameDefinition[];
  videos: (VideoDefinition & { id: string })[];
  challengePrompts: ChallengePrompt[];
};

/** Quizzes and videos take the same ids as games. */
const idSchema = gameDefinitionSchema.shape.id;

function createUniqueListSchema<Item>(
  itemSchema: z.ZodType<Item>,
  uniqueField: keyof Item & string,
): z.ZodType<Item[]> {
  return z.array(itemSchema).superRefine((items, context) => {
    const values = items.map((item) => item[uniqueField]);
    values.forEach((value, index) => {
      const firstIndex = values.indexOf(value);
      if (firstIndex === index) return;
      const message = `Duplicate ${uniqueField} "${String(value)}", first used at index ${firstIndex}.`;
      context.addIssue({ code: 'custom', path: [index, uniqueField], message });
    });
  });
}

const gameListSchema = createUniqueListSchema(gameDefinitionSchema, 'id');

const promptListSchema = createUniqueListSchema(challengePromptSchema, 'prompt').refine(
  (prompts) => prompts.length > 0,
  'At least one prompt is required, so that every day has a challenge.',
);

function readVideos(contentDirectory: string): ReadResult<Catalogue['videos']> {
  const videoSchema = videoDefinitionSchema.extend({ id: idSchema }).superRefine((video, context) => {
    for (const field of ['fileName', 'posterFileName'] as const) {
      const stats = statSync(path.join(contentDirectory, 'videos', video[field]), { throwIfNoEntry: false });
      if (stats?.isFile() && stats.size > 0) continue;
      const message = `File videos/${video[field]} is missing or empty.`;
      context.addIssue({ code: 'custom', path: [field], message });
    }
  });
  return readJsonFile(contentDirectory, 'videos.json', createUniqueListSchema(videoSchema, 'id'));
}

/** A quiz's id is its file name without the extension, so two quizzes cannot share one. */
function readQuiz(contentDirectory: string, fileName: string): ReadResult<Catalogue['quizzes'][number]> {
  const file = `quizzes/${fileName}`;
  const id = path.basename(fileName, '.json');
  if (id === fileName || !idSchema.safeParse(id).success) {
    const message = 'The file name must be <id>.json, with an id of lowercase letters, digits and hyphens.';
    return { issues: [{ file, message }] };
  }
  const { value, issues } = readJsonFile(contentDirectory, file, quizDefinitionSchema);
  return { value: value && { id, ...value }, issues };
}

function readQuizzes(contentDirectory: string): ReadResult<Catalogue['quizzes']> {
  const quizDirectory = path.join(contentDirectory, 'quizzes');
  if (!existsSync(quizDirectory)) return { issues: [{ file: 'quizzes', message: 'Directory is missing.' }] };

  const results = readdirSync(quizDirectory)
    // Operating systems and editors leave hidden files such as .DS_Store.
    .filter((fileName) => !fileName.startsWith('.'))
    .sort()
    .map((fileName) => readQuiz(contentDirectory, fileName));
  return {
    value: results.flatMap((result) => result.value ?? []),
    issues: results.flatMap((result) => result.issues),
  };
}

function formatIssue({ file, location, message }: CatalogueIssue): string {
  return location ? `${file}: ${location}: ${message}` : `${file}: ${message}`;
}

/** Reads and validates the whole catalogue. Throws one error that lists each issue by file and field. */
export function loadCatalogue(contentDirectory: string): Catalogue {
  const quizzes = readQuizzes(contentDirectory);
  const games = readJsonFile(contentDirectory, 'games.json', gameListSchema);
  const videos = readVideos(contentDirectory);
  const prompts = readJsonFile(contentDirectory, 'challengePrompts.json', promptListSchema);

  const issues = [quizzes, games, videos, prompts].flatMap((result) => result.issues);
  if (issues.length > 0 || !quizzes.value || !games.value || !videos.value || !prompts.value) {
    throw new Error([`Invalid catalogue in "${contentDirectory}":`, ...issues.map(formatIssue)].join('\n'));
  }
  return {
    quizzes: quizzes.value,
    games: games.value,
    videos: videos.value,
    challengePrompts: prompts.value,
  };
}
