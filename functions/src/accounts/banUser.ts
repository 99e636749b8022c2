import type { Account } from '@/domain/accounts/schema';
import type { CommandRequest } from '@/domain/commands';
import { CommandError } from '@/domain/errors';

import { accounts, parents } from './collections';
import { removeUserContent } from './removeUserContent';
import type { CommandContext } from '../commands/context';
import { firestore } from '../core/firebase';
import { sendEmail } from '../email/sendEmail';
import { writeAuditEntry } from '../moderation/auditLog';

async function emailParentAboutBan({ parentId, username }: Account, reason: string): Promise<void> {
  if (parentId === null) return;
  await sendEmail((await parents.get(parentId)).email, {
    subject: `${username}’s Doodlecove account is closed`,
    paragraphs: [
      `A moderator closed the account ${username} and removed what it had shared.`,
      `The reason: ${reason}`,
    ],
    footnote: 'If you think this is a mistake, contact us at the address below.',
  });
}

export async function banUser(
  { account: moderator, now }: CommandContext,
  { userId, reason }: CommandRequest<'banUser'>,
): Promise<void> {
  const newlyBannedAccount = await firestore.runTransaction(async (transaction) => {
    const account = await accounts.get(userId, transaction);
    if (account.role !== 'child' && account.role !== 'creator') {
      throw new CommandError('forbidden', `An account with role ${account.role} cannot be banned.`);
    }
    if (account.status === 'banned' || account.status === 'deleted') return null;

    transaction.update(accounts.doc(userId), { status: 'banned', isContentRemovalPending: true });
    writeAuditEntry(
      transaction,
      { actorId: moderator.id, action: 'ban', subjectId: userId, targetId: userId, detail: reason },
      now,
    );
    return account;
  });
  if (!newlyBannedAccount) return;

  await emailParentAboutBan(newlyBannedAccount, reason);
  await removeUserContent(userId);
}
