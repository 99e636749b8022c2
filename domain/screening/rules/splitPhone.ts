import { areRoundNumbers, getDigitGroups, isCounting } from '../digitGroups';
import type { NormalizedText } from '../normalizeText';
import { createPhraseMatcher, matchAny } from '../phrases';
import { getNumericText, hasCallingContext, MIN_PHONE_DIGIT_COUNT } from './phone';

const CONNECTING_WORD =
  /\b(?:and|then|next|last|first|ok|so|it'?s|it|is|the|rest|part|ends|starts|with|in|dash|plus|finally|now|after|that)\b/g;

const hasScoreContext = createPhraseMatcher([
  matchAny(
    'score, scores, highscore, points, level, coins, record, streak, guess, count, counting, answer, answers, rolled',
  ),
]);

/** Whether `text` has no content besides digits and connecting words. */
function isFragment(text: NormalizedText): boolean {
  return !/[a-z=+]{2}|=/.test(getNumericText(text).replace(CONNECTING_WORD, ''));
}

/** Returns the digit groups of the fewest latest `texts` that reach a phone number's length, or none. */
function getLatestGroups(texts: NormalizedText[]): string[] {
  let groups: string[] = [];
  for (const text of [...texts].reverse()) {
    groups = [...getDigitGroups(getNumericText(text)), ...groups];
    if (groups.join('').length >= MIN_PHONE_DIGIT_COUNT) return groups;
  }
  return [];
}

function getTrailingFragments(texts: NormalizedText[]): NormalizedText[] {
  return texts.slice(texts.map(isFragment).lastIndexOf(false) + 1);
}

/** Whether the last of `texts` completes a phone number that the earlier ones begin. */
export function completesPhoneNumber(texts: NormalizedText[]): boolean {
  const digitCount = getLatestDigitCount(texts);
  // A text with that many digits has already passed the single-text rule, as a calculation for example.
  if (digitCount === 0 || digitCount >= MIN_PHONE_DIGIT_COUNT) return false;
  if (
    texts.some(hasCallingContext) &&
    getLatestGroups(texts.filter((text) => isFragment(text) || hasCallingContext(text))).length > 0
  )
    return true;

  const groups = getLatestGroups(getTrailingFragments(texts));
  if (groups.length === 0 || isCounting(groups) || areRoundNumbers(groups)) return false;
  // No score starts with 0.
  if (groups.some((group) => /^0\d/.test(group))) return true;
  return !texts.some(hasScoreContext) && !groups.every((group) => group.length >= 4);
}

function getLatestDigitCount(texts: NormalizedText[]): number {
  return texts.slice(-1).map(getNumericText).flatMap(getDigitGroups).join('').length;
}
