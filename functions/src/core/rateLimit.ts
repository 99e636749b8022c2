import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { timestampSchema } from '@/domain/documents';
import { CommandError, type ErrorCode } from '@/domain/errors';

import { defineCollection } from './defineCollection';
import { firestore } from './firebase';
import { hashSecret } from './hashSecret';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
  errorCode?: ErrorCode;
}

export const rateLimits = defineCollection(
  'rateLimits',
  z.object({ requestTimes: z.array(z.number()), expiresAt: timestampSchema }),
);

/** Reads and then writes, so it comes after the transaction's other reads and before its writes. */
export async function consumeRateLimitInTransaction(
  transaction: Transaction,
  { name, maxCount, windowMs, errorCode = 'rateLimited' }: RateLimit,
  subject: string,
  now: number,
): Promise<void> {
  const id = hashSecret(name, subject);
  const previousTimes = (await rateLimits.find(id, transaction))?.requestTimes ?? [];
  const recentTimes = previousTimes.filter((time) => time > now - windowMs);
  if (recentTimes.length >= maxCount) {
    throw new CommandError(errorCode, `${name} allows ${maxCount} requests in ${windowMs} ms.`);
  }
  transaction.set(rateLimits.doc(id), {
    requestTimes: [...recentTimes, now],
    expiresAt: new Date(now + windowMs),
  });
}

/** Counts one request by `subject` in a sliding window, or throws when the window is full. */
export function consumeRateLimit(limit: RateLimit, subject: string, now: number): Promise<void> {
  return firestore.runTransaction((transaction) =>
    consumeRateLimitInTransaction(transaction, limit, subject, now),
  );
}

/** Removes the request that `subject` made at `now` from the count. */
export async function refundRateLimit({ name }: RateLimit, subject: string, now: number): Promise<void> {
  await rateLimits.doc(hashSecret(name, subject)).update({ requestTimes: FieldValue.arrayRemove(now) });
}
