const DIGITS_BY_WORD = new Map(
  [
    'zero oh cero',
    'one uno',
    'two dos dois deux',
    'three tres trois',
    'four cuatro quatro quatre',
    'five cinco cinq',
    'six seis',
    'seven siete sete sept',
    'eight ocho oito huit',
    'nine nueve nove neuf niner',
    ...'ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(' '),
  ].flatMap((words, value) => words.split(' ').map((word): [string, string] => [word, String(value)])),
);
const TENS_WORDS = ['twenty', 'thirty', 'forty', 'fifty', 'sixty', 'seventy', 'eighty', 'ninety'];
const DIGITS_BY_HOMOPHONE: Record<string, string> = {
  o: '0',
  won: '1',
  to: '2',
  too: '2',
  tree: '3',
  for: '4',
  ate: '8',
};

/** Longest first, so that "sixteen" is not read as "six". */
const NUMBER_WORD = new RegExp(
  [...DIGITS_BY_WORD.keys(), ...TENS_WORDS].sort((a, b) => b.length - a.length).join('|'),
  'g',
);
/** A homophone counts only between single digits, so "100 to 2000" keeps its meaning. */
const HOMOPHONE = new RegExp(
  `(?<=\\b\\d[ -])(?:${Object.keys(DIGITS_BY_HOMOPHONE).join('|')})(?=[ -]\\d\\b)`,
  'g',
);

/** Converts a word that consists only of number words, such as "five" or "fivefivefive". */
function convertNumberWord(word: string): string {
  if (word.replace(NUMBER_WORD, '') !== '') return word;
  // "~" stands for the units digit of a tens word until the next word is known.
  return word.replace(NUMBER_WORD, (part) => DIGITS_BY_WORD.get(part) ?? `${TENS_WORDS.indexOf(part) + 2}~`);
}

/** Converts the letters of a token such as "2o2" that stand for 0 and 1. */
function convertLookalikes(token: string): string {
  return /\d/.test(token) ? token.replace(/o/g, '0').replace(/[li]/g, '1') : token;
}

/** Restores the zeros of a spelled number: "5 million 1 hundred 4 thousand 9" becomes "5,104,009". */
function expandMagnitudes(text: string): string {
  return text
    .replace(
      /\b(\d) hundred(?: (?:and )?(\d\d?)\b)?/g,
      (_match, hundreds: string, rest: string = '') => hundreds + rest.padStart(2, '0'),
    )
    .replace(
      /(?<=\d) (?:billion|million|thousand),? (?:and )?(\d{1,3})\b/g,
      (_match, group: string) => `,${group.padStart(3, '0')}`,
    );
}

/** Rewrites spelled and disguised numbers in `characters` with digits. */
export function convertToDigits(characters: string): string {
  const digitText = characters
    .replace(/~/g, '-')
    .replace(/\b[\doli]+\b/g, convertLookalikes)
    .replace(/[a-z]+/g, convertNumberWord)
    .replace(/~(?:[ -]?([1-9])(?![\d~]))?/g, (_match, units?: string) => units ?? '0')
    .replace(/\b(double|triple) (\d|o)\b/g, (_match, word: string, digit: string) =>
      digit.replace('o', '0').repeat(word === 'double' ? 2 : 3),
    )
    .replace(HOMOPHONE, (word) => DIGITS_BY_HOMOPHONE[word] ?? word);
  return expandMagnitudes(digitText);
}

const DAY = '(?:0?[1-9]|[12]\\d|3[01])';
const MONTH = '(?:0?[1-9]|1[0-2])';
const YEAR = '(?:19|20)\\d\\d';
const HISTORICAL_YEAR = '1[4-9]\\d\\d';
const MONTH_NAME = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}';
/** Times with any minutes can carry a number, as in "5:55 12:34". */
const QUARTER_HOUR = '(?:1?\\d|2[0-3]):(?:00|15|30|45)';
const DATE_AND_TIME_FORMATS = [
  `${MONTH}[/.-]${DAY}[/.-]${YEAR}`,
  `${DAY}[/.-]${MONTH}[/.-]${YEAR}`,
  `${YEAR}[/.-]${MONTH}[/.-]${DAY}`,
  `${MONTH}/${DAY}/\\d\\d`,
  `${MONTH_NAME} ${DAY}(?: ?- ?${DAY})?,? ${YEAR}`,
  `${YEAR}(?:(?: ?[-–/] ?|,? )${YEAR}){1,9}`,
  `${HISTORICAL_YEAR} ?[-–] ?${HISTORICAL_YEAR}`,
  `${QUARTER_HOUR}(?: ?[-–] ?${QUARTER_HOUR})?`,
];
/** A date that touches more digits, as in "5-12-2025-77", is not evident. */
const DATE_OR_TIME = new RegExp(`(?<!\\d[/.:-]?)(?:${DATE_AND_TIME_FORMATS.join('|')})(?![/.:-]?\\d)`, 'g');

/** Replaces evident dates, years in sequence and times on a quarter hour with a word. */
export function maskDatesAndTimes(text: string): string {
  return text.replace(DATE_OR_TIME, ' date ');
}

const MAX_COUNTED_VALUE = 1000;

/** "1,000,000" is one group. */
export function getDigitGroups(text: string): string[] {
  return text.replace(/(?<=\d),(?=\d{3}(?!\d))/g, '').match(/\d+/g) ?? [];
}

/** Whether at least three `groups` rise or fall by one constant step, which leaves no digit free. */
export function isCounting(groups: string[]): boolean {
  const steps = groups.slice(1).map((group, index) => Number(group) - Number(groups[index]));
  const areShort = groups.every((group) => Number(group) <= MAX_COUNTED_VALUE);
  return areShort && steps.length >= 2 && steps[0] !== 0 && steps.every((step) => step === steps[0]);
}

/** Whether each of `groups` is one or two digits followed by two or more zeros. */
export function areRoundNumbers(groups: string[]): boolean {
  return groups.every((group) => /^[1-9]\d?0{2,}$/.test(group));
}
