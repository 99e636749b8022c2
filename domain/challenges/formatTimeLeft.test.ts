import { formatTimeLeft } from './formatTimeLeft';

test.each([
  [183_600_000, '2d 3h left'],
  [18_720_000, '5h 12m left'],
  [3_600_000, '1h 0m left'],
  [249_000, '4m 09s left'],
  [1, '0m 01s left'],
  [0, 'Time’s up!'],
])('%d ms reads as "%s"', (remainingMs, expectedText) => {
  expect(formatTimeLeft(remainingMs)).toBe(expectedText);
});
