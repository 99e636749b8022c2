import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { z } from 'zod';

import type { BadgeId } from '@/domain/accounts/badges';
import { type Account, type accountSchema, toAuthor } from '@/domain/accounts/schema';

import { users } from './collections';

type StoredAccount = Omit<z.input<typeof accountSchema>, 'id'>;

/** Returns a new account with everything switched off, overridden by `fields`. */
export function buildAccount(
  fields: Pick<StoredAccount, 'role'> & Partial<StoredAccount>,
  now: number,
): StoredAccount {
  return {
    status: 'active',
    username: '',
    avatarId: 'octopus',
    birthYearMonth: null,
    parentId: null,
    toggles: { chat: false, posting: false, filters: false },
    consent: null,
    consentEmailState: null,
    hasSelfieConsent: false,
    friendIds: [],
    hiddenUserIds: [],
    mutedUntil: null,
    sessionVersion: 1,
    isContentRemovalPending: false,
    createdAt: new Date(now),
    ...fields,
  };
}

export function createProfile(
  transaction: Transaction,
  account: Pick<Account, 'id' | 'username' | 'avatarId' | 'role'>,
): void {
  transaction.set(users.doc(account.id), { ...toAuthor(account), badges: [], postCount: 0 });
}

/** Adds a badge once. The profile of `userId` must exist. */
export function awardBadge(transaction: Transaction, userId: string, badgeId: BadgeId): void {
  transaction.update(users.doc(userId), { badges: FieldValue.arrayUnion(badgeId) });
}
