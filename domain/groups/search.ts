import { foldText } from '../typedInput';

import type { Group } from './schema';

/** Splits `text` into distinct words without case, accents or apostrophes: `Zoë’s Café` is `zoes`, `cafe`. */
export function getSearchWords(text: string): string[] {
  const foldedText = foldText(text).replace(/['‘’]/g, '');
  return [...new Set(foldedText.match(/[\p{L}\p{N}]+/gu))];
}

/** Returns every prefix of every word in the name and the topic. */
export function buildSearchPrefixes({ name, topic }: Pick<Group, 'name' | 'topic'>): Group['searchPrefixes'] {
  const prefixes = getSearchWords(`${name} ${topic}`).flatMap((word) =>
    [...word].map((_, index, characters) => characters.slice(0, index + 1).join('')),
  );
  return Object.fromEntries(prefixes.map((prefix) => [prefix, true]));
}
