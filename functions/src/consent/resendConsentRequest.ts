import { millisecondsInDay } from 'date-fns/constants';

import { MAX_CONSENT_RESENDS_PER_DAY } from '@/domain/accounts/commands';
import type { CommandRequest, CommandResponse } from '@/domain/commands';
import { CommandError } from '@/domain/errors';

import { accounts, parents } from '../accounts/collections';
import type { CommandContext } from '../commands/context';
import { firestore } from '../core/firebase';
import { consumeRateLimit, consumeRateLimitInTransaction, type RateLimit } from '../core/rateLimit';
import { verifyEmailConnection } from '../email/sendEmail';
import { findParentId, linkChildToParent, unlinkChildFromParent } from '../parents/parentRecords';

import { deleteConsentLinks, isPendingChild } from './consentLinks';
import { CONSENT_RECIPIENT_LIMIT, sendConsentRequest } from './sendConsentRequest';

export const RESEND_LIMIT: RateLimit = {
  name: 'consentResend',
  maxCount: MAX_CONSENT_RESENDS_PER_DAY,
  windowMs: millisecondsInDay,
  errorCode: 'resendLimit',
};

export async function resendConsentRequest(
  { account, now }: CommandContext,
  { correctedEmail }: CommandRequest<'resendConsentRequest'>,
): Promise<CommandResponse<'resendConsentRequest'>> {
  // Checked first, so that an outage uses up none of the day's resends.
  if (!(await verifyEmailConnection())) throw new CommandError('emailUnavailable');
  await consumeRateLimit(RESEND_LIMIT, account.id, now);

  const hasNewParent = await firestore.runTransaction(async (transaction) => {
    const child = await accounts.get(account.id, transaction);
    if (!isPendingChild(child)) throw new CommandError('forbidden', `Account ${child.id} is not pending.`);
    const parent = await parents.get(child.parentId, transaction);
    const email = correctedEmail ?? parent.email;
    const existingParentId = await findParentId(email, transaction);
    await consumeRateLimitInTransaction(transaction, CONSENT_RECIPIENT_LIMIT, email, now);
    if (email === parent.email) return false;

    unlinkChildFromParent(transaction, child.id, parent);
    const parentId = linkChildToParent(transaction, child.id, email, existingParentId);
    transaction.update(accounts.doc(child.id), { parentId });
    return true;
  });
  if (hasNewParent) await deleteConsentLinks(account.id);

  return { isSent: await sendConsentRequest(account.id, now) };
}
