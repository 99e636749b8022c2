import { z } from 'zod';

import { ENGINES } from './engines';
import { type GameDefinition, gameDefinitionSchema } from './schema';

/** `games/{id}`. Members can read a game, and submit scores for it, only while it is `published`. */
export const gameSchema = gameDefinitionSchema.extend({
  kind: z.enum(['puzzle', 'arcade']),
  /** The engine's page, relative to the functions' origin. */
  bundleUrl: z.string().regex(/^serveContent\/\w+\.html$/),
  state: z.enum(['published', 'withdrawn']),
  /** Set when a moderator saves the game, after which a catalogue import skips it. */
  isStaffEdited: z.boolean().optional(),
});

export type Game = z.infer<typeof gameSchema>;

/** Returns `definition` as a published game, with the fields that its engine determines. */
export function buildGame(definition: GameDefinition): Game {
  const { engine } = definition.settings;
  return {
    ...definition,
    kind: ENGINES[engine].kind,
    bundleUrl: `serveContent/${engine}.html`,
    state: 'published',
  };
}
