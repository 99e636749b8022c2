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

const OPERAND = '\\d{1,5}(?:\\.\\d{1,2})?';
const QUANTITY_FORMATS = [
  // 1500 - 275 =
  `(?<![\\d-])${OPERAND}(?: ?[-+x×*/÷] ?${OPERAND}){1,5} ?=`,
  // 1080 x 1920
  `(?<![\\d+x] ?)${OPERAND}(?: ?[+x×÷] ?| \\* )${OPERAND}(?! ?[\\d+x-])`,
  // rgb(255, 120, 200)
  'rgb\\W{1,2}\\d{1,3}(?:,? \\d{1,3}){2}(?!,? ?\\d)',
  // #224466
  '#[\\da-f]{6}\\b(?![ .-]?\\d)',
  // $12999.99
  `[$£€]${OPERAND}(?![ .-]?\\d)`,
  // 25000000
  '(?<!\\d[ .-]?)[1-9]\\d?0{5,}(?![ .-]?\\d)',
  // 1,250,500
  '(?<![\\d,])[1-9]\\d{0,2}(?:,\\d{3}){0,4},\\d00(?!,?\\d)',
  // 1,284,551 points
  '(?<![\\d,])[1-9]\\d{0,2}(?:,\\d{3}){1,4}(?= (?:points|pts|coins|gems|xp|gold|robux))',
  // score is 1,284,551
  '(?<=score\\D{1,8})[1-9]\\d{0,2}(?:,\\d{3}){1,4}(?!,?\\d)',
];
const QUANTITY = new RegExp(QUANTITY_FORMATS.join('|'), 'g');

/** Digits separated by anything but a word. */
const DIGIT_RUN = /\d(?:(?:[^a-z\d]*|[a-z]| (?:dash|dot|hyphen|space) )\d)*/g;
/** Groups of 3, 3 and 4 digits, or of 3 and 4 digits, joined by a connecting word. */
const CONNECTED_GROUPS = /(?<!\d)\d{3}(?:\W{1,3}(?:and )?then\W{1,3}|\D{1,12}\d{3}\D{1,12})\d{4}(?!\d)/g;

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
  const runs = numericText.replace(QUANTITY, ' quantity ').match(DIGIT_RUN) ?? [];
  const connectedRuns = numericText.replace(/(?<=\d)[ -](?=\d)/g, '').match(CONNECTED_GROUPS) ?? [];
  return [...runs, ...connectedRuns.filter((run) => !run.includes('='))].some(isPhoneRun);
}
