import type { FeedbackKind } from '@/domain/games/messages';
import type { GameSettings } from '@/domain/games/schema';

import type { Effects } from './effects';
import type { Point } from './math';
import type { Random } from './random';

/** What the page gives an engine for one game. Each `origin` is in viewport pixels. */
export interface GameContext {
  random: Random;
  field: HTMLElement;
  /** The space between the timer and the score. */
  status: HTMLElement;
  effects: Effects;
  reducedMotion: boolean;
  sendFeedback: (kind: FeedbackKind) => void;
  /** Runs `action` after `seconds` of play, so a pause delays it and a replay discards it. */
  scheduleAction: (seconds: number, action: () => void) => void;
  awardPoints: (points: number, origin: Point) => void;
  deductTime: (seconds: number) => void;
  /** Scores a puzzle of which the fraction `progress` is done. */
  reportProgress: (progress: number, origin: Point) => void;
  /** Ends a puzzle; `accuracy` is 0 to 1. */
  reportSolved: (accuracy: number) => void;
}

export interface Game {
  /** Runs on each frame of play. `intensity` rises from 0 to 1 as the timer runs down. */
  update?: (elapsedSeconds: number, intensity: number) => void;
}

export type GameFactory<Settings extends GameSettings> = (settings: Settings, context: GameContext) => Game;
