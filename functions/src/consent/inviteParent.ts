import { addDays } from 'date-fns';

import type { CommandRequest } from '@/domain/commands';
import { CommandError } from '@/domain/errors';
import { UNANSWERED_ACCOUNT_LIFETIME_DAYS } from '@/domain/legal/consentNotice';

import { accounts, parents } from '../accounts/collections';
import type { CommandContext } from '../commands/context';
import { firestore } from '../core/firebase';
import { consumeRateLimit, consumeRateLimitInTransaction } from '../core/rateLimit';
import { verifyEmailConnection } from '../email/sendEmail';
import { findParentId, linkChildToParent, unlinkChildFromParent } from '../parents/parentRecords';

import { RESEND_LIMIT } from './resendConsentRequest';
import { CONSENT_RECIPIENT_LIMIT, sendConsentRequest } from './sendConsentRequest';

/** Sends the consent request for a teenager. Another address replaces the earlier one and voids its links. */
export async function inviteParent(
  { account, now }: CommandContext,
  { email }: CommandRequest<'inviteParent'>,
): Promise<void> {
  if (!(await verifyEmailConnection())) throw new CommandError('emailUnavailable');
  await consumeRateLimit(RESEND_LIMIT, account.id, now);

  await firestore.runTransaction(async (transaction) => {
    const { id, parentId, parentInvitation } = await accounts.get(account.id, transaction);
    if (parentId !== null) throw new CommandError('forbidden', `Account ${id} already has a parent.`);
    const previousParent = parentInvitation && (await parents.find(parentInvitation.parentId, transaction));
    const existingParentId = await findParentId(email, transaction);
    await consumeRateLimitInTransaction(transaction, CONSENT_RECIPIENT_LIMIT, email, now);

    if (previousParent && previousParent.email !== email)
      unlinkChildFromParent(transaction, id, previousParent);
    transaction.update(accounts.doc(id), {
      parentInvitation: {
        parentId: linkChildToParent(transaction, id, email, existingParentId),
        expiresAt: addDays(now, UNANSWERED_ACCOUNT_LIFETIME_DAYS),
      },
    });
  });
  await sendConsentRequest(account.id, now);
}
