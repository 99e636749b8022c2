import type { CommandRequest } from '@/domain/commands';
import { type ClaimedCase, MAX_QUEUE_COUNT, type QueueSummary } from '@/domain/moderation/cases';
import { type ModerationCase, QUEUE_IDS, type QueueId } from '@/domain/moderation/schema';

import type { CommandContext } from '../commands/context';
import { firestore } from '../core/firebase';

import { getAuthorHistory } from './auditLog';
import { getCaseContext } from './caseContext';
import { moderationCases } from './cases';
import { buildLease, isLeasable, isRecused, LEASE_DURATION_MS, NO_LEASE } from './leases';

/** Enough that the next case is loaded while earlier decisions are still in flight. */
const BUFFER_SIZE = 4;
/** Reaches past the buffers of 14 other moderators in the same queue. */
const SCAN_SIZE = 60;

function buildQueueQuery(queue: QueueId): ReturnType<typeof moderationCases.ref.where> {
  return moderationCases.ref.where('state', '==', 'open').where('queue', '==', queue).orderBy('createdAt');
}

export function listQueueSummaries(): Promise<QueueSummary[]> {
  return Promise.all(
    QUEUE_IDS.map(async (queue) => {
      const [countSnapshot, [oldestCase]] = await Promise.all([
        buildQueueQuery(queue).limit(MAX_QUEUE_COUNT).count().get(),
        moderationCases.list(buildQueueQuery(queue).limit(1)),
      ]);
      return { queue, caseCount: countSnapshot.data().count, oldestCreatedAt: oldestCase?.createdAt ?? null };
    }),
  );
}

/** Returns whether the caller holds the lease afterward. One transaction per case locks no other case. */
async function acquireLease({ account, now }: CommandContext, candidate: ModerationCase): Promise<boolean> {
  const remainingMs = (candidate.leaseExpiresAt ?? 0) - now;
  if (candidate.leaseHolderId === account.id && remainingMs > LEASE_DURATION_MS / 2) return true;
  if (!isLeasable(candidate, account.id, now) || (await isRecused(candidate, account.id))) return false;

  return firestore.runTransaction(async (transaction) => {
    const currentCase = await moderationCases.find(candidate.id, transaction);
    if (!currentCase || !isLeasable(currentCase, account.id, now)) return false;
    transaction.update(moderationCases.doc(candidate.id), buildLease(account.id, now));
    return true;
  });
}

function releaseLease(caseId: string, moderatorId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const currentCase = await moderationCases.find(caseId, transaction);
    if (currentCase?.leaseHolderId === moderatorId) transaction.update(moderationCases.doc(caseId), NO_LEASE);
  });
}

async function addDetails(moderationCase: ModerationCase): Promise<ClaimedCase> {
  const [context, history] = await Promise.all([
    getCaseContext(moderationCase),
    getAuthorHistory(moderationCase.authorId),
  ]);
  return { ...moderationCase, context, history };
}

/**
 * Renews the caller's leases in `queue`, tops them up with its oldest free cases, and releases their
 * leases in every other queue.
 */
export async function claimCases(
  context: CommandContext,
  { queue }: CommandRequest<'claimCases'>,
): Promise<ClaimedCase[]> {
  const moderatorId = context.account.id;
  const [heldCases, oldestCases] = await Promise.all([
    moderationCases.list(moderationCases.ref.where('leaseHolderId', '==', moderatorId).orderBy('createdAt')),
    moderationCases.list(buildQueueQuery(queue).limit(SCAN_SIZE)),
  ]);
  const candidates = [
    ...heldCases.filter((heldCase) => heldCase.queue === queue),
    ...oldestCases.filter(({ id }) => !heldCases.some((heldCase) => heldCase.id === id)),
  ];

  const leasedCases: ModerationCase[] = [];
  for (const candidate of candidates) {
    if (leasedCases.length >= BUFFER_SIZE && candidate.leaseHolderId !== moderatorId) break;
    if (await acquireLease(context, candidate)) leasedCases.push(candidate);
  }
  const otherQueueCases = heldCases.filter((heldCase) => heldCase.queue !== queue);
  await Promise.all(otherQueueCases.map(({ id }) => releaseLease(id, moderatorId)));
  return Promise.all(leasedCases.map(addDetails));
}
