import { TZDate } from '@date-fns/tz';
import { isValid } from 'date-fns/isValid';

import type { QuietHours, QuietWindow } from '@/domain/accounts/quietHours';
import { CommandError } from '@/domain/errors';

/** Returns the instant at which clocks in `timeZone` show `minuteOfDay`, `dayOffset` days after `now`. */
export function getLocalTime(now: number, timeZone: string, dayOffset: number, minuteOfDay = 0): number {
  const today = new TZDate(now, timeZone);
  if (!isValid(today)) throw new CommandError('invalidRequest', `timeZone ${timeZone} is unknown.`);
  const [hour, minute] = [Math.floor(minuteOfDay / 60), minuteOfDay % 60];
  const day = today.getDate() + dayOffset;
  return new TZDate(today.getFullYear(), today.getMonth(), day, hour, minute, timeZone).getTime();
}

/** Returns the occurrence of `quietHours` that contains `now`, or else the next one. */
export function getQuietWindow({ startMinute, endMinute, timeZone }: QuietHours, now: number): QuietWindow {
  const endDayOffset = getLocalTime(now, timeZone, 0, endMinute) > now ? 0 : 1;
  const startDayOffset = startMinute < endMinute ? endDayOffset : endDayOffset - 1;
  return {
    startsAt: getLocalTime(now, timeZone, startDayOffset, startMinute),
    endsAt: getLocalTime(now, timeZone, endDayOffset, endMinute),
  };
}
