import { millisecondsInHour } from 'date-fns/constants';

import type { Login } from '@/domain/accounts/commands';
import type { Account } from '@/domain/accounts/schema';
import type { CommandRequest, CommandResponse } from '@/domain/commands';
import { CommandError } from '@/domain/errors';

import type { AnonymousContext } from '../commands/context';
import { consumeRateLimit } from '../core/rateLimit';
import { assertEmailAvailable } from '../email/sendEmail';
import { findParentId } from '../parents/parentRecords';

import { createSessionToken } from './authUsers';
import { accounts, staff, usernames } from './collections';
import { sendSignInCode } from './sendSignInCode';
import { isRecoveryCode, redeemSignInCode } from './signInCodes';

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

/** Answers alike for known and unknown logins, during an SMTP outage too. */
export async function requestSignInCode(
  { now, ipAddress }: AnonymousContext,
  { login }: CommandRequest<'requestSignInCode'>,
): Promise<void> {
  await consumeRateLimit(IP_LIMIT, ipAddress, now);
  await assertEmailAvailable();
  await consumeRateLimit(REQUEST_LIMIT, JSON.stringify(login), now);

  const account = await findAccount(login);
  if (account) await sendSignInCode(account, now);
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
