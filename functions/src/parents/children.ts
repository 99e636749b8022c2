import type { Account } from '@/domain/accounts/schema';
import type { CommandRequest, CommandResponse } from '@/domain/commands';
import { CommandError } from '@/domain/errors';

import { accounts } from '../accounts/collections';
import { issueSignInCode } from '../accounts/signInCodes';
import type { CommandContext } from '../commands/context';

/** Returns the consented child `childId` of `parent`. Another family's child looks like no child. */
export async function getOwnChild(parent: Account, childId: string): Promise<Account> {
  const child = await accounts.find(childId);
  if (child?.parentId !== parent.id || child.consent === null) {
    throw new CommandError('notFound', `Parent ${parent.id} has no consented child ${childId}.`);
  }
  return child;
}

export async function listChildren({ account }: CommandContext): Promise<CommandResponse<'listChildren'>> {
  const children = await accounts.list(accounts.ref.where('parentId', '==', account.id));
  return children
    .filter(({ consent }) => consent !== null)
    .sort((a, b) => a.createdAt - b.createdAt)
    .map(({ id, username, avatarId, status, toggles }) => ({ id, username, avatarId, status, toggles }));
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
