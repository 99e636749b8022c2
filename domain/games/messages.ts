import { z } from 'zod';

import type { GameSettings } from './schema';

export interface GameAccessibility {
  uppercase: boolean;
  lowSaturation: boolean;
  reducedMotion: boolean;
}

/** Starts a game, discarding any game in progress. The same `seed` generates the same game. */
export interface StartGameMessage {
  type: 'start';
  settings: GameSettings;
  maxScore: number;
  /** A 32-bit integer. */
  seed: number;
  accessibility: GameAccessibility;
}

export type AppToGameMessage = StartGameMessage | { type: 'pause' } | { type: 'resume' };

const feedbackKindSchema = z.enum(['pop', 'correct', 'wrong']);

export const gameToAppMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('feedback'), kind: feedbackKindSchema }),
  z.object({ type: z.literal('finished'), score: z.int().nonnegative() }),
]);

export type FeedbackKind = z.infer<typeof feedbackKindSchema>;
export type GameToAppMessage = z.infer<typeof gameToAppMessageSchema>;

/** Returns the message in the text that a page sent, or null if it is not valid JSON of a known message. */
export function parseGameMessage(data: string): GameToAppMessage | null {
  try {
    return gameToAppMessageSchema.parse(JSON.parse(data));
  } catch {
    return null;
  }
}
