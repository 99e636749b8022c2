import { clamp, interpolate, type Point } from '../shared/math';
import type { Random } from '../shared/random';

const POINTS = { treat: 10, gift: 30 };
export const CATCHES_PER_MULTIPLIER = 5;
export const MAX_MULTIPLIER = 3;
const DIZZY_SECONDS = 1.2;
const OPENING_TREAT_COUNT = 3;
const GIFT_PROBABILITY = 0.06;
const HAZARD_PROBABILITY = { start: 0.12, end: 0.3 };

// Distances are fractions of the field, and speeds are field heights a second.
export const CATCHER_Y = 0.86;
const CATCH_ZONE = { top: 0.78, bottom: 0.88 };
/** A hazard has to be closer than a treat to count, which favors the player. */
const CATCH_REACH = { treat: 0.16, gift: 0.16, hazard: 0.11 };
const EDGE_MARGIN = 0.12;
const SPAWN_Y = -0.1;
const EXIT_Y = 1.1;
const SPAWN_SPACING = 0.26;
const SPEED = { start: 0.38, end: 0.85 };
/** The rate at which the catcher closes the distance to the finger, per second. */
const FOLLOW_RATE = 20;

export interface FallingItem extends Point {
  id: number;
  kind: 'treat' | 'gift' | 'hazard';
}

export interface CatchState {
  items: FallingItem[];
  spawnCount: number;
  distanceSinceSpawn: number;
  catcherX: number;
  targetX: number;
  streak: number;
  dizzySeconds: number;
}

export type CatchEvent = { type: 'caught'; points: number } | { type: 'hit' } | { type: 'missed' };

export function createCatchState(): CatchState {
  return {
    items: [],
    spawnCount: 0,
    distanceSinceSpawn: SPAWN_SPACING,
    catcherX: 0.5,
    targetX: 0.5,
    streak: 0,
    dizzySeconds: 0,
  };
}

export function getMultiplier(streak: number): number {
  return Math.min(MAX_MULTIPLIER, 1 + Math.floor(streak / CATCHES_PER_MULTIPLIER));
}

export function steerCatcher(state: CatchState, x: number): CatchState {
  return { ...state, targetX: clamp(x, EDGE_MARGIN, 1 - EDGE_MARGIN) };
}

function pickKind(intensity: number, random: Random): FallingItem['kind'] {
  if (random() < interpolate(HAZARD_PROBABILITY.start, HAZARD_PROBABILITY.end, intensity)) return 'hazard';
  return random() < GIFT_PROBABILITY ? 'gift' : 'treat';
}

export function advanceCatch(
  state: CatchState,
  elapsedSeconds: number,
  intensity: number,
  random: Random,
): CatchState {
  const distance = interpolate(SPEED.start, SPEED.end, intensity) * elapsedSeconds;
  const next = {
    ...state,
    items: state.items.map((item) => ({ ...item, y: item.y + distance })),
    distanceSinceSpawn: state.distanceSinceSpawn + distance,
    catcherX: interpolate(state.catcherX, state.targetX, 1 - Math.exp(-FOLLOW_RATE * elapsedSeconds)),
    dizzySeconds: Math.max(0, state.dizzySeconds - elapsedSeconds),
  };
  if (next.distanceSinceSpawn < SPAWN_SPACING) return next;
  const item: FallingItem = {
    id: state.spawnCount,
    kind: state.spawnCount < OPENING_TREAT_COUNT ? 'treat' : pickKind(intensity, random),
    x: interpolate(EDGE_MARGIN, 1 - EDGE_MARGIN, random()),
    y: SPAWN_Y,
  };
  return { ...next, items: [...next.items, item], spawnCount: state.spawnCount + 1, distanceSinceSpawn: 0 };
}

function isTouchingCatcher({ kind, x, y }: FallingItem, state: CatchState): boolean {
  const isInZone = y >= CATCH_ZONE.top && y <= CATCH_ZONE.bottom;
  return state.dizzySeconds === 0 && isInZone && Math.abs(x - state.catcherX) <= CATCH_REACH[kind];
}

/** Removes the lowest item that touches the catcher or has left the field, and reports the result. */
export function resolveCollision(state: CatchState): { state: CatchState; event?: CatchEvent } {
  const item = state.items.find((candidate) => candidate.y > EXIT_Y || isTouchingCatcher(candidate, state));
  if (!item) return { state };
  const next = { ...state, items: state.items.filter((other) => other !== item) };
  if (item.y > EXIT_Y) {
    return item.kind === 'hazard'
      ? { state: next }
      : { state: { ...next, streak: 0 }, event: { type: 'missed' } };
  }
  if (item.kind === 'hazard') {
    return { state: { ...next, streak: 0, dizzySeconds: DIZZY_SECONDS }, event: { type: 'hit' } };
  }
  return {
    state: { ...next, streak: state.streak + 1 },
    event: { type: 'caught', points: POINTS[item.kind] * getMultiplier(state.streak) },
  };
}
