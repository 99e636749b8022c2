import type { CommandRequest } from '@/domain/commands';
import { CommandError } from '@/domain/errors';

import { writeAuditEntry } from './auditLog';
import { moderationCases } from './cases';
import { MODERATION_TARGETS } from './targets';
import type { CommandContext } from '../commands/context';
import { firestore } from '../core/firebase';

/** Decides a case once. Repeating the same outcome changes nothing; the opposite one is refused. */
export function decideCase(
  { account, now }: CommandContext,
  { caseId, decision }: CommandRequest<'decideCase'>,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const { state, targetType, targetId, authorId } = await moderationCases.get(caseId, transaction);
    if (state === decision.outcome) return;
    if (state !== 'open') throw new CommandError('alreadyDecided', `Case ${caseId} is already ${state}.`);

    await MODERATION_TARGETS[targetType](transaction, targetId, decision, now);
    transaction.update(moderationCases.doc(caseId), { state: decision.outcome });
    const detail = decision.outcome === 'rejected' ? decision.reason : '';
    writeAuditEntry(
      transaction,
      { actorId: account.id, action: decision.outcome, subjectId: authorId, targetId: caseId, detail },
      now,
    );
  });
}
