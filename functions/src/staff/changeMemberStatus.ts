import type { Transaction } from 'firebase-admin/firestore';

import type { Account } from '@/domain/accounts/schema';
import { CommandError } from '@/domain/errors';

import { accounts } from '../accounts/collections';
import type { CommandContext } from '../commands/context';
import { firestore } from '../core/firebase';
import { writeAuditEntry } from '../moderation/auditLog';

interface StatusChange {
  userId: string;
  action: 'mute' | 'unmute' | 'ban' | 'unban';
  detail: string;
  fromStatuses: Account['status'][];
  writeChange: (transaction: Transaction, account: Account) => void;
}

/**
 * Applies and logs a moderator's change to a child or creator, and returns the account as it was.
 * Returns null when its status is not in `fromStatuses`, so a repeated command changes nothing.
 */
export function changeMemberStatus(
  { account: moderator, now }: CommandContext,
  { userId, action, detail, fromStatuses, writeChange }: StatusChange,
): Promise<Account | null> {
  return firestore.runTransaction(async (transaction) => {
    const account = await accounts.get(userId, transaction);
    if (account.role !== 'child' && account.role !== 'creator') {
      throw new CommandError('forbidden', `${action} does not apply to role ${account.role}.`);
    }
    if (!fromStatuses.includes(account.status)) return null;

    writeChange(transaction, account);
    writeAuditEntry(
      transaction,
      { actorId: moderator.id, action, subjectId: userId, targetId: userId, detail },
      now,
    );
    return account;
  });
}
