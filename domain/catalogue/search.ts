import { toAlphanumericKey } from '../typedInput';

/** Shorter words, such as "bus", do not end in a plural. */
const MIN_PLURAL_LENGTH = 4;

/** Returns the tags that a search names. A space does not separate them: `Ice cream` is `icecream`. */
export function parseSearchTags(text: string): string[] {
  return text
    .split(/[,;#＃]/)
    .map(toAlphanumericKey)
    .filter((tag) => tag !== '');
}

/** Returns the title from each of its words on: `Deep sea` gives `deepsea` and `sea`. */
function listTitleKeys(title: string): string[] {
  const words = title.split(/[\s-]+/);
  return words.map((_word, index) => toAlphanumericKey(words.slice(index).join('')));
}

/** Whether each of `searchTags` begins one of the item's tags or title words, as a singular or a plural. */
export function matchesSearch(
  { title, tags }: { title: string; tags: string[] },
  searchTags: string[],
): boolean {
  const keys = [...tags, ...listTitleKeys(title)];
  return searchTags.every((tag) => {
    const stem = tag.length >= MIN_PLURAL_LENGTH ? tag.replace(/s$/, '') : tag;
    return keys.some((key) => key.startsWith(stem));
  });
}
