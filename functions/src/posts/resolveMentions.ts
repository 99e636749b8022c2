import type { Transaction } from 'firebase-admin/firestore';

import type { Account } from '@/domain/accounts/schema';
import { parseMentionKeys } from '@/domain/posts/mentions';
import { type MentionedUser, POST_LIMITS } from '@/domain/posts/schema';

import { accounts, usernames } from '../accounts/collections';

import { isInAudience } from './canReadPost';

/**
 * Returns the accepted friends of `author` whom `text` mentions; with a `groupId`, only that Group's
 * members. Any other `@name` stays plain text.
 */
export async function resolveMentions(
  transaction: Transaction,
  author: Account,
  text: string,
  groupId: string | null = null,
): Promise<MentionedUser[]> {
  const entries = await Promise.all(parseMentionKeys(text).map((key) => usernames.find(key, transaction)));
  const friendIds = entries.flatMap((entry) =>
    entry && author.friendIds.includes(entry.userId) ? [entry.userId] : [],
  );
  const friends = await Promise.all(
    friendIds.slice(0, POST_LIMITS.maxMentions).map((id) => accounts.get(id, transaction)),
  );
  const audienceFlags = await Promise.all(friends.map(({ id }) => isInAudience(id, groupId)));
  return friends
    .filter(({ status }, index) => audienceFlags[index] && (status === 'active' || status === 'muted'))
    .map(({ id, username }) => ({ id, username }));
}
