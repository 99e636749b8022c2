import { resolveConfusablesTransformer } from './obscenity';
import { COMMON_WORDS } from './vocabulary/commonWords';
import { STANDARD_SPELLINGS } from './vocabulary/standardSpellings';

export interface NormalizedText {
  /** Lower case with punctuation, after `foldCharacters`, without the digits of mentions. */
  characters: string;
  /**
   * Standard spellings with one space around every token. A `.` token is a clause boundary, and
   * only the words outside `COMMON_WORDS` are capitalized: ` . i live on Maple street . `.
   */
  words: string;
  /** The distinct tokens of `words`, in lower case. */
  uniqueTokens: string[];
  /** Whether two consecutive words were typed with initial capitals, as a full name is. */
  hasCapitalizedPair: boolean;
}

const INVISIBLE_OR_COMBINING =
  /[\u0300-\u036f]|[\u20d0-\u20ff]|[\ufe00-\ufe0f]|[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
/** Greek, Cyrillic, small capitals and enclosed letters, which NFKD leaves unchanged. */
const CONFUSABLE_LETTER = /[\u0250-\u02af\u0370-\u04ff\u1d00-\u1d2b\ua730\ua731\u{1f150}-\u{1f189}]/gu;
/** The digits 0 to 9 in Arabic, Persian, Devanagari, Bengali and three dingbat styles, where ten stands for 0. */
const NON_ASCII_DIGITS = [
  '٠١٢٣٤٥٦٧٨٩',
  '۰۱۲۳۴۵۶۷۸۹',
  '०१२३४५६७८९',
  '০১২৩৪৫৬৭৮৯',
  '❿❶❷❸❹❺❻❼❽❾',
  '➉➀➁➂➃➄➅➆➇➈',
  '➓➊➋➌➍➎➏➐➑➒',
].join('');
const NON_ASCII_DIGIT = new RegExp(`[${NON_ASCII_DIGITS}]`, 'g');

/** A generated username: an adjective, an animal and two digits, typed in any letter case. */
const MENTION = /(?<![\w.])(@[a-z]{5,24})\d\d(?![\w@])/g;
/** Three or more letters with one repeated separator, as in "s.n.a.p", but not the slang "u r a". */
const SPACED_LETTERS = /(?<![\w'])(?!u r |r u |y r )[a-z]([ ._*/-]{1,2})[a-z](?:\1[a-z](?![\w']))+/g;
const LEETSPEAK_POSITIONS = [
  /(?<=[a-z])[013457@$!]{1,2}(?=[a-z])/, // st00pid
  /(?<=[a-z])\$+/, // a$$
  /\$(?=[a-z]{2})/, // $tupid
  /\b[01](?=[a-z]{4})/, // 1diot
  /(?<=\b[a-z]{2,9})[03]\b/, // hat3
];
const LEETSPEAK = new RegExp(LEETSPEAK_POSITIONS.map(({ source }) => source).join('|'), 'g');
const LEETSPEAK_LETTERS: Record<string, string> = {
  0: 'o',
  1: 'i',
  3: 'e',
  4: 'a',
  5: 's',
  7: 't',
  '@': 'a',
  $: 's',
  '!': 'i',
};
const CAPITALIZED_PAIR = /(?<!\S)(?!I'?m )[A-Z][a-zà-ÿ]+ (?:O')?[A-Z][a-zà-ÿ]/;
/** A word after "#", or a text of one word, which is how the tag field arrives. */
const TAG = /(?<=#|^)[a-z]{5,40}(?=\s*$)|(?<=#)[a-z]{5,40}\b/g;

const confusables = resolveConfusablesTransformer();

function convertDigit(digit: string): string {
  return String(NON_ASCII_DIGITS.indexOf(digit) % 10);
}

function convertConfusable(letter: string): string {
  const codePoint = letter.codePointAt(0) ?? 0;
  return String.fromCodePoint(confusables.transform(codePoint) ?? codePoint);
}

/** Maps styled, accented and look-alike characters to lower-case ASCII, and collapses whitespace. */
export function foldCharacters(text: string): string {
  return text
    .replace(/[‘’`´]/g, "'")
    .normalize('NFKD')
    .replace(INVISIBLE_OR_COMBINING, '')
    .replace(CONFUSABLE_LETTER, convertConfusable)
    .replace(NON_ASCII_DIGIT, convertDigit)
    .replace(/。/g, '.')
    .toLowerCase()
    .replace(/\s+/g, (whitespace) => (whitespace.includes('\n') ? '\n' : ' '))
    .trim();
}

function joinSpacedLetters(text: string): string {
  return text.replace(SPACED_LETTERS, (letters) => letters.replace(/[^a-z]/g, ''));
}

/** Returns `tag` and, if known words cover all of it, its split into the fewest such words. */
function expandTag(tag: string): string {
  const prefixSplits: (string[] | undefined)[] = [[]];
  for (let end = 1; end <= tag.length; end++) {
    for (let start = 0; start < end; start++) {
      const prefix = prefixSplits[start];
      const word = tag.slice(start, end);
      if (!prefix || !(COMMON_WORDS.has(word) || STANDARD_SPELLINGS.has(word))) continue;
      if (prefix.length + 1 < (prefixSplits[end]?.length ?? Infinity)) prefixSplits[end] = [...prefix, word];
    }
  }
  const words = prefixSplits[tag.length];
  return words ? `${tag}. ${words.join(' ')}.` : tag;
}

/** Shortens "stuuupid" to "stupid" and "foooool" to "fool". */
function collapseElongation(word: string): string {
  if (!/([a-z])\1\1/.test(word)) return word;
  const doubled = word.replace(/([a-z])\1{2,}/g, '$1$1');
  const single = word.replace(/([a-z])\1{2,}/g, '$1');
  return COMMON_WORDS.has(doubled) || /sss/.test(word) ? doubled : single;
}

function markUncommonWord(word: string): string {
  return COMMON_WORDS.has(word) ? word : word.charAt(0).toUpperCase() + word.slice(1);
}

/** Splits `text` into words and `.` boundaries. The period of an abbreviation is not a boundary. */
function tokenizeText(text: string): string[] {
  const tokens = text
    .replace(MENTION, ' mention ')
    .replace(TAG, expandTag)
    .replace(LEETSPEAK, (symbols) => [...symbols].map((symbol) => LEETSPEAK_LETTERS[symbol]).join(''))
    .replace(/'/g, '')
    .replace(/ @ /g, ' at ')
    .replace(/\b(st|mt|mr|mrs|ms|dr|apt|[nse])\./g, '$1 ')
    .replace(/[.,;!?\n]+/g, ' . ')
    .match(/\.|[a-z\d]+/g);
  return tokens ?? [];
}

function standardizeTokens(tokens: string[]): string[] {
  const standardText = tokens
    .map(collapseElongation)
    .map((word) => STANDARD_SPELLINGS.get(word) ?? word)
    .join(' ')
    .replace(/\b(do|does|did|would|should|is|are|was) not\b/g, '$1nt')
    .replace(/\b(my|your) self\b/g, '$1self')
    .replace(/\bno one\b/g, 'nobody')
    .replace(/\bany (more|one|body)\b/g, 'any$1');
  return standardText.match(/\S+/g) ?? [];
}

export function normalizeText(text: string): NormalizedText {
  const joinedText = joinSpacedLetters(foldCharacters(text));
  const tokens = ['.', ...standardizeTokens(tokenizeText(joinedText)), '.'];
  return {
    characters: joinedText.replace(MENTION, '$1'),
    words: ` ${tokens.map(markUncommonWord).join(' ')} `,
    uniqueTokens: [...new Set(tokens)],
    hasCapitalizedPair: CAPITALIZED_PAIR.test(text),
  };
}
