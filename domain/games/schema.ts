import { z } from 'zod';

import { createTextSchema, pictureFieldSchema, tagListSchema, topicFieldSchema } from '../catalogue/fields';
import type { PictureId } from '../pictures';
import { WORD_GRID_SIZE } from './engines';

function createIntegerSchema(min: number, max: number): z.ZodNumber {
  const message = `Use a whole number from ${min} to ${max}.`;
  return z.int(message).min(min, message).max(max, message);
}

function hasNoDuplicates(values: string[]): boolean {
  return new Set(values).size === values.length;
}

function createPictureListSchema(min: number, max: number): z.ZodType<PictureId[], PictureId[]> {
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

const WORD_COUNT_MESSAGE = 'Write 6 to 20 words.';

export const gameDifficultySchema = z.enum(['easy', 'hard'], 'Choose easy or hard.');
export const gameSceneSchema = z.enum(['ocean', 'meadow', 'sunset', 'space'], 'Choose a scene.');

const puzzleFields = { durationSeconds: createIntegerSchema(60, 600), difficulty: gameDifficultySchema };
const arcadeFields = { durationSeconds: createIntegerSchema(20, 120), scene: gameSceneSchema };

const gameSettingsSchema = z.discriminatedUnion(
  'engine',
  [
    z.object({
      engine: z.literal('pictureTiles'),
      ...puzzleFields,
      pictureIds: createPictureListSchema(9, 16),
    }),
    z.object({
      engine: z.literal('memoryPairs'),
      ...puzzleFields,
      pictureIds: createPictureListSchema(10, 16),
    }),
    z.object({
      engine: z.literal('wordSearch'),
      ...puzzleFields,
      words: z
        .array(wordSchema, WORD_COUNT_MESSAGE)
        .min(6, WORD_COUNT_MESSAGE)
        .max(20, WORD_COUNT_MESSAGE)
        .refine(hasNoDuplicates, 'Write each word only once.'),
    }),
    z.object({
      engine: z.literal('bubblePop'),
      ...arcadeFields,
      pictureIds: createPictureListSchema(3, 8),
    }),
    z
      .object({
        engine: z.literal('fallingCatch'),
        ...arcadeFields,
        pictureIds: createPictureListSchema(3, 8),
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
      pictureIds: createPictureListSchema(3, 8),
    }),
  ],
  'Choose a type of game.',
);

export const gameDefinitionSchema = z.object({
  id: z
    .string('Write an id.')
    .max(60, 'Keep the id to 60 characters.')
    .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Use lowercase letters, digits and hyphens, like bubble-pop.'),
  title: createTextSchema(30),
  description: createTextSchema(80),
  topicId: topicFieldSchema,
  tags: tagListSchema,
  pictureId: pictureFieldSchema,
  maxScore: createIntegerSchema(100, 10_000).multipleOf(10, 'Use a multiple of 10.'),
  settings: gameSettingsSchema,
});

export type GameDefinition = z.infer<typeof gameDefinitionSchema>;
export type GameSettings = GameDefinition['settings'];
export type GameDifficulty = z.infer<typeof gameDifficultySchema>;
export type GameScene = z.infer<typeof gameSceneSchema>;
export type EngineId = GameSettings['engine'];
export type EngineSettings<Engine extends EngineId> = Extract<GameSettings, { engine: Engine }>;
