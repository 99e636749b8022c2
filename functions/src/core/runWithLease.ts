import { z } from 'zod';

import { timestampSchema } from '@/domain/documents';

import { defineCollection } from './defineCollection';
import { firestore } from './firebase';

interface Lease {
  name: string;
  /** Not shorter than the function's timeout, so that only a stopped run's lease expires. */
  durationMs: number;
}

const jobLeases = defineCollection('jobLeases', z.object({ expiresAt: timestampSchema }));

/** Runs `action` unless another run holds the lease. */
export async function runWithLease(
  { name, durationMs }: Lease,
  now: number,
  action: () => Promise<void>,
): Promise<void> {
  const isAcquired = await firestore.runTransaction(async (transaction) => {
    const lease = await jobLeases.find(name, transaction);
    if (lease && lease.expiresAt > now) return false;
    transaction.set(jobLeases.doc(name), { expiresAt: new Date(now + durationMs) });
    return true;
  });
  if (!isAcquired) return;

  try {
    await action();
  } finally {
    await jobLeases.doc(name).delete();
  }
}
