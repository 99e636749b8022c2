import { millisecondsInHour } from 'date-fns/constants';

import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@/domain/accounts/commands';
import type { Account } from '@/domain/accounts/schema';
import { CommandError } from '@/domain/errors';

import { issueSignInCode, redeemSignInCode } from '../accounts/signInCodes';
import type { CommandContext } from '../commands/context';
import { consumeRateLimit } from '../core/rateLimit';
import { assertEmailAvailable, assertEmailSent } from '../email/sendEmail';
import { getOwnChild } from '../parents/children';
import { sendParentEmail } from '../parents/sendParentEmail';

const REQUEST_LIMIT = { name: 'confirmationCode', maxCount: 10, windowMs: millisecondsInHour };

export async function requestConfirmationCode({ account, now }: CommandContext): Promise<void> {
  await assertEmailAvailable();
  // Never refunded, because every stored code allows new attempts.
  await consumeRateLimit(REQUEST_LIMIT, account.id, now);
  // Stored first, because a message whose SMTP session fails may still be delivered.
  const code = await issueSignInCode(account.id, now);
  const deliveryState = await sendParentEmail(account.id, {
    subject: 'Your Doodlecove confirmation code',
    paragraphs: ['Type this code into Doodlecove to export your child’s data or delete their account.'],
    code,
    footnote: `The code works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, someone may be using your dashboard: share the code with no one.`,
  });
  assertEmailSent(deliveryState);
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
