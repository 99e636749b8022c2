import { clamp, interpolate } from '../shared/math';

const POINTS_PER_BLOCK = 10;
const POINTS_PER_PERFECT_DROP = 20;
const MAX_REWARDED_STREAK = 3;

// Distances are fractions of the field's width, and speeds are widths a second.
const MAX_WIDTH = 0.5;
const MIN_WIDTH = 0.18;
const PERFECT_TOLERANCE = 0.03;
const PERFECT_GROWTH = 0.04;
const SPEED = { start: 0.45, end: 0.95 };

export interface Block {
  centerX: number;
  width: number;
}

export interface TowerState {
  topBlock: Block;
  /** The number of blocks above the base. */
  floorCount: number;
  movingBlock: Block;
  direction: -1 | 1;
  perfectStreak: number;
}

interface DropResult {
  state: TowerState;
  outcome: 'perfect' | 'trimmed' | 'missed';
  points: number;
  /** The part of the dropped block that falls off the tower. */
  offcut?: Block;
}

/** A block enters at the edge farther from the tower, so tapping without aiming scores nothing. */
function spawnBlock(topBlock: Block, floorCount: number, perfectStreak: number): TowerState {
  const isFromLeft = topBlock.centerX >= 0.5;
  return {
    topBlock,
    floorCount,
    perfectStreak,
    movingBlock: { centerX: isFromLeft ? 0 : 1, width: topBlock.width },
    direction: isFromLeft ? 1 : -1,
  };
}

function createBlock(centerX: number, width: number): Block {
  const boundedWidth = clamp(width, MIN_WIDTH, MAX_WIDTH);
  return { centerX: clamp(centerX, boundedWidth / 2, 1 - boundedWidth / 2), width: boundedWidth };
}

export function createTowerState(): TowerState {
  return spawnBlock(createBlock(0.5, MAX_WIDTH), 0, 0);
}

export function advanceTower(state: TowerState, elapsedSeconds: number, intensity: number): TowerState {
  const distance = interpolate(SPEED.start, SPEED.end, intensity) * elapsedSeconds;
  const centerX = clamp(state.movingBlock.centerX + state.direction * distance, 0, 1);
  const next = { ...state, movingBlock: { ...state.movingBlock, centerX } };
  if (centerX === 0) return { ...next, direction: 1 };
  if (centerX === 1) return { ...next, direction: -1 };
  return next;
}

export function dropBlock({ topBlock, movingBlock, floorCount, perfectStreak }: TowerState): DropResult {
  const offset = movingBlock.centerX - topBlock.centerX;
  const overhang = Math.abs(offset);

  if (overhang <= PERFECT_TOLERANCE) {
    const streak = perfectStreak + 1;
    return {
      state: spawnBlock(
        createBlock(topBlock.centerX, topBlock.width + PERFECT_GROWTH),
        floorCount + 1,
        streak,
      ),
      outcome: 'perfect',
      points: POINTS_PER_BLOCK + POINTS_PER_PERFECT_DROP * Math.min(streak, MAX_REWARDED_STREAK),
    };
  }
  if (overhang >= topBlock.width) {
    return { state: spawnBlock(topBlock, floorCount, 0), outcome: 'missed', points: 0, offcut: movingBlock };
  }
  return {
    state: spawnBlock(
      createBlock(topBlock.centerX + offset / 2, topBlock.width - overhang),
      floorCount + 1,
      0,
    ),
    outcome: 'trimmed',
    points: POINTS_PER_BLOCK,
    offcut: {
      centerX: topBlock.centerX + (Math.sign(offset) * topBlock.width + offset) / 2,
      width: overhang,
    },
  };
}
