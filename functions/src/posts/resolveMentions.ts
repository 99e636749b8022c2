import type { Transaction } from 'firebase-admin/firestore';

import type { Account } from '@/domain/accounts/schema';
import { parseMentionKeys } from '@/domain/posts/mentions';
import { type MentionedUser, type Post, POST_LIMITS } from '@/domain/posts/schema';

import { accounts, usernames } from '../accounts/collections';

import { canReadPost } from './canReadPost';

/**
 * Returns the accepted friends of `author` whom `text` mentions and who can read `post` once it is
 * published. Any other `@name` stays plain text.
 */
export async function resolveMentions(
  transaction: Transaction,
  author: Account,
  text: string,
  post: Post,
): Promise<MentionedUser[]> {
  const entries = await Promise.all(parseMentionKeys(text).map((key) => usernames.find(key, transaction)));
  const friendIds = entries.flatMap((entry) =>
    entry && author.friendIds.includes(entry.userId) ? [entry.userId] : [],
  );
  const friends = await Promise.all(
    friendIds.slice(0, POST_LIMITS.maxMentions).map((id) => accounts.get(id, transaction)),
  );
  const canReadFlags = await Promise.all(
    friends.map((friend) => canReadPost(friend, { ...post, state: 'published' })),
  );
  return friends
    .filter(({ status }, index) => canReadFlags[index] && (status === 'active' || status === 'muted'))
    .map(({ id, username }) => ({ id, username }));
}
