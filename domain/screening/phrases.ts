import type { NormalizedText } from './normalizeText';

export type TextMatcher = (text: NormalizedText) => boolean;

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

function compilePhrase(phrase: string): RegExp {
  return new RegExp(` (?:${(phrase.match(PHRASE_TOKEN) ?? []).map(compileToken).join('')})`);
}

/** Returns a phrase that matches any entry of a comma-separated `list`. */
export function matchAny(list: string): string {
  return `(${list.replace(/,/g, '|')})`;
}

/** Returns a phrase that requires that the preceding words do not match `phrase`. */
export function excludeAfter(phrase: string): string {
  return `notAfter(${phrase}/)`;
}

/**
 * Returns a matcher for any of `entries`. An entry is a phrase, or a list of phrases that must all
 * occur, in any order. Phrases compile on first use, to keep app start-up short.
 */
export function createPhraseMatcher(entries: (string | string[])[]): TextMatcher {
  let patternLists: RegExp[][] | undefined;
  return ({ words }) => {
    patternLists ??= entries.map((entry) => [entry].flat().map(compilePhrase));
    return patternLists.some((patterns) => patterns.every((pattern) => pattern.test(words)));
  };
}
