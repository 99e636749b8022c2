import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** Formats `date` (YYYY-MM-DD) as "Mon, Jan 11", the same day in every device time zone. */
export function formatChallengeDate(date: string): string {
  return format(parseISO(date), 'EEE, MMM d');
}
