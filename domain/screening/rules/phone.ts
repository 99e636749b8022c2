import {
  areRoundNumbers,
  convertToDigits,
  getDigitGroups,
  isCounting,
  maskDatesAndTimes,
} from '../digitGroups';
import type { NormalizedText } from '../normalizeText';
import { createPhraseMatcher } from '../phrases';

export const MIN_PHONE_DIGIT_COUNT = 7;

export const hasCallingContext = createPhraseMatcher([
  '(call|text|ring|dial|phone|whatsapp|facetime) (me|us|it|this)',
  '(my|our|moms|dads|phone|cell|home|mobile) (number|digits) not(one|1|of)',
  '(my|moms|dads) (phone|cell|mobile) (is|starts|ends)',
  ['(starts|begins) with <number>', 'ends (with|in) <number>'],
  'area code | llamame | mi (numero|telefono|celular)',
]);

/** Punctuation and operators as they are spelled. */
const SEPARATOR_WORD =
  'dash|dot|hyphen|space|comma|point|slash|plus|minus|times|x|divided by|equals|dollars(?: and)?';
/** Digits separated by symbols, one letter or a `SEPARATOR_WORD`, so a sum or a price is one run. */
const DIGIT_RUN = new RegExp(`\\d(?:(?:[a-z]|[^a-z\\d]*(?:(?:${SEPARATOR_WORD})[^a-z\\d]*)?)\\d)*`, 'g');
/** A phone number's last groups, of 3 and 4 digits, with a few words between them. */
const CONNECTED_GROUPS = /(?<!\d)(?:\d{3})?\d{3}\D{1,12}\d{4}(?!\d)/g;

function isPhoneRun(run: string): boolean {
  const groups = getDigitGroups(run);
  if (groups.join('').length < MIN_PHONE_DIGIT_COUNT || areRoundNumbers(groups)) return false;
  // Single digits in order can be dialed; counting is evident only once it passes 9.
  return !(isCounting(groups) && groups.length > 3 && groups.some((group) => group.length > 1));
}

/** Returns `text.characters` with numbers as digits, and without dates and times. */
export function getNumericText(text: NormalizedText): string {
  return maskDatesAndTimes(convertToDigits(text.characters));
}

export function containsPhoneNumber(text: NormalizedText): boolean {
  const numericText = getNumericText(text);
  if (getDigitGroups(numericText).join('').length < MIN_PHONE_DIGIT_COUNT) return false;
  if (hasCallingContext(text)) return true;
  const runs = numericText.match(DIGIT_RUN) ?? [];
  const connectedRuns = numericText.replace(/(?<=\d)[ ,-](?=\d)/g, '').match(CONNECTED_GROUPS) ?? [];
  return [...runs, ...connectedRuns].some(isPhoneRun);
}
