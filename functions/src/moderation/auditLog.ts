import type { Transaction } from 'firebase-admin/firestore';

import { type AuditEntry, auditEntrySchema } from '@/domain/moderation/audit';
import type { AuthorHistory } from '@/domain/moderation/history';

import { defineCollection } from '../core/defineCollection';
import { buildUsernameIndex } from '../privacy/usernameIndex';

export const auditLog = defineCollection('auditLog', auditEntrySchema);

export function writeAuditEntry(
  transaction: Transaction,
  entry: Omit<AuditEntry, 'id' | 'createdAt'>,
  now: number,
): void {
  transaction.create(auditLog.ref.doc(), {
    ...entry,
    ...buildUsernameIndex('auditLog', entry),
    createdAt: new Date(now),
  });
}

/** Counted from the log, so that deleting a rejected post does not clean its author's history. */
export async function getAuthorHistory(userId: string): Promise<AuthorHistory> {
  async function countEntries(...actions: string[]): Promise<number> {
    const query = auditLog.ref.where('subjectId', '==', userId).where('action', 'in', actions);
    return (await query.count().get()).data().count;
  }
  const [approvalCount, undoneApprovalCount, rejectionCount, undoneRejectionCount, muteCount] =
    await Promise.all([
      countEntries('approved'),
      countEntries('undoApproval'),
      countEntries('rejected', 'removeContent'),
      countEntries('undoRejection'),
      countEntries('mute'),
    ]);
  return {
    approvedCount: approvalCount - undoneApprovalCount,
    rejectedCount: rejectionCount - undoneRejectionCount,
    muteCount,
  };
}
