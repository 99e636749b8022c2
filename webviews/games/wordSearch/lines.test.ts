import { FULL_LINES, snapLine } from './lines';

test('a drag that drifts by one row snaps to the row', () => {
  expect(snapLine(0, 12)).toEqual([0, 1, 2, 3, 4]);
});

test('a drag near a diagonal snaps to the diagonal', () => {
  expect(snapLine(0, 19)).toEqual([0, 9, 18, 27]);
});

test('a snapped line stops at the edge of the grid', () => {
  expect(snapLine(5, 31)).toEqual([5, 14, 23]);
});

test('8 rows, 8 columns and 30 diagonals are each read both ways', () => {
  expect(FULL_LINES).toHaveLength(92);
});
