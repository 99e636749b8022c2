import { z } from 'zod';

import { timestampSchema } from '../documents';

export const MINUTES_IN_DAY = 24 * 60;
export const QUIET_HOURS_STEP_MINUTES = 30;

const minuteOfDaySchema = z
  .int()
  .min(0)
  .max(MINUTES_IN_DAY - 1)
  .multipleOf(QUIET_HOURS_STEP_MINUTES);

/** An IANA name. The server checks that it exists. */
export const timeZoneSchema = z.string().min(1).max(64);

/** Wall-clock times in `timeZone`. An `endMinute` below `startMinute` is on the next day. */
export const quietHoursSchema = z
  .object({ startMinute: minuteOfDaySchema, endMinute: minuteOfDaySchema, timeZone: timeZoneSchema })
  .refine(({ startMinute, endMinute }) => startMinute !== endMinute);

/** One occurrence of quiet hours, as instants, because `firestore.rules` has no time zones. */
export const quietWindowSchema = z.object({ startsAt: timestampSchema, endsAt: timestampSchema });

export type QuietHours = z.infer<typeof quietHoursSchema>;
export type QuietWindow = z.infer<typeof quietWindowSchema>;

export function isInQuietWindow(window: QuietWindow | null, now: number): boolean {
  return window !== null && window.startsAt <= now && now < window.endsAt;
}

/** Returns `minuteOfDay` as a 12-hour time: `8:00 pm`. */
export function formatMinuteOfDay(minuteOfDay: number): string {
  const hour = Math.floor(minuteOfDay / 60);
  const minute = String(minuteOfDay % 60).padStart(2, '0');
  return `${hour % 12 || 12}:${minute} ${hour < 12 ? 'am' : 'pm'}`;
}

export function formatQuietHours({ startMinute, endMinute }: QuietHours): string {
  return `${formatMinuteOfDay(startMinute)} to ${formatMinuteOfDay(endMinute)}`;
}
