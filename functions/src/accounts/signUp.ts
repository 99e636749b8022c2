import { millisecondsInHour } from 'date-fns/constants';

import { getAgeBand } from '@/domain/accounts/age';
import type { CommandRequest, CommandResponse } from '@/domain/commands';
import { CommandError } from '@/domain/errors';
import { toAlphanumericKey } from '@/domain/typedInput';

import type { AnonymousContext } from '../commands/context';
import { CONSENT_RECIPIENT_LIMIT, sendConsentRequest } from '../consent/sendConsentRequest';
import { firestore } from '../core/firebase';
import { hashSecret } from '../core/hashSecret';
import { consumeRateLimit, consumeRateLimitInTransaction } from '../core/rateLimit';
import { findParentId, linkChildToParent } from '../parents/parentRecords';

import { buildAccount, createProfile } from './accountRecords';
import { createSessionToken } from './authUsers';
import { accounts, recoveryCodes, usernames } from './collections';
import { deriveRecoveryCode, hashCode } from './signInCodes';

type SignUpRequest = CommandRequest<'signUp'>;

/** High enough for a classroom behind one address. */
const IP_LIMIT = { name: 'signUpByIp', maxCount: 100, windowMs: millisecondsInHour };
/** A repeated `requestId` returns a session, so it must not stay a credential for long. */
const REPEAT_WINDOW_MS = millisecondsInHour;
const USER_ID_LENGTH = 28;
const TEEN_TOGGLES = { chat: false, posting: true, filters: true };

function assertAgeAllowed({ birthYearMonth, parentEmail }: SignUpRequest, now: number): void {
  const ageBand = getAgeBand(birthYearMonth, now);
  if (ageBand === 'invalid') throw new CommandError('birthDateInvalid');
  if (ageBand === 'tooOld') throw new CommandError('tooOld');
  if (ageBand === 'child' && parentEmail === null) {
    throw new CommandError('emailInvalid', 'parentEmail is required under age 13.');
  }
}

/** Returns whether this call created the account, and whether the account has a parent. */
function createChildAccount(
  userId: string,
  { requestId, username, avatarId, birthYearMonth, parentEmail }: SignUpRequest,
  now: number,
): Promise<{ isNew: boolean; hasParent: boolean }> {
  return firestore.runTransaction(async (transaction) => {
    const existingAccount = await accounts.find(userId, transaction);
    if (existingAccount) {
      if (now - existingAccount.createdAt > REPEAT_WINDOW_MS) throw new CommandError('usernameTaken');
      return { isNew: false, hasParent: existingAccount.parentId !== null };
    }
    const usernameKey = toAlphanumericKey(username);
    if (await usernames.find(usernameKey, transaction)) throw new CommandError('usernameTaken');

    const child = { role: 'child', username, avatarId, birthYearMonth } as const;
    if (parentEmail === null) {
      transaction.create(accounts.doc(userId), buildAccount({ ...child, toggles: TEEN_TOGGLES }, now));
      transaction.create(recoveryCodes.doc(userId), {
        codeHash: hashCode(userId, deriveRecoveryCode(requestId)),
      });
      createProfile(transaction, { ...child, id: userId });
    } else {
      const existingParentId = await findParentId(parentEmail, transaction);
      await consumeRateLimitInTransaction(transaction, CONSENT_RECIPIENT_LIMIT, parentEmail, now);
      const parentId = linkChildToParent(transaction, userId, parentEmail, existingParentId);
      transaction.create(
        accounts.doc(userId),
        buildAccount({ ...child, parentId, status: 'pending_consent', consentEmailState: 'sending' }, now),
      );
    }
    transaction.create(usernames.doc(usernameKey), { userId });
    return { isNew: true, hasParent: parentEmail !== null };
  });
}

export async function signUp(
  { now, ipAddress }: AnonymousContext,
  request: SignUpRequest,
): Promise<CommandResponse<'signUp'>> {
  assertAgeAllowed(request, now);
  await consumeRateLimit(IP_LIMIT, ipAddress, now);

  const userId = hashSecret('userId', request.requestId).slice(0, USER_ID_LENGTH);
  const { isNew, hasParent } = await createChildAccount(userId, request, now);
  if (isNew && hasParent) await sendConsentRequest(userId, now);

  return {
    token: await createSessionToken(userId),
    recoveryCode: hasParent ? null : deriveRecoveryCode(request.requestId),
  };
}
