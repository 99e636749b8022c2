import type { ScreeningResult } from './categories';
import { normalizeText } from './normalizeText';
import type { TextMatcher } from './phrases';
import { containsAddress } from './rules/address';
import { isChildAtRisk } from './rules/atRisk';
import { containsBullying } from './rules/bullying';
import { containsEmail } from './rules/email';
import { containsFullName } from './rules/fullName';
import { containsLink } from './rules/link';
import { containsPhoneNumber } from './rules/phone';
import { containsProfanity } from './rules/profanity';
import { containsSchool } from './rules/school';
import { containsSocialHandle } from './rules/socialHandle';
import { isUnsafeContact } from './rules/unsafeContact';

/**
 * In order of precedence. A `review` text is sent, so personal details and links come before it.
 * A `block` text never reaches a moderator, so insults and swearing come after it.
 */
const RULES: { matches: TextMatcher; result: ScreeningResult }[] = [
  { matches: containsEmail, result: { verdict: 'block', category: 'email' } },
  { matches: containsLink, result: { verdict: 'block', category: 'link' } },
  { matches: containsPhoneNumber, result: { verdict: 'block', category: 'phone' } },
  { matches: containsAddress, result: { verdict: 'block', category: 'address' } },
  { matches: containsSchool, result: { verdict: 'block', category: 'school' } },
  { matches: containsSocialHandle, result: { verdict: 'block', category: 'socialHandle' } },
  { matches: containsFullName, result: { verdict: 'block', category: 'fullName' } },
  { matches: isChildAtRisk, result: { verdict: 'review', category: 'atRisk' } },
  { matches: isUnsafeContact, result: { verdict: 'review', category: 'unsafeContact' } },
  { matches: containsBullying, result: { verdict: 'block', category: 'bullying' } },
  { matches: containsProfanity, result: { verdict: 'block', category: 'profanity' } },
];

/** Returns the result of highest precedence over the fields of one item, each screened separately. */
export function screenFields(texts: string[]): ScreeningResult {
  const normalizedTexts = texts.map(normalizeText);
  return RULES.find(({ matches }) => normalizedTexts.some(matches))?.result ?? { verdict: 'allow' };
}
