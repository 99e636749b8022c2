import { z } from 'zod';

import { type FormErrors, getScreeningErrors } from '../catalogue/formErrors';
import { pictureIdSchema } from '../pictures';
import { parseTags } from '../posts/tags';
import { topicIdSchema } from '../topics';
import { foldText } from '../typedInput';

import { ENGINE_IDS, ENGINES, type GameKind } from './engines';
import { listGameTextFields } from './gameText';
import {
  type EngineId,
  type GameDefinition,
  gameDefinitionSchema,
  gameDifficultySchema,
  gameSceneSchema,
} from './schema';

const PUZZLE_MAX_SCORE = 1000;
/** Caps an arcade score in proportion to the round, a little above the launch games’ caps. */
const MAX_POINTS_PER_SECOND: Partial<Record<EngineId, number>> = {
  bubblePop: 30,
  fallingCatch: 70,
  towerStack: 70,
};

const EMPTY_FORM_FIELDS = {
  puzzle: { engine: 'wordSearch', durationText: '180' },
  arcade: { engine: 'bubblePop', durationText: '45' },
} as const;

/** A game being written. It holds the fields of every engine, so changing the engine loses nothing. */
export const gameFormSchema = z.object({
  engine: z.enum(ENGINE_IDS),
  title: z.string(),
  description: z.string(),
  topicId: topicIdSchema.nullable(),
  tagText: z.string(),
  pictureId: pictureIdSchema.nullable(),
  durationText: z.string(),
  difficulty: gameDifficultySchema,
  scene: gameSceneSchema,
  pictureIds: z.array(pictureIdSchema),
  catcherPictureId: pictureIdSchema.nullable(),
  hazardPictureId: pictureIdSchema.nullable(),
  wordText: z.string(),
});

export type GameForm = z.infer<typeof gameFormSchema>;

export function createEmptyGameForm(kind: GameKind): GameForm {
  return {
    ...EMPTY_FORM_FIELDS[kind],
    title: '',
    description: '',
    topicId: null,
    tagText: '',
    pictureId: null,
    difficulty: 'easy',
    scene: 'ocean',
    pictureIds: [],
    catcherPictureId: null,
    hazardPictureId: null,
    wordText: '',
  };
}

export function toGameForm({ settings, tags, ...fields }: GameDefinition): GameForm {
  return gameFormSchema.parse({
    ...createEmptyGameForm(ENGINES[settings.engine].kind),
    ...fields,
    ...settings,
    tagText: tags.map((tag) => `#${tag}`).join(' '),
    durationText: String(settings.durationSeconds),
    wordText: 'words' in settings ? settings.words.join(', ') : '',
  });
}

/** Splits a typed or pasted list into distinct words: `1. Café, t-rex` becomes `['CAFE', 'TREX']`. */
export function parseWords(text: string): string[] {
  const joinedText = foldText(text).replace(/['’-]/g, '');
  return [...new Set(joinedText.toUpperCase().match(/\p{L}+/gu))];
}

function getMaxScore(engine: EngineId, durationSeconds: number): number {
  const pointsPerSecond = MAX_POINTS_PER_SECOND[engine];
  return pointsPerSecond === undefined ? PUZZLE_MAX_SCORE : pointsPerSecond * durationSeconds;
}

/**
 * Applies the game schema and text screening. `definition` is null when there is any error. An error's
 * key is the name of its field in the definition or its settings, such as `title` or `words`.
 */
export function validateGameForm(
  id: string,
  form: GameForm,
): { definition: GameDefinition | null; errors: FormErrors } {
  const durationSeconds = Number(foldText(form.durationText));
  const words = form.engine === 'wordSearch' ? parseWords(form.wordText) : [];
  // The schema strips the fields that the engine does not use.
  const fields = {
    ...form,
    id,
    tags: parseTags(form.tagText),
    maxScore: getMaxScore(form.engine, durationSeconds),
    settings: { ...form, durationSeconds, words },
  };

  const errors = getScreeningErrors(listGameTextFields(fields));
  const { data, error } = gameDefinitionSchema.safeParse(fields);
  for (const { path, message } of error?.issues ?? []) {
    const [name, index] = path[0] === 'settings' ? path.slice(1) : path;
    const word = name === 'words' && typeof index === 'number' ? words[index] : undefined;
    errors[String(name)] ??= word ? `${word} doesn’t fit. ${message}` : message;
  }
  return { definition: data && Object.keys(errors).length === 0 ? data : null, errors };
}
