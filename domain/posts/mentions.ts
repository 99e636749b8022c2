import { toAlphanumericKey } from '../typedInput';

/** Returns the distinct usernames that follow an `@` in `text`, in lower case. */
export function parseMentionKeys(text: string): string[] {
  return [...new Set((text.match(/@[a-z0-9]{1,40}/gi) ?? []).map(toAlphanumericKey))];
}
