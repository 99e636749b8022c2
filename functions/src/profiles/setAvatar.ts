import { millisecondsInDay } from 'date-fns/constants';

import { toAuthor } from '@/domain/accounts/schema';
import type { CommandRequest } from '@/domain/commands';

import { accounts, users } from '../accounts/collections';
import type { CommandContext } from '../commands/context';
import { firestore } from '../core/firebase';
import { consumeRateLimitInTransaction } from '../core/rateLimit';

import { updateAuthorCopies } from './updateAuthorCopies';

/** Each change rewrites every copy of the caller's profile. */
const AVATAR_LIMIT = { name: 'setAvatar', maxCount: 20, windowMs: millisecondsInDay };

/** Repeating the command finishes an interrupted update of the copies. */
export async function setAvatar(
  { account, now }: CommandContext,
  { avatarId }: CommandRequest<'setAvatar'>,
): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    await consumeRateLimitInTransaction(transaction, AVATAR_LIMIT, account.id, now);
    transaction.update(accounts.doc(account.id), { avatarId });
    transaction.update(users.doc(account.id), { avatarId });
  });
  await updateAuthorCopies(account.id, toAuthor({ ...account, avatarId }));
}
