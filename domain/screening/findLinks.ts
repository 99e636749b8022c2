import { LinkifyIt, type Match } from 'linkify-it';

import { COMMON_WORDS } from './vocabulary/commonWords';

const EVIDENT_DOMAINS =
  'com org net edu gov io gg co uk tv xyz app blog online site website biz info ly ca au nz ru mx br fr dev cc tk'.split(
    ' ',
  );
/** Also words, so "ok.me too" is a missing space; these count only with a scheme or a path. */
const AMBIGUOUS_DOMAINS =
  'me be to it is so us in at am ai ee de es art fun live chat club link shop store games page'.split(' ');

const EVIDENT_DOMAIN = `(?:${EVIDENT_DOMAINS.join('|')})\\b`;
const BRACKETED_DOT = / ?[([{<] ?(?:dot|\.) ?[)\]}>] ?/g;
const SPELLED_DOT = new RegExp(
  `(?<!polka)[ _-](?:dot|d0t|period|punto|ponto|\\.)[ _-]?(?=${EVIDENT_DOMAIN})`,
  'g',
);
/** "com" and "org" are not English words, so any punctuation before them stands for a dot. */
const PUNCTUATED_DOT =
  /(?:\. | ?[,;*•·] ?| ?dot)(?=(?:com|org)\b(?! (?:o|a|um|uma|voce|meu|minha|certeza|muito|ele|ela)\b))/g;
const SPELLED_AT = / ?[([{<] ?(?:at|@) ?[)\]}>] ?| arroba | @ |(?<=\w)@ /g;

let linkify: LinkifyIt | undefined;

function restorePunctuation(characters: string): string {
  return characters
    .replace(/\bc0m\b/g, 'com')
    .replace(BRACKETED_DOT, '.')
    .replace(SPELLED_DOT, '.')
    .replace(PUNCTUATED_DOT, '.')
    .replace(SPELLED_AT, '@');
}

function isEvidentLink({ schema, raw }: Match): boolean {
  if (schema !== '' || raw.includes('/')) return true;
  const [domain = '', name = ''] = raw.split('.').reverse();
  if (['com', 'org'].includes(domain)) return true;
  // A common word before the dot, as in "so good.tv is next", ends a sentence.
  return !COMMON_WORDS.has(name) && EVIDENT_DOMAINS.includes(domain);
}

/** Returns the links and e-mail addresses in `characters`, including those with spelled punctuation. */
export function findLinks(characters: string): Match[] {
  // Bounded candidates keep the time linear in the text length whatever the library's patterns do.
  const candidates = restorePunctuation(characters).match(/[\w@.:/+-]{4,120}/g) ?? [];
  return candidates
    .filter((candidate) => /\w\.[a-z]{2}|:\/\//.test(candidate))
    .flatMap((candidate) => {
      linkify ??= new LinkifyIt({ fuzzyLink: true, tlds: [...EVIDENT_DOMAINS, ...AMBIGUOUS_DOMAINS] });
      return linkify.match(candidate.replace(/_/g, '-')) ?? [];
    })
    .filter(isEvidentLink);
}
