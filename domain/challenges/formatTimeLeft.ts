import { minutesInDay, minutesInHour, secondsInMinute } from 'date-fns/constants';

/** Returns the two largest units of `remainingMs`: "2d 3h left", "5h 12m left" or "4m 09s left". */
export function formatTimeLeft(remainingMs: number): string {
  if (remainingMs <= 0) return 'Time’s up!';
  const totalSeconds = Math.ceil(remainingMs / 1000);
  const totalMinutes = Math.floor(totalSeconds / secondsInMinute);
  const days = Math.floor(totalMinutes / minutesInDay);
  const hours = Math.floor((totalMinutes % minutesInDay) / minutesInHour);
  const minutes = totalMinutes % minutesInHour;

  if (days > 0) return `${days}d ${hours}h left`;
  if (hours > 0) return `${hours}h ${minutes}m left`;
  return `${minutes}m ${String(totalSeconds % secondsInMinute).padStart(2, '0')}s left`;
}
