import type { PictureId } from '@/domain/pictures';

import { createRange, interpolate, type Point } from '../shared/math';
import { pickItem, type Random } from '../shared/random';

export const POINTS_PER_TARGET = 10;
const POPS_PER_TARGET = 6;
const TARGET_PROBABILITY = 0.3;
const MAX_DECOY_RUN = 3;
/** After the target changes, a finger may already be on its way to the previous one. */
const GRACE_SECONDS = 1.5;

// Distances are fractions of the field, and speeds are field heights a second.
const LANES = [0.14, 0.38, 0.62, 0.86];
const SPAWN_SPACING = 0.07;
const SPAWN_Y = 1.12;
const EXIT_Y = -0.12;
const SPEED = { start: 0.17, end: 0.4 };
const INITIAL_BUBBLE_COUNT = 12;

export interface Bubble extends Point {
  id: number;
  pictureId: PictureId;
}

export interface BubbleState {
  pictureIds: PictureId[];
  bubbles: Bubble[];
  /** The latest spawns, newest first, including those already popped. */
  recentSpawns: Bubble[];
  distanceSinceSpawn: number;
  targetPictureId: PictureId;
  popCount: number;
  previousTargetPictureId?: PictureId;
  graceSeconds: number;
}

type PopOutcome = 'popped' | 'ignored' | 'mismatch';

function pickDecoy({ pictureIds, targetPictureId }: BubbleState, random: Random): PictureId {
  return pickItem(
    pictureIds.filter((pictureId) => pictureId !== targetPictureId),
    random,
  );
}

function spawnBubble(state: BubbleState, random: Random): BubbleState {
  const { recentSpawns, targetPictureId } = state;
  // Skipping the last two lanes keeps bubbles in one lane from overlapping.
  const freeLanes = LANES.filter((x) => recentSpawns.slice(0, 2).every((spawn) => spawn.x !== x));
  const isTargetDue = recentSpawns.every(({ pictureId }) => pictureId !== targetPictureId);
  const bubble = {
    id: (recentSpawns[0]?.id ?? 0) + 1,
    pictureId: isTargetDue || random() < TARGET_PROBABILITY ? targetPictureId : pickDecoy(state, random),
    x: pickItem(freeLanes, random),
    y: SPAWN_Y,
  };
  return {
    ...state,
    bubbles: [...state.bubbles, bubble],
    recentSpawns: [bubble, ...recentSpawns].slice(0, MAX_DECOY_RUN),
    distanceSinceSpawn: 0,
  };
}

function raiseBubbles(state: BubbleState, distance: number, random: Random): BubbleState {
  const next = {
    ...state,
    bubbles: state.bubbles
      .map((bubble) => ({ ...bubble, y: bubble.y - distance }))
      .filter(({ y }) => y > EXIT_Y),
    distanceSinceSpawn: state.distanceSinceSpawn + distance,
  };
  return next.distanceSinceSpawn < SPAWN_SPACING ? next : spawnBubble(next, random);
}

export function createBubbleState(pictureIds: PictureId[], random: Random): BubbleState {
  const emptyState: BubbleState = {
    pictureIds,
    bubbles: [],
    recentSpawns: [],
    distanceSinceSpawn: 0,
    targetPictureId: pickItem(pictureIds, random),
    popCount: 0,
    graceSeconds: 0,
  };
  return createRange(INITIAL_BUBBLE_COUNT).reduce(
    (state) => raiseBubbles(state, SPAWN_SPACING, random),
    emptyState,
  );
}

export function advanceBubbles(
  state: BubbleState,
  elapsedSeconds: number,
  intensity: number,
  random: Random,
): BubbleState {
  const distance = interpolate(SPEED.start, SPEED.end, intensity) * elapsedSeconds;
  return raiseBubbles({ ...state, graceSeconds: state.graceSeconds - elapsedSeconds }, distance, random);
}

export function popBubble(
  state: BubbleState,
  bubbleId: number,
  random: Random,
): { state: BubbleState; outcome: PopOutcome } {
  const bubble = state.bubbles.find(({ id }) => id === bubbleId);
  if (!bubble) return { state, outcome: 'ignored' };
  if (bubble.pictureId !== state.targetPictureId) {
    const isExcused = state.graceSeconds > 0 && bubble.pictureId === state.previousTargetPictureId;
    return { state, outcome: isExcused ? 'ignored' : 'mismatch' };
  }
  const next = {
    ...state,
    bubbles: state.bubbles.filter((other) => other !== bubble),
    popCount: state.popCount + 1,
  };
  if (next.popCount % POPS_PER_TARGET !== 0) return { state: next, outcome: 'popped' };
  return {
    state: {
      ...next,
      targetPictureId: pickDecoy(state, random),
      previousTargetPictureId: state.targetPictureId,
      graceSeconds: GRACE_SECONDS,
    },
    outcome: 'popped',
  };
}
