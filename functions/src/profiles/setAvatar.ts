import { millisecondsInDay } from 'date-fns/constants';

import { toAuthor } from '@/domain/accounts/schema';
import type { CommandRequest } from '@/domain/commands';

import { accounts, users } from '../accounts/collections';
import type { CommandContext } from '../commands/context';
import { firestore } from '../core/firebase';
import { forEachDocument } from '../core/forEachDocument';
import { consumeRateLimitInTransaction } from '../core/rateLimit';
import { posts } from '../posts/collections';

/** Each change rewrites every published post of the caller. */
const AVATAR_LIMIT = { name: 'setAvatar', maxCount: 20, windowMs: millisecondsInDay };

/** Repeating the command finishes an interrupted update of the posts. */
export async function setAvatar(
  { account, now }: CommandContext,
  { avatarId }: CommandRequest<'setAvatar'>,
): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    await consumeRateLimitInTransaction(transaction, AVATAR_LIMIT, account.id, now);
    transaction.update(accounts.doc(account.id), { avatarId });
    transaction.update(users.doc(account.id), { avatarId });
  });

  const author = toAuthor({ ...account, avatarId });
  await forEachDocument(
    posts.ref.where('authorId', '==', account.id).where('state', '==', 'published'),
    ({ ref }) => ref.update({ author }),
  );
}
