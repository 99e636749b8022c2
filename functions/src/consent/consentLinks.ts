import { randomBytes } from 'node:crypto';

import type { Account } from '@/domain/accounts/schema';
import { timestampSchema } from '@/domain/documents';
import { addDays } from 'date-fns';
import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { CONSENT_LINK_LIFETIME_DAYS } from './notice';
import { accounts } from '../accounts/collections';
import { getConfig } from '../core/config';
import { defineCollection } from '../core/defineCollection';
import { deleteDocuments } from '../core/forEachDocument';
import { hashSecret } from '../core/hashSecret';

export type PendingChild = Account & { parentId: string };

/** Keyed by the hash of the link's token. */
export const consentLinks = defineCollection(
  'consentLinks',
  z.object({ childId: z.string(), parentId: z.string(), expiresAt: timestampSchema }),
);

export function isPendingChild(account: Account | null): account is PendingChild {
  return account?.status === 'pending_consent' && account.parentId !== null;
}

/** Returns the URL of the consent page for `child`. */
export async function createConsentLink({ id, parentId }: PendingChild, now: number): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await consentLinks
    .doc(hashSecret('consentLink', token))
    .create({ childId: id, parentId, expiresAt: addDays(now, CONSENT_LINK_LIFETIME_DAYS) });
  return `${getConfig().FUNCTIONS_URL}/handleConsentRequest?token=${token}`;
}

/** Returns null when the link is unknown, expired, already answered, or was sent to an earlier address. */
export async function findChildByToken(
  token: string,
  now: number,
  transaction?: Transaction,
): Promise<PendingChild | null> {
  const link = await consentLinks.find(hashSecret('consentLink', token), transaction);
  if (!link || link.expiresAt <= now) return null;
  const child = await accounts.find(link.childId, transaction);
  return isPendingChild(child) && child.parentId === link.parentId ? child : null;
}

export function deleteConsentLinks(childId: string): Promise<void> {
  return deleteDocuments(consentLinks.ref.where('childId', '==', childId));
}
