import { randomInt } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';

import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@/domain/accounts/commands';
import { toAlphanumericKey } from '@/domain/typedInput';

import { firestore } from '../core/firebase';
import { hashSecret } from '../core/hashSecret';

import { recoveryCodes, signInCodes } from './collections';

const MAX_ATTEMPTS = 5;
const RECOVERY_CODE_LENGTH = 12;
/** 32 characters, without the look-alikes 0, O, 1 and I. */
const RECOVERY_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

function groupCharacters(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1 ');
}

export function hashCode(userId: string, code: string): string {
  return hashSecret(`code:${userId}`, toAlphanumericKey(code));
}

/** Derived rather than random, so that a repeated sign-up request shows the same code. */
export function deriveRecoveryCode(requestId: string): string {
  const bytes = Buffer.from(hashSecret('recoveryCode', requestId), 'hex').subarray(0, RECOVERY_CODE_LENGTH);
  return groupCharacters(
    [...bytes].map((byte) => RECOVERY_ALPHABET[byte % RECOVERY_ALPHABET.length]).join(''),
  );
}

/** Stores and returns a new code for the user, which voids the previous one. */
export async function issueSignInCode(userId: string, now: number): Promise<string> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await signInCodes.doc(userId).set({
    codeHash: hashCode(userId, code),
    attemptCount: 0,
    expiresAt: addMinutes(now, SIGN_IN_CODE_LIFETIME_MINUTES),
  });
  return groupCharacters(code);
}

/** Returns whether `code` is the user's current code. A match uses it up; a mismatch uses one attempt. */
export function redeemSignInCode(userId: string, code: string, now: number): Promise<boolean> {
  return firestore.runTransaction(async (transaction) => {
    const stored = await signInCodes.find(userId, transaction);
    if (!stored || stored.expiresAt <= now || stored.attemptCount >= MAX_ATTEMPTS) return false;

    const isMatch = stored.codeHash === hashCode(userId, code);
    if (isMatch) transaction.delete(signInCodes.doc(userId));
    else transaction.update(signInCodes.doc(userId), { attemptCount: stored.attemptCount + 1 });
    return isMatch;
  });
}

export async function isRecoveryCode(userId: string, code: string): Promise<boolean> {
  return (await recoveryCodes.find(userId))?.codeHash === hashCode(userId, code);
}
