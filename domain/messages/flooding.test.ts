import { getFloodPauseMs } from './flooding';

const TEN_SEND_TIMES = [0, 1000, 2000, 3000, 4000, 5000, 6000, 7000, 8000, 9000];

test('the tenth message in 30 seconds needs no pause', () => {
  expect(getFloodPauseMs(TEN_SEND_TIMES.slice(1), 10_000)).toBe(0);
});

test('the eleventh message waits until the first leaves the window', () => {
  expect(getFloodPauseMs(TEN_SEND_TIMES, 10_000)).toBe(20_000);
});

test('the pause ends 30 seconds after the first message', () => {
  expect(getFloodPauseMs(TEN_SEND_TIMES, 30_000)).toBe(0);
});
