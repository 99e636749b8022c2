type AgeBand = 'invalid' | 'child' | 'teen' | 'tooOld';

const MIN_AGE = 3;
const TEEN_AGE = 13;
const TOO_OLD_AGE = 15;
const MAX_AGE = 110;

/** In the birth month itself the birthday may still be ahead, so the younger age counts. */
function getAge(birthYear: number, birthMonth: number, now: Date): number {
  const monthCount = (now.getUTCFullYear() - birthYear) * 12 + (now.getUTCMonth() + 1 - birthMonth);
  return Math.floor((monthCount - 1) / 12);
}

/** `birthYearMonth` is `YYYY-MM`. */
export function getAgeBand(birthYearMonth: string, now: number): AgeBand {
  const match = /^(\d{4})-(0[1-9]|1[0-2])$/.exec(birthYearMonth);
  if (!match) return 'invalid';

  const age = getAge(Number(match[1]), Number(match[2]), new Date(now));
  if (age < MIN_AGE || age > MAX_AGE) return 'invalid';
  if (age < TEEN_AGE) return 'child';
  return age < TOO_OLD_AGE ? 'teen' : 'tooOld';
}
