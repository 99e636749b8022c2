import { millisecondsInHour } from 'date-fns/constants';

import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@/domain/accounts/commands';
import type { Account } from '@/domain/accounts/schema';
import { CommandError } from '@/domain/errors';

import { parents } from '../accounts/collections';
import { issueSignInCode, redeemSignInCode } from '../accounts/signInCodes';
import type { CommandContext } from '../commands/context';
import { consumeRateLimit } from '../core/rateLimit';
import { type Email, sendEmail, verifyEmailConnection } from '../email/sendEmail';
import { getOwnChild } from '../parents/children';

const REQUEST_LIMIT = { name: 'confirmationCode', maxCount: 10, windowMs: millisecondsInHour };

/** Throws `emailUnavailable` unless the SMTP server accepts `email`. */
export async function sendParentEmail(parentId: string, email: Email): Promise<void> {
  const deliveryState = await sendEmail((await parents.get(parentId)).email, email);
  if (deliveryState !== 'sent') throw new CommandError('emailUnavailable', `The e-mail is ${deliveryState}.`);
}

export async function requestConfirmationCode({ account, now }: CommandContext): Promise<void> {
  // Checked first, so that an outage uses up none of the hour's requests.
  if (!(await verifyEmailConnection())) throw new CommandError('emailUnavailable');
  await consumeRateLimit(REQUEST_LIMIT, account.id, now);
  await sendParentEmail(account.id, {
    subject: 'Your Doodlecove confirmation code',
    paragraphs: ['Type this code into Doodlecove to export your child’s data or delete their account.'],
    code: await issueSignInCode(account.id, now),
    footnote: `The code works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, someone may be using your dashboard: share the code with no one.`,
  });
}

/** Uses up the calling parent's `code`, and returns their child `childId`. */
export async function confirmChildRequest(
  { account, now }: CommandContext,
  { childId, code }: { childId: string; code: string },
): Promise<Account> {
  const child = await getOwnChild(account, childId);
  if (!(await redeemSignInCode(account.id, code, now))) throw new CommandError('codeInvalid');
  return child;
}
