import { differenceInDays } from 'date-fns/differenceInDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';

const DAYS_IN_WEEK = 7;

export function formatTimeAgo(time: number, now = Date.now()): string {
  const dayCount = differenceInDays(now, time);
  if (dayCount >= DAYS_IN_WEEK) return format(time, 'MMM d');
  if (dayCount >= 1) return dayCount === 1 ? '1 day ago' : `${dayCount} days ago`;

  const hourCount = differenceInHours(now, time);
  if (hourCount >= 1) return hourCount === 1 ? '1 hour ago' : `${hourCount} hours ago`;

  const minuteCount = differenceInMinutes(now, time);
  return minuteCount >= 1 ? `${minuteCount} min ago` : 'Just now';
}
