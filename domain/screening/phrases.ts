import type { NormalizedText } from './normalizeText';
import { readKeywords } from './phraseKeywords';

export type TextMatcher = (text: NormalizedText) => boolean;
/** A phrase, or a list of phrases that must all occur, in any order. */
type PhraseEntry = string | string[];

/** The clause boundary, which every normalized text contains. */
const UNIVERSAL_KEYWORD = '.';

/**
 * The phrase notation, described in docs/screening.md, and the regular expression of each symbol.
 * `NormalizedText.words` has one space after every token, so each symbol consumes its own space.
 * Every repetition of words is bounded, which keeps matching linear in the text length.
 */
const SYMBOL_SOURCES: Record<string, string> = {
  '(': '(?:',
  '|': '|',
  ')': ')',
  '[': '(?:',
  ']': ')?',
  '{': '(?:',
  '}': '){0,3}',
  'not(': '(?!',
  'notAfter(': '(?<!\\b(?:',
  '/)': '))',
  '...': '(?:\\w+ ){0,3}',
  '^': '(?<=\\. )',
  $: '(?=\\. )',
  ',': '(?:\\. )?',
  '.': '\\. ',
  '<word>': '\\w+ ',
  '<name>': '[A-Z]\\w* ',
  '<number>': '\\d+[a-z]? ',
};

const PHRASE_TOKEN = /notAfter\(|not\(|\/\)|\.\.\.|<\w+>|[a-z\d*]+|\S/g;

function compileToken(token: string): string {
  const symbolSource = SYMBOL_SOURCES[token];
  if (symbolSource) return symbolSource;
  if (!/^[a-z\d*]+$/.test(token)) throw new Error(`Unknown phrase token "${token}".`);
  const anyCaseWord = token.replace(/^[a-z]/, (letter) => `[${letter}${letter.toUpperCase()}]`);
  return `${anyCaseWord.replace(/\*/g, '\\w*')} `;
}

function tokenizePhrase(phrase: string): string[] {
  return phrase.match(PHRASE_TOKEN) ?? [];
}

export function compilePhrase(phrase: string): RegExp {
  return new RegExp(` (?:${tokenizePhrase(phrase).map(compileToken).join('')})`);
}

function createLazyMatcher(phrase: string): TextMatcher {
  let pattern: RegExp | undefined;
  return ({ words }) => {
    pattern ??= compilePhrase(phrase);
    return pattern.test(words);
  };
}

/** Maps each keyword to the entries that need it, so that a text compiles and runs only a few patterns. */
function createKeywordIndex(entries: PhraseEntry[]): Map<string, TextMatcher[]> {
  const index = new Map<string, TextMatcher[]>();
  for (const entry of entries) {
    const phrases = [entry].flat();
    const matchers = phrases.map(createLazyMatcher);
    const matchesEntry: TextMatcher = (text) => matchers.every((matches) => matches(text));
    const keywords = readKeywords(tokenizePhrase(phrases[0] ?? '').values()) ?? [UNIVERSAL_KEYWORD];
    for (const keyword of new Set(keywords))
      index.set(keyword, [...(index.get(keyword) ?? []), matchesEntry]);
  }
  return index;
}

/** Returns a phrase that matches any entry of a comma-separated `list`. */
export function matchAny(list: string): string {
  return `(${list.replace(/,/g, '|')})`;
}

/** Returns a phrase that requires that the preceding words do not match `phrase`. */
export function excludeAfter(phrase: string): string {
  return `notAfter(${phrase}/)`;
}

/** Returns a matcher for any of `entries`. It is built on first use, to keep app start-up short. */
export function createPhraseMatcher(entries: PhraseEntry[]): TextMatcher {
  let index: Map<string, TextMatcher[]> | undefined;
  return (text) => {
    index ??= createKeywordIndex(entries);
    const candidates = new Set<TextMatcher>();
    for (const token of text.uniqueTokens) index.get(token)?.forEach((matcher) => candidates.add(matcher));
    return [...candidates].some((matches) => matches(text));
  };
}
