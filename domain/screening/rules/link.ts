import { findLinks } from '../findLinks';
import type { NormalizedText } from '../normalizeText';
import { createPhraseMatcher, excludeAfter, matchAny } from '../phrases';

const IP_ADDRESS = /\b(?:\d{1,3}\.){3}\d{1,3}\b/;
const WEB_PREFIX = /\bwww(?:\.\w| \w+ (?:dot|com|org|net)\b)|\bcom ?\/\w|\bh(?:tt|xx)ps?\b/;
const LINK_INTRODUCTION = matchAny(`
  website, site, link, url, visit, go to, go on, type, search, check, try, at, on
`);

const containsSpelledLink = createPhraseMatcher([
  '(dot|point|full stop) (com|org) | dotcom',
  `${excludeAfter('a|the|polka')} dot (net|io|gg|edu)`,
  `${LINK_INTRODUCTION} [is|in|up|out] <name> [<name>] (com|org|dot <word>) ($|slash|for|it|and)`,
  '<name> dot <word> slash',
  '(my|our|the) (website|site|blog|link|url) is [called] <name> , (art|fun|me|club|shop|store|net|com|org|dot)',
  '(visit|go to|go on|check out) <name> . (art|fun|me|us|club|shop|store|live|chat|games|link)',
]);

export function containsLink(text: NormalizedText): boolean {
  return (
    WEB_PREFIX.test(text.characters) ||
    IP_ADDRESS.test(text.characters) ||
    findLinks(text.characters).length > 0 ||
    containsSpelledLink(text)
  );
}
