import fc from 'fast-check';

import { createRandom } from '../shared/random';

import { advanceBubbles, createBubbleState, popBubble, type BubbleState } from './rules';

const random = createRandom(1);

function createState(overrides: Partial<BubbleState> = {}): BubbleState {
  return {
    ...createBubbleState(['crab', 'whale'], random),
    bubbles: [
      { id: 101, pictureId: 'crab', x: 0.14, y: 0.5 },
      { id: 102, pictureId: 'whale', x: 0.38, y: 0.5 },
      { id: 103, pictureId: 'crab', x: 0.62, y: 0.5 },
    ],
    targetPictureId: 'crab',
    ...overrides,
  };
}

test('a matching bubble pops', () => {
  const { state, outcome } = popBubble(createState(), 101, random);

  expect([outcome, state.bubbles.map(({ id }) => id)]).toEqual(['popped', [102, 103]]);
});

test('a bubble pops only once', () => {
  const { state } = popBubble(createState(), 101, random);

  expect(popBubble(state, 101, random).outcome).toBe('ignored');
});

test('another picture is a mismatch', () => {
  expect(popBubble(createState(), 102, random).outcome).toBe('mismatch');
});

test('the sixth pop changes the target', () => {
  expect(popBubble(createState({ popCount: 5 }), 101, random).state.targetPictureId).toBe('whale');
});

test('the previous target is excused just after a change', () => {
  const { state } = popBubble(createState({ popCount: 5 }), 101, random);

  expect(popBubble(state, 103, random).outcome).toBe('ignored');
});

test('the previous target is a mismatch two seconds after a change', () => {
  const { state } = popBubble(createState({ popCount: 5 }), 101, random);

  expect(popBubble(advanceBubbles(state, 2, 0, random), 103, random).outcome).toBe('mismatch');
});

test('a target is always in the field', () => {
  const property = fc.property(fc.integer(), (seed) => {
    const seededRandom = createRandom(seed);
    let state = createBubbleState(['crab', 'whale', 'shark', 'seal', 'otter'], seededRandom);
    for (let step = 0; step < 400; step += 1) {
      state = advanceBubbles(state, 0.05, step / 400, seededRandom);
      const { bubbles, targetPictureId } = state;
      if (!bubbles.some(({ pictureId, y }) => pictureId === targetPictureId && y > 0 && y < 1)) return false;
    }
    return true;
  });

  fc.assert(property, { seed: 1, numRuns: 30 });
});
