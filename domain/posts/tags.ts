import { toAlphanumericKey } from '../typedInput';

/** Splits typed text into distinct tags: `#Space, café` becomes `['space', 'cafe']`. */
export function parseTags(text: string): string[] {
  const tags = text.split(/[\s,;#＃]+/).map(toAlphanumericKey);
  return [...new Set(tags)].filter((tag) => tag !== '');
}
