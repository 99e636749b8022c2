import { toAlphanumericKey } from '../typedInput';

import type { MentionedUser } from './schema';

const MENTION_PATTERN = /(@[a-z0-9]{1,40})/gi;
const TRAILING_MENTION_PATTERN = /(^|\s)@([a-z0-9]{0,40})$/i;

/** Returns the distinct usernames that follow an `@` in `text`, in lower case. */
export function parseMentionKeys(text: string): string[] {
  return [...new Set((text.match(MENTION_PATTERN) ?? []).map(toAlphanumericKey))];
}

/** Returns the lower-case part of a username that is being typed at the end of `text`, or null. */
export function getMentionPrefix(text: string): string | null {
  return TRAILING_MENTION_PATTERN.exec(text)?.[2]?.toLowerCase() ?? null;
}

/** Replaces the unfinished mention at the end of `text` with `username`. */
export function completeMention(text: string, username: string): string {
  return text.replace(TRAILING_MENTION_PATTERN, `$1@${username} `);
}

/** Splits `text` around its mentions. Only a mention of one of `mentionedUsers` has a `userId`. */
export function splitMentions(
  text: string,
  mentionedUsers: MentionedUser[],
): { text: string; userId: string | null }[] {
  return text
    .split(MENTION_PATTERN)
    .filter((part) => part !== '')
    .map((part) => ({
      text: part,
      userId:
        mentionedUsers.find(({ username }) => `@${username}`.toLowerCase() === part.toLowerCase())?.id ??
        null,
    }));
}
