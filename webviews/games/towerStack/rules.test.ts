import fc from 'fast-check';

import { advanceTower, createTowerState, dropBlock, type TowerState } from './rules';

function dropAt(centerX: number, state: TowerState = createTowerState()) {
  return dropBlock({ ...state, movingBlock: { ...state.movingBlock, centerX } });
}

test('an overhanging block is trimmed to the tower', () => {
  expect(dropAt(0.625).state.topBlock).toEqual({ centerX: 0.5625, width: 0.375 });
});

test('the overhang falls off', () => {
  expect(dropAt(0.625).offcut).toEqual({ centerX: 0.8125, width: 0.125 });
});

test('a trimmed block earns 10 points', () => {
  expect(dropAt(0.625).points).toBe(10);
});

test.each([
  [0, 30],
  [1, 50],
  [9, 70],
])('a perfect drop after %i others earns %i points', (perfectStreak, points) => {
  expect(dropAt(0.51, { ...createTowerState(), perfectStreak }).points).toBe(points);
});

test('a perfect drop widens a trimmed tower', () => {
  const { state } = dropAt(0.625);

  expect(dropAt(0.5625, state).state.topBlock.width).toBeCloseTo(0.415);
});

test('a miss leaves the tower standing', () => {
  expect(dropAt(0)).toMatchObject({ outcome: 'missed', points: 0, state: { topBlock: { width: 0.5 } } });
});

test('the moving block turns around at the edge', () => {
  expect(advanceTower(createTowerState(), 5, 0)).toMatchObject({
    direction: -1,
    movingBlock: { centerX: 1 },
  });
});

test('the tower always stays wide enough to build on', () => {
  const property = fc.property(
    fc.array(fc.double({ min: 0, max: 1, noNaN: true }), { maxLength: 40 }),
    (drops) => {
      const { topBlock } = drops.reduce((state, centerX) => dropAt(centerX, state).state, createTowerState());
      return topBlock.width >= 0.18;
    },
  );

  fc.assert(property, { seed: 1 });
});
