import type { CommandRequest } from '@/domain/commands';
import { CommandError } from '@/domain/errors';

import type { CommandContext } from '../commands/context';
import { changeMemberStatus } from '../staff/changeMemberStatus';
import { emailAccountContact } from '../staff/emailAccountContact';

import { createProfile } from './accountRecords';
import { syncAuthUser } from './authUsers';
import { accounts } from './collections';
import { removeUserContent } from './removeUserContent';

export async function banUser(
  context: CommandContext,
  { userId, reason }: CommandRequest<'banUser'>,
): Promise<void> {
  const account = await changeMemberStatus(context, {
    userId,
    action: 'ban',
    detail: reason,
    // A child who waits for consent can share nothing, and must stay due for erasure.
    fromStatuses: ['active', 'muted'],
    writeChange: (transaction) =>
      transaction.update(accounts.doc(userId), {
        status: 'banned',
        mutedUntil: null,
        isContentRemovalPending: true,
      }),
  });
  if (!account) return;

  await emailAccountContact(account, {
    subject: `${account.username}’s Doodlecove account is closed`,
    paragraphs: [
      `A moderator closed the account ${account.username} and removed what it had shared.`,
      `The reason: ${reason}`,
    ],
  });
  await removeUserContent(userId);
}

/** Reopens the account with an empty profile. */
export async function unbanUser(
  context: CommandContext,
  { userId, reason }: CommandRequest<'unbanUser'>,
): Promise<void> {
  const account = await changeMemberStatus(context, {
    userId,
    action: 'unban',
    detail: reason,
    fromStatuses: ['banned'],
    writeChange: (transaction, bannedAccount) => {
      if (bannedAccount.isContentRemovalPending) {
        throw new CommandError('writeRefused', `The content of account ${userId} is still being removed.`);
      }
      transaction.update(accounts.doc(userId), { status: 'active' });
      createProfile(transaction, bannedAccount);
    },
  });
  await syncAuthUser(userId);
  if (!account) return;

  await emailAccountContact(account, {
    subject: `${account.username}’s Doodlecove account is open again`,
    paragraphs: [
      `A moderator reopened the account ${account.username}, which can sign in again. What it had shared stays removed.`,
      `The reason: ${reason}`,
    ],
  });
}
