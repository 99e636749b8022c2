import { millisecondsInHour } from 'date-fns/constants';

import { type Login, SIGN_IN_CODE_LIFETIME_MINUTES } from '@/domain/accounts/commands';
import type { Account } from '@/domain/accounts/schema';
import type { CommandRequest, CommandResponse } from '@/domain/commands';
import { CommandError } from '@/domain/errors';

import type { AnonymousContext } from '../commands/context';
import { consumeRateLimit } from '../core/rateLimit';
import { type Email, sendEmail, verifyEmailConnection } from '../email/sendEmail';
import { findParentId } from '../parents/parentRecords';

import { createSessionToken } from './authUsers';
import { accounts, parents, staff, usernames } from './collections';
import { isRecoveryCode, issueSignInCode, redeemSignInCode } from './signInCodes';

// Limits count what was typed, whether or not it names an account, so they reveal nothing.
const IP_LIMIT = { name: 'signInByIp', maxCount: 300, windowMs: millisecondsInHour };
const REQUEST_LIMIT = { name: 'codeRequestByLogin', maxCount: 5, windowMs: millisecondsInHour };
const VERIFY_LIMIT = { name: 'codeAttemptByLogin', maxCount: 30, windowMs: millisecondsInHour };

export async function findUserId(login: Login): Promise<string | null> {
  if (login.kind === 'child') {
    return login.username === '' ? null : ((await usernames.find(login.username))?.userId ?? null);
  }
  if (login.kind === 'parent') return findParentId(login.email);
  const [member] = await staff.list(staff.ref.where('email', '==', login.email).limit(1));
  return member?.id ?? null;
}

async function findAccount(login: Login): Promise<Account | null> {
  const userId = await findUserId(login);
  return userId === null ? null : accounts.find(userId);
}

async function findRecipient(login: Login, account: Account): Promise<string | null> {
  if (login.kind !== 'child') return login.email;
  // Before consent the address is unconfirmed: a code would hand the account to whoever a typo reaches.
  if (account.parentId === null || account.consent === null) return null;
  return (await parents.get(account.parentId)).email;
}

function buildCodeEmail({ role, username }: Account, code: string): Email {
  const isForChild = role === 'child';
  return {
    subject: isForChild ? `A sign-in code for ${username}` : 'Your Doodlecove sign-in code',
    paragraphs: [
      isForChild
        ? `Someone wants to sign in to Doodlecove as ${username}. If that is your child, give them this code.`
        : 'Type this code into Doodlecove to sign in.',
    ],
    code,
    footnote: `The code works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. If you did not expect it, ignore this e-mail and share the code with no one.`,
  };
}

/** Answers alike for known and unknown logins, during an SMTP outage too. */
export async function requestSignInCode(
  { now, ipAddress }: AnonymousContext,
  { login }: CommandRequest<'requestSignInCode'>,
): Promise<void> {
  await consumeRateLimit(IP_LIMIT, ipAddress, now);
  if (!(await verifyEmailConnection())) throw new CommandError('emailUnavailable');
  await consumeRateLimit(REQUEST_LIMIT, JSON.stringify(login), now);

  const account = await findAccount(login);
  const recipient = account && (await findRecipient(login, account));
  if (account && recipient) {
    await sendEmail(recipient, buildCodeEmail(account, await issueSignInCode(account.id, now)));
  }
}

export async function verifySignInCode(
  { now, ipAddress }: AnonymousContext,
  { login, code }: CommandRequest<'verifySignInCode'>,
): Promise<CommandResponse<'verifySignInCode'>> {
  await consumeRateLimit(IP_LIMIT, ipAddress, now);
  // Per address too, so that a stranger who knows a username cannot use up its attempts.
  await consumeRateLimit(VERIFY_LIMIT, JSON.stringify([ipAddress, login]), now);

  const account = await findAccount(login);
  const isValid =
    account !== null &&
    ((await isRecoveryCode(account.id, code)) || (await redeemSignInCode(account.id, code, now)));
  if (!isValid || account.status === 'deleted') throw new CommandError('codeInvalid');
  if (account.status === 'banned') throw new CommandError('banned');
  return { token: await createSessionToken(account.id) };
}
