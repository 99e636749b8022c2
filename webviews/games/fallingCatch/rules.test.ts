import { createRandom } from '../shared/random';

import {
  advanceCatch,
  createCatchState,
  resolveCollision,
  steerCatcher,
  type CatchState,
  type FallingItem,
} from './rules';

function resolveItem(item: Partial<FallingItem>, overrides: Partial<CatchState> = {}) {
  const items: FallingItem[] = [{ id: 1, kind: 'treat', x: 0.5, y: 0.8, ...item }];
  return resolveCollision({ ...createCatchState(), items, ...overrides });
}

test.each([
  { kind: 'treat', streak: 0, points: 10 },
  { kind: 'treat', streak: 5, points: 20 },
  { kind: 'treat', streak: 40, points: 30 },
  { kind: 'gift', streak: 0, points: 30 },
] as const)('a $kind after a streak of $streak earns $points', ({ kind, streak, points }) => {
  expect(resolveItem({ kind }, { streak }).event).toEqual({ type: 'caught', points });
});

test('a treat out of reach keeps falling', () => {
  expect(resolveItem({ x: 0.8 }).state.items).toHaveLength(1);
});

test('a missed treat ends the streak', () => {
  expect(resolveItem({ y: 1.2 }, { streak: 7 }).state.streak).toBe(0);
});

test('a dodged hazard keeps the streak', () => {
  expect(resolveItem({ kind: 'hazard', y: 1.2 }, { streak: 7 }).state.streak).toBe(7);
});

test('a hazard makes the catcher dizzy', () => {
  expect(resolveItem({ kind: 'hazard' }).state.dizzySeconds).toBe(1.2);
});

test('a dizzy catcher catches nothing', () => {
  expect(resolveItem({}, { dizzySeconds: 1 }).event).toBeUndefined();
});

test('the catcher stops at the edge of the field', () => {
  const state = advanceCatch(steerCatcher(createCatchState(), 4), 1, 0, createRandom(1));

  expect(state.catcherX).toBeCloseTo(0.88);
});

test('a game never opens with a hazard', () => {
  const state = advanceCatch(createCatchState(), 0.01, 0, () => 0);

  expect(state.items.map(({ kind }) => kind)).toEqual(['treat']);
});
