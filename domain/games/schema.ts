import { z } from 'zod';

import { createTextSchema, pictureFieldSchema, tagListSchema, topicFieldSchema } from '../catalogue/fields';
import type { PictureId } from '../pictures';

import { WORD_GRID_SIZE } from './engines';

export const GAME_LIMITS = {
  titleLength: 30,
  descriptionLength: 80,
  maxScore: { min: 100, max: 10_000 },
  durationSeconds: { puzzle: { min: 60, max: 600 }, arcade: { min: 20, max: 120 } },
  wordCount: { min: 6, max: 20 },
  pictureCount: {
    pictureTiles: { min: 9, max: 16 },
    memoryPairs: { min: 10, max: 16 },
    bubblePop: { min: 3, max: 8 },
    fallingCatch: { min: 3, max: 8 },
    towerStack: { min: 3, max: 8 },
  },
} as const;

const { durationSeconds, pictureCount, wordCount } = GAME_LIMITS;

interface Range {
  min: number;
  max: number;
}

function createIntegerSchema({ min, max }: Range): z.ZodNumber {
  const message = `Use a whole number from ${min} to ${max}.`;
  return z.int(message).min(min, message).max(max, message);
}

function hasNoDuplicates(values: string[]): boolean {
  return new Set(values).size === values.length;
}

function createPictureListSchema({ min, max }: Range): z.ZodType<PictureId[], PictureId[]> {
  const message = `Choose ${min} to ${max} pictures.`;
  return z
    .array(pictureFieldSchema, message)
    .min(min, message)
    .max(max, message)
    .refine(hasNoDuplicates, 'Choose each picture only once.');
}

const wordSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(
    new RegExp(`^[A-Z]{3,${WORD_GRID_SIZE}}$`),
    `Each word needs 3 to ${WORD_GRID_SIZE} letters from A to Z, with no spaces.`,
  );

const WORD_COUNT_MESSAGE = `Write ${wordCount.min} to ${wordCount.max} words.`;

export const gameDifficultySchema = z.enum(['easy', 'hard'], 'Choose easy or hard.');
export const gameSceneSchema = z.enum(['ocean', 'meadow', 'sunset', 'space'], 'Choose a scene.');

const puzzleFields = {
  durationSeconds: createIntegerSchema(durationSeconds.puzzle),
  difficulty: gameDifficultySchema,
};
const arcadeFields = { durationSeconds: createIntegerSchema(durationSeconds.arcade), scene: gameSceneSchema };

const gameSettingsSchema = z.discriminatedUnion(
  'engine',
  [
    z.object({
      engine: z.literal('pictureTiles'),
      ...puzzleFields,
      pictureIds: createPictureListSchema(pictureCount.pictureTiles),
    }),
    z.object({
      engine: z.literal('memoryPairs'),
      ...puzzleFields,
      pictureIds: createPictureListSchema(pictureCount.memoryPairs),
    }),
    z.object({
      engine: z.literal('wordSearch'),
      ...puzzleFields,
      words: z
        .array(wordSchema, WORD_COUNT_MESSAGE)
        .min(wordCount.min, WORD_COUNT_MESSAGE)
        .max(wordCount.max, WORD_COUNT_MESSAGE)
        .refine(hasNoDuplicates, 'Write each word only once.'),
    }),
    z.object({
      engine: z.literal('bubblePop'),
      ...arcadeFields,
      pictureIds: createPictureListSchema(pictureCount.bubblePop),
    }),
    z
      .object({
        engine: z.literal('fallingCatch'),
        ...arcadeFields,
        pictureIds: createPictureListSchema(pictureCount.fallingCatch),
        catcherPictureId: pictureFieldSchema,
        hazardPictureId: pictureFieldSchema,
      })
      .refine(({ pictureIds, hazardPictureId }) => !pictureIds.includes(hazardPictureId), {
        path: ['hazardPictureId'],
        error: 'The picture to dodge cannot also be a picture to catch.',
      }),
    z.object({
      engine: z.literal('towerStack'),
      ...arcadeFields,
      pictureIds: createPictureListSchema(pictureCount.towerStack),
    }),
  ],
  'Choose a type of game.',
);

export const gameDefinitionSchema = z.object({
  id: z
    .string('Write an id.')
    .max(60, 'Keep the id to 60 characters.')
    .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Use lowercase letters, digits and hyphens, like bubble-pop.'),
  title: createTextSchema(GAME_LIMITS.titleLength),
  description: createTextSchema(GAME_LIMITS.descriptionLength),
  topicId: topicFieldSchema,
  tags: tagListSchema,
  pictureId: pictureFieldSchema,
  maxScore: createIntegerSchema(GAME_LIMITS.maxScore).multipleOf(10, 'Use a multiple of 10.'),
  settings: gameSettingsSchema,
});

export type GameDefinition = z.infer<typeof gameDefinitionSchema>;
export type GameSettings = GameDefinition['settings'];
export type GameDifficulty = z.infer<typeof gameDifficultySchema>;
export type GameScene = z.infer<typeof gameSceneSchema>;
export type EngineId = GameSettings['engine'];
export type EngineSettings<Engine extends EngineId> = Extract<GameSettings, { engine: Engine }>;
