import { toAlphanumericKey } from '../typedInput';

/** Splits typed text into distinct tags: `#Space, café` becomes `['space', 'cafe']`. */
export function parseTags(text: string): string[] {
  const tags = text.split(/[\s,;#＃]+/).map(toAlphanumericKey);
  return [...new Set(tags)].filter((tag) => tag !== '');
}

/** Returns the distinct `#tags` in a caption. A number such as `#1` is not a tag. */
export function parseCaptionTags(caption: string): string[] {
  const hashtags = caption.match(/[#＃][\p{L}\p{M}\p{N}_]+/gu) ?? [];
  return parseTags(hashtags.join(' ')).filter((tag) => /[a-z]/.test(tag));
}

/** A card lists the tags after a picture's caption, which would show the closing ones twice. */
export function removeTrailingTags(caption: string): string {
  return caption.replace(/(?:(?:^|\s)#[a-z][a-z0-9]*\s*?)+$/i, '').trim();
}

/** Adds `tag` to typed tags, or removes it if it is there. */
export function toggleTag(text: string, tag: string): string {
  const tags = parseTags(text);
  const nextTags = tags.includes(tag) ? tags.filter((other) => other !== tag) : [...tags, tag];
  return nextTags.map((nextTag) => `#${nextTag} `).join('');
}
