import { format, parseISO } from 'date-fns';

/** Formats `date` (YYYY-MM-DD) as "Mon, Jan 11", the same day in every device time zone. */
export function formatChallengeDate(date: string): string {
  return format(parseISO(date), 'EEE, MMM d');
}
