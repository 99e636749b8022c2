import type { GameKind } from '@/domain/games/engines';

import { clamp } from './math';

const COUNTDOWN_SECONDS = 2.4;
const ENDING_SECONDS = 1.8;

/** The fractions of a puzzle's `maxScore` that its steps, its speed and its accuracy earn. */
const PUZZLE_WEIGHTS = { progress: 0.6, speed: 0.25, accuracy: 0.15 };

/** The timer and the score of one game, whatever its engine. */
export interface Session {
  phase: 'countdown' | 'playing' | 'ending' | 'finished';
  /** The time left in the `countdown` or `ending` phase. */
  phaseSeconds: number;
  durationSeconds: number;
  remainingSeconds: number;
  score: number;
  maxScore: number;
  endReason?: 'timeout' | 'solved' | 'maxScore';
}

export function createSession(kind: GameKind, durationSeconds: number, maxScore: number): Session {
  return {
    phase: kind === 'arcade' ? 'countdown' : 'playing',
    phaseSeconds: COUNTDOWN_SECONDS,
    durationSeconds,
    remainingSeconds: durationSeconds,
    score: 0,
    maxScore,
  };
}

function endSession(session: Session, endReason: Session['endReason']): Session {
  return { ...session, phase: 'ending', phaseSeconds: ENDING_SECONDS, endReason };
}

export function advanceSession(session: Session, elapsedSeconds: number): Session {
  if (session.phase === 'finished') return session;
  if (session.phase === 'playing') {
    const remainingSeconds = Math.max(0, session.remainingSeconds - elapsedSeconds);
    const next = { ...session, remainingSeconds };
    return remainingSeconds > 0 ? next : endSession(next, 'timeout');
  }
  const phaseSeconds = session.phaseSeconds - elapsedSeconds;
  if (phaseSeconds > 0) return { ...session, phaseSeconds };
  return { ...session, phase: session.phase === 'countdown' ? 'playing' : 'finished' };
}

/** Returns 3, 2 or 1 during the `countdown` phase. */
export function getCountdownNumber(session: Session): number {
  return Math.ceil((session.phaseSeconds / COUNTDOWN_SECONDS) * 3);
}

export function addPoints(session: Session, points: number): Session {
  if (session.phase !== 'playing') return session;
  const next = { ...session, score: Math.min(session.maxScore, session.score + points) };
  return next.score < session.maxScore ? next : endSession(next, 'maxScore');
}

/** Scores a puzzle of which the fraction `progress` is done, so an unfinished one still earns points. */
export function setPuzzleProgress(session: Session, progress: number): Session {
  if (session.phase !== 'playing') return session;
  return { ...session, score: Math.round(session.maxScore * PUZZLE_WEIGHTS.progress * progress) };
}

/** Ends a solved puzzle with a bonus for the time left and for `accuracy`, from 0 to 1. */
export function solvePuzzle(session: Session, accuracy: number): Session {
  if (session.phase !== 'playing') return session;
  const fraction =
    PUZZLE_WEIGHTS.progress +
    PUZZLE_WEIGHTS.speed * (session.remainingSeconds / session.durationSeconds) +
    PUZZLE_WEIGHTS.accuracy * clamp(accuracy, 0, 1);
  return endSession({ ...session, score: Math.round(session.maxScore * fraction) }, 'solved');
}
