import type { CommandRequest } from '@/domain/commands';
import { CommandError } from '@/domain/errors';
import { canUndoDecision } from '@/domain/moderation/cases';

import type { CommandContext } from '../commands/context';
import { firestore } from '../core/firebase';

import { writeAuditEntry } from './auditLog';
import { moderationCases } from './cases';
import { buildLease } from './leases';
import { CONTENT_REOPENERS, deleteNotifications } from './reopenContent';

/** Takes back the caller's decision: the content is `pending` again, and its case is leased to them. */
export function undoDecision(
  { account, now }: CommandContext,
  { caseId }: CommandRequest<'undoDecision'>,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const moderationCase = await moderationCases.get(caseId, transaction);
    const { state, targetType, authorId, decidedById, leaseHolderId } = moderationCase;
    if (state === 'open' && leaseHolderId === account.id) return;

    const isUndoable =
      state !== 'open' && decidedById === account.id && canUndoDecision(moderationCase, state);
    if (!isUndoable || !(await CONTENT_REOPENERS[targetType]?.(transaction, moderationCase))) {
      throw new CommandError('cannotUndo', `The caller has no reversible decision on case ${caseId}.`);
    }

    transaction.update(moderationCases.doc(caseId), {
      state: 'open',
      decidedById: null,
      ...buildLease(account.id, now),
    });
    deleteNotifications(transaction, authorId, caseId, ['moderatorNote']);
    const action = state === 'approved' ? 'undoApproval' : 'undoRejection';
    writeAuditEntry(
      transaction,
      { actorId: account.id, action, subjectId: authorId, targetId: caseId, detail: '' },
      now,
    );
  });
}
