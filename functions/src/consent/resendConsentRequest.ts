import { millisecondsInDay } from 'date-fns/constants';
import type { Transaction } from 'firebase-admin/firestore';

import { MAX_CONSENT_RESENDS_PER_DAY } from '@/domain/accounts/commands';
import type { CommandRequest, CommandResponse } from '@/domain/commands';
import { CommandError } from '@/domain/errors';

import { accounts, parents } from '../accounts/collections';
import type { CommandContext } from '../commands/context';
import { firestore } from '../core/firebase';
import type { RateLimit } from '../core/rateLimit';
import { assertEmailAvailable, type DeliveryState } from '../email/sendEmail';
import { sendWithinLimit } from '../email/sendWithinLimit';
import { findParentId, linkChildToParent, unlinkChildFromParent } from '../parents/parentRecords';

import { deleteConsentLinks, isPendingChild, type PendingChild } from './consentLinks';
import { CONSENT_RECIPIENT_LIMIT, sendConsentRequest } from './sendConsentRequest';

const RESEND_LIMIT: RateLimit = {
  name: 'consentResend',
  maxCount: MAX_CONSENT_RESENDS_PER_DAY,
  windowMs: millisecondsInDay,
  errorCode: 'resendLimit',
};

/** Calls `send` within the daily limits of the child who asks and of the address `email`. */
export async function sendWithinConsentLimits(
  childId: string,
  email: string,
  now: number,
  send: () => Promise<DeliveryState | null>,
): Promise<DeliveryState | null> {
  await assertEmailAvailable();
  return sendWithinLimit(RESEND_LIMIT, childId, now, () =>
    sendWithinLimit(CONSENT_RECIPIENT_LIMIT, email, now, send),
  );
}

async function getPendingChild(childId: string, transaction?: Transaction): Promise<PendingChild> {
  const child = await accounts.get(childId, transaction);
  if (!isPendingChild(child)) throw new CommandError('forbidden', `Account ${childId} is not pending.`);
  return child;
}

/** Moves the child to the parent record of `email`, and voids the links sent to an earlier address. */
async function replaceParentEmail(childId: string, email: string): Promise<void> {
  const isReplaced = await firestore.runTransaction(async (transaction) => {
    const parent = await parents.get((await getPendingChild(childId, transaction)).parentId, transaction);
    if (email === parent.email) return false;
    const existingParentId = await findParentId(email, transaction);

    unlinkChildFromParent(transaction, childId, parent);
    const parentId = linkChildToParent(transaction, childId, email, existingParentId);
    transaction.update(accounts.doc(childId), { parentId });
    return true;
  });
  if (isReplaced) await deleteConsentLinks(childId);
}

export async function resendConsentRequest(
  { account, now }: CommandContext,
  { correctedEmail }: CommandRequest<'resendConsentRequest'>,
): Promise<CommandResponse<'resendConsentRequest'>> {
  const email = correctedEmail ?? (await parents.get((await getPendingChild(account.id)).parentId)).email;
  const deliveryState = await sendWithinConsentLimits(account.id, email, now, async () => {
    if (correctedEmail !== null) await replaceParentEmail(account.id, correctedEmail);
    return sendConsentRequest(account.id, now);
  });
  return { isSent: deliveryState === 'sent' };
}
