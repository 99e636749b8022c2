// Server only: @date-fns/tz depends on Intl time zone data, which Hermes does not reliably provide.
import { tz } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';

export type ChallengeWindow = {
  /** The calendar date in the challenge's time zone, as YYYY-MM-DD. */
  date: string;
  /** Epoch milliseconds, inclusive. */
  opensAt: number;
  /** Epoch milliseconds, exclusive: the next challenge's `opensAt`. */
  closesAt: number;
};

/** Returns the local day that contains `now` (epoch milliseconds) in the IANA zone `timeZone`. */
export function getChallengeWindow(now: number, timeZone: string): ChallengeWindow {
  const dayStart = startOfDay(now, { in: tz(timeZone) });
  if (!isValid(dayStart)) throw new RangeError(`Invalid now (${now}) or timeZone ("${timeZone}").`);

  // Where daylight saving skips midnight, `dayStart` is 01:00, so the next day is truncated again.
  const nextDayStart = startOfDay(addDays(dayStart, 1));
  return {
    date: format(dayStart, 'yyyy-MM-dd'),
    opensAt: dayStart.getTime(),
    closesAt: nextDayStart.getTime(),
  };
}

/** Returns the prompt index for `date` (YYYY-MM-DD). Any `promptCount` days in a row have no repeat. */
export function getPromptIndex(date: string, promptCount: number): number {
  if (!Number.isInteger(promptCount) || promptCount < 1) {
    throw new RangeError(`promptCount must be a positive integer, received ${promptCount}.`);
  }
  const daysSinceEpoch = differenceInCalendarDays(parseISO(date), parseISO('1970-01-01'));
  if (Number.isNaN(daysSinceEpoch) || daysSinceEpoch < 0) {
    throw new RangeError(`date must be YYYY-MM-DD, in 1970 or later, received "${date}".`);
  }
  return daysSinceEpoch % promptCount;
}

/** Returns the windows of the `dayCount` local days after the one that contains `now`. */
export function listUpcomingWindows(now: number, timeZone: string, dayCount: number): ChallengeWindow[] {
  const windows: ChallengeWindow[] = [];
  let window = getChallengeWindow(now, timeZone);
  while (windows.length < dayCount) {
    window = getChallengeWindow(window.closesAt, timeZone);
    windows.push(window);
  }
  return windows;
}
