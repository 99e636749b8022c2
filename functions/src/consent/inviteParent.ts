import { addDays } from 'date-fns/addDays';

import type { CommandRequest } from '@/domain/commands';
import { CommandError } from '@/domain/errors';
import { UNANSWERED_ACCOUNT_LIFETIME_DAYS } from '@/domain/legal/consentNotice';

import { accounts, parents } from '../accounts/collections';
import type { CommandContext } from '../commands/context';
import { firestore } from '../core/firebase';
import { findParentId, linkChildToParent, unlinkChildFromParent } from '../parents/parentRecords';

import { sendWithinConsentLimits } from './resendConsentRequest';
import { sendConsentRequest } from './sendConsentRequest';

/** Another address replaces the earlier one, which voids its links. */
function recordInvitation(teenId: string, email: string, now: number): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const { parentId, parentInvitation } = await accounts.get(teenId, transaction);
    if (parentId !== null) throw new CommandError('forbidden', `Account ${teenId} already has a parent.`);
    const previousParent = parentInvitation && (await parents.find(parentInvitation.parentId, transaction));
    const existingParentId = await findParentId(email, transaction);

    if (previousParent && previousParent.email !== email)
      unlinkChildFromParent(transaction, teenId, previousParent);
    transaction.update(accounts.doc(teenId), {
      parentInvitation: {
        parentId: linkChildToParent(transaction, teenId, email, existingParentId),
        expiresAt: addDays(now, UNANSWERED_ACCOUNT_LIFETIME_DAYS),
      },
    });
  });
}

/** Sends the consent request for a teenager who has no parent. */
export async function inviteParent(
  { account, now }: CommandContext,
  { email }: CommandRequest<'inviteParent'>,
): Promise<void> {
  await sendWithinConsentLimits(account.id, email, now, async () => {
    await recordInvitation(account.id, email, now);
    return sendConsentRequest(account.id, now);
  });
}
