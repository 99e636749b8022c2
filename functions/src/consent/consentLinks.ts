import { randomBytes } from 'node:crypto';

import { addDays } from 'date-fns/addDays';
import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import type { Account } from '@/domain/accounts/schema';
import { timestampSchema } from '@/domain/documents';
import { CONSENT_LINK_LIFETIME_DAYS } from '@/domain/legal/consentNotice';

import { accounts } from '../accounts/collections';
import { getConfig } from '../core/config';
import { defineCollection } from '../core/defineCollection';
import { deleteDocuments } from '../core/forEachDocument';
import { hashSecret } from '../core/hashSecret';
import { isConsentedChildOf } from '../parents/children';

/** `parentId` is the parent who is asked, which a teenager's stored account does not have yet. */
export type PendingChild = Account & { parentId: string };

const linkPurposeSchema = z.enum(['request', 'revoke', 'selfieForm']);

type LinkPurpose = z.infer<typeof linkPurposeSchema>;

export const LINK_LIFETIME_DAYS: Record<LinkPurpose, number> = {
  request: CONSENT_LINK_LIFETIME_DAYS,
  revoke: 30,
  selfieForm: 30,
};

/** Keyed by the hash of the link's token. */
export const consentLinks = defineCollection(
  'consentLinks',
  z.object({
    childId: z.string(),
    parentId: z.string(),
    purpose: linkPurposeSchema.default('request'),
    expiresAt: timestampSchema,
  }),
);

export function isPendingChild(account: Account | null): account is PendingChild {
  return account?.status === 'pending_consent' && account.parentId !== null;
}

/** Returns `account` if it waits for a parent's answer: a new child, or a teenager with an invitation. */
export function toPendingChild(account: Account | null): PendingChild | null {
  if (account?.parentInvitation) return { ...account, parentId: account.parentInvitation.parentId };
  return isPendingChild(account) ? account : null;
}

/** Returns the URL of the page for `purpose`. */
export async function createConsentLink(
  { id, parentId }: Pick<PendingChild, 'id' | 'parentId'>,
  now: number,
  purpose: LinkPurpose = 'request',
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await consentLinks
    .doc(hashSecret('consentLink', token))
    .create({ childId: id, parentId, purpose, expiresAt: addDays(now, LINK_LIFETIME_DAYS[purpose]) });
  return `${getConfig().FUNCTIONS_URL}/handleConsentRequest?token=${token}`;
}

/** Returns null when the link is unknown, expired, already answered, or was sent to an earlier address. */
export async function resolveConsentLink(
  token: string,
  now: number,
  transaction?: Transaction,
): Promise<{ purpose: LinkPurpose; child: PendingChild } | null> {
  const link = await consentLinks.find(hashSecret('consentLink', token), transaction);
  if (!link || link.expiresAt <= now) return null;

  const { purpose, childId, parentId } = link;
  const account = await accounts.find(childId, transaction);
  if (!account) return null;
  const isValid =
    purpose === 'request'
      ? toPendingChild(account)?.parentId === parentId
      : isConsentedChildOf(account, parentId);
  return isValid ? { purpose, child: { ...account, parentId } } : null;
}

/** Returns the child whose consent request `token` names, or null. */
export async function findChildByToken(
  token: string,
  now: number,
  transaction?: Transaction,
): Promise<PendingChild | null> {
  const link = await resolveConsentLink(token, now, transaction);
  return link?.purpose === 'request' ? link.child : null;
}

export function deleteConsentLinks(childId: string): Promise<void> {
  return deleteDocuments(consentLinks.ref.where('childId', '==', childId));
}
