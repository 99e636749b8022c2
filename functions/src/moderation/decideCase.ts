import type { CommandRequest } from '@/domain/commands';
import { CommandError } from '@/domain/errors';
import { getCaseKey, listRejectReasons } from '@/domain/moderation/cases';
import { screenText } from '@/domain/screening/screenText';

import type { CommandContext } from '../commands/context';
import { firestore } from '../core/firebase';
import { writeNotification } from '../notifications/writeNotification';

import { writeAuditEntry } from './auditLog';
import { moderationCases } from './cases';
import { isRecused, NO_LEASE } from './leases';
import { MODERATION_TARGETS } from './targets';

/** Decides a case once. Repeating the same outcome changes nothing; the opposite one is refused. */
export async function decideCase(
  { account, now }: CommandContext,
  { caseId, caseKey, decision }: CommandRequest<'decideCase'>,
): Promise<void> {
  const { reason = '', note = '' } = decision.outcome === 'rejected' ? decision : {};
  if (screenText(note).verdict === 'block')
    throw new CommandError('textBlocked', 'decision.note is blocked.');

  await firestore.runTransaction(async (transaction) => {
    const moderationCase = await moderationCases.get(caseId, transaction);
    const { state, targetType, targetId, authorId } = moderationCase;
    if (state === decision.outcome) return;
    if (state !== 'open') throw new CommandError('alreadyDecided', `Case ${caseId} is already ${state}.`);
    if (caseKey !== getCaseKey(moderationCase)) {
      throw new CommandError('caseChanged', `caseKey is not the current version of case ${caseId}.`);
    }
    if (decision.outcome === 'rejected' && !listRejectReasons(moderationCase).includes(decision.reason)) {
      throw new CommandError(
        'invalidRequest',
        `decision.reason ${reason} does not apply to a ${targetType}.`,
      );
    }
    if (await isRecused(moderationCase, account.id)) {
      throw new CommandError('forbidden', `Case ${caseId} appeals the caller's own decision.`);
    }

    await MODERATION_TARGETS[targetType](transaction, targetId, decision, now);
    transaction.update(moderationCases.doc(caseId), {
      state: decision.outcome,
      decidedById: account.id,
      decidedAt: new Date(now),
      ...NO_LEASE,
    });
    if (note !== '') {
      writeNotification(
        transaction,
        { userId: authorId, type: 'moderatorNote', refId: caseId, subject: note },
        now,
      );
    }
    const detail = note === '' ? reason : `${reason}: ${note}`;
    writeAuditEntry(
      transaction,
      { actorId: account.id, action: decision.outcome, subjectId: authorId, targetId: caseId, detail },
      now,
    );
  });
}
