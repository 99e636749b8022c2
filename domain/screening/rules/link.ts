import { findLinks } from '../findLinks';
import type { NormalizedText } from '../normalizeText';
import { createPhraseMatcher } from '../phrases';

const IP_ADDRESS = /\b(?:\d{1,3}\.){3}\d{1,3}\b/;
const WEB_PREFIX = /\bwww(?:\.\w| \w+ (?:dot|com|org|net)\b)|\bh(?:tt|xx)ps?\b/;

const containsSpelledLink = createPhraseMatcher([
  'dot (com|org) | dotcom',
  '(website|site|link|url|visit|go to|go on|type) [is] <name> [<name>] (com|org|dot <word>) ($|slash|for|it|and)',
  '<name> dot <word> slash',
]);

export function containsLink(text: NormalizedText): boolean {
  return (
    WEB_PREFIX.test(text.characters) ||
    IP_ADDRESS.test(text.characters) ||
    findLinks(text.characters).length > 0 ||
    containsSpelledLink(text)
  );
}
