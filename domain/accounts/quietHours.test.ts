import { formatMinuteOfDay, isInQuietWindow, quietHoursSchema } from './quietHours';

test.each([
  [0, '12:00 am'],
  [450, '7:30 am'],
  [720, '12:00 pm'],
  [1200, '8:00 pm'],
])('minute %i reads %s', (minuteOfDay, expectedText) => {
  expect(formatMinuteOfDay(minuteOfDay)).toBe(expectedText);
});

test('a window includes its start and excludes its end', () => {
  const window = { startsAt: 10, endsAt: 20 };

  expect([9, 10, 19, 20].map((now) => isInQuietWindow(window, now))).toEqual([false, true, true, false]);
});

test('quiet hours cannot start when they end', () => {
  expect(quietHoursSchema.safeParse({ startMinute: 60, endMinute: 60, timeZone: 'UTC' }).success).toBe(false);
});
