import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import type { Account } from '@/domain/accounts/schema';
import type { CommandRequest, CommandResponse } from '@/domain/commands';
import { CommandError } from '@/domain/errors';
import { childSummarySchema } from '@/domain/parents/commands';

import { accounts, signInCodes } from '../accounts/collections';
import { issueSignInCode } from '../accounts/signInCodes';
import type { CommandContext } from '../commands/context';
import { firestore } from '../core/firebase';

export function isConsentedChildOf(child: Account, parentId: string): boolean {
  return child.parentId === parentId && child.consent !== null && child.status !== 'deleted';
}

/** Returns the consented child `childId` of `parent`. Another family's child looks like no child. */
export async function getOwnChild(
  parent: Account,
  childId: string,
  transaction?: Transaction,
): Promise<Account> {
  const child = await accounts.find(childId, transaction);
  if (!child || !isConsentedChildOf(child, parent.id)) {
    throw new CommandError('notFound', `Parent ${parent.id} has no consented child ${childId}.`);
  }
  return child;
}

export async function listChildren({ account }: CommandContext): Promise<CommandResponse<'listChildren'>> {
  const children = await accounts.list(accounts.ref.where('parentId', '==', account.id));
  return children
    .filter((child) => isConsentedChildOf(child, account.id))
    .sort((a, b) => a.createdAt - b.createdAt)
    .map((child) => childSummarySchema.parse(child));
}

export async function setChildToggles(
  { account }: CommandContext,
  { childId, toggles }: CommandRequest<'setChildToggles'>,
): Promise<void> {
  await getOwnChild(account, childId);
  // A merge with an empty map would replace the stored toggles.
  if (Object.keys(toggles).length > 0) await accounts.doc(childId).set({ toggles }, { merge: true });
}

export async function createChildSignInCode(
  { account, now }: CommandContext,
  { childId }: CommandRequest<'createChildSignInCode'>,
): Promise<CommandResponse<'createChildSignInCode'>> {
  await getOwnChild(account, childId);
  return { code: await issueSignInCode(childId, now) };
}

/** Invalidates every session of the child, and any unused sign-in code. */
export async function signOutChildEverywhere(
  { account }: CommandContext,
  { childId }: CommandRequest<'signOutChildEverywhere'>,
): Promise<void> {
  await getOwnChild(account, childId);
  await firestore
    .batch()
    .update(accounts.doc(childId), { sessionVersion: FieldValue.increment(1) })
    .delete(signInCodes.doc(childId))
    .commit();
}
