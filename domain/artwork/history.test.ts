import { createHistory, pushState, redoStep, undoStep } from './history';

function createCountingHistory(stepCount) {
  return Array.from({ length: stepCount }, (_, index) => index + 1).reduce(pushState, createHistory(0));
}

test('undo returns to the previous state', () => {
  expect(undoStep(createCountingHistory(2)).present).toBe(1);
});

test('redo restores the undone state', () => {
  expect(redoStep(undoStep(createCountingHistory(2))).present).toBe(2);
});

test('undo goes back 50 steps and no further', () => {
  const history = Array.from({ length: 60 }).reduce(undoStep, createCountingHistory(60));

  expect(history.present).toBe(10);
});

test('an edit after undo discards the redo steps', () => {
  const history = pushState(undoStep(createCountingHistory(2)), 7);

  expect(redoStep(history).present).toBe(7);
});

test('an edit that changes nothing adds no step', () => {
  expect(pushState(createCountingHistory(1), 1).past).toEqual([0]);
});
