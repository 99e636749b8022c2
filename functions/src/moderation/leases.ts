import type { ModerationCase } from '@/domain/moderation/schema';

import { accounts } from '../accounts/collections';

export const LEASE_DURATION_MS = 60_000;

export const NO_LEASE = { leaseHolderId: null, leaseExpiresAt: null };

export function buildLease(
  moderatorId: string,
  now: number,
): { leaseHolderId: string; leaseExpiresAt: Date } {
  return { leaseHolderId: moderatorId, leaseExpiresAt: new Date(now + LEASE_DURATION_MS) };
}

export function isLeasable(
  { state, leaseHolderId, leaseExpiresAt }: ModerationCase,
  moderatorId: string,
  now: number,
): boolean {
  return state === 'open' && (leaseHolderId === moderatorId || (leaseExpiresAt ?? 0) <= now);
}

/** Whether the case appeals a rejection by `moderatorId`, and another moderator exists to hear it. */
export async function isRecused({ appeal }: ModerationCase, moderatorId: string): Promise<boolean> {
  if (appeal?.moderatorId !== moderatorId) return false;
  const moderators = accounts.ref.where('role', '==', 'moderator').where('status', '==', 'active');
  return (await moderators.limit(2).get()).size > 1;
}
