import type { CommandRequest } from '@/domain/commands';
import { parseDocument } from '@/domain/documents';
import { type ClaimedCase, MAX_QUEUE_COUNT, type QueueSummary } from '@/domain/moderation/cases';
import {
  type ModerationCase,
  moderationCaseSchema,
  QUEUE_IDS,
  type QueueId,
} from '@/domain/moderation/schema';

import type { CommandContext } from '../commands/context';
import { readPages } from '../core/batches';
import { firestore } from '../core/firebase';

import { getAuthorHistory } from './auditLog';
import { getCaseContext } from './caseContext';
import { moderationCases } from './cases';
import { buildLease, isLeasable, isRecused, LEASE_DURATION_MS, NO_LEASE } from './leases';

/** Enough that the next case is loaded while earlier decisions are still in flight. */
const BUFFER_SIZE = 4;
/** Reaches past the buffers of 14 other moderators in the same queue. */
const MAX_SCAN_COUNT = 60;
const SCAN_PAGE_SIZE = 8;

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

/** Yields a queue's oldest cases. A page is read only when the caller asks for its first case. */
async function* scanQueue(queue: QueueId, maxCaseCount: number): AsyncGenerator<ModerationCase> {
  let caseCount = 0;
  for await (const page of readPages(buildQueueQuery(queue), SCAN_PAGE_SIZE)) {
    yield* page.map((snapshot) => parseDocument(moderationCaseSchema, snapshot));
    caseCount += page.length;
    if (caseCount >= maxCaseCount) return;
  }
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
 * Renews the caller's leases in `queue` and tops them up with its oldest free cases. Releases their leases
 * on `skippedCaseIds` and in every other queue.
 */
export async function claimCases(
  context: CommandContext,
  { queue, skippedCaseIds = [] }: CommandRequest<'claimCases'>,
): Promise<ClaimedCase[]> {
  const moderatorId = context.account.id;
  const heldCases = await moderationCases.list(
    moderationCases.ref.where('leaseHolderId', '==', moderatorId).orderBy('createdAt'),
  );
  const leasedCases: ModerationCase[] = [];
  for (const heldCase of heldCases) {
    if (heldCase.queue !== queue || skippedCaseIds.includes(heldCase.id)) {
      await releaseLease(heldCase.id, moderatorId);
    } else if (await acquireLease(context, heldCase)) leasedCases.push(heldCase);
  }

  if (leasedCases.length < BUFFER_SIZE) {
    const excludedIds = [...skippedCaseIds, ...heldCases.map(({ id }) => id)];
    for await (const candidate of scanQueue(queue, MAX_SCAN_COUNT + skippedCaseIds.length)) {
      if (excludedIds.includes(candidate.id) || !(await acquireLease(context, candidate))) continue;
      leasedCases.push(candidate);
      if (leasedCases.length === BUFFER_SIZE) break;
    }
  }
  return Promise.all(leasedCases.map(addDetails));
}
