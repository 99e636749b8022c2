import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInHour } from 'date-fns/constants';
import type { Transaction } from 'firebase-admin/firestore';

import type { CommandRequest, CommandResponse } from '@/domain/commands';

import { accounts, parents, signInCodes } from '../accounts/collections';
import type { AnonymousContext, CommandContext } from '../commands/context';
import { firestore } from '../core/firebase';
import { forEachDocument } from '../core/forEachDocument';
import { consumeRateLimit } from '../core/rateLimit';
import { sendEmail } from '../email/sendEmail';
import { unlinkChildFromParent } from '../parents/parentRecords';

import { accountDeletions } from './collections';
import { confirmChildRequest } from './confirmationCode';
import { eraseAccount, hideContent } from './eraseAccount';

/** Longer than the timeout of any function that runs a deletion, so two runs never overlap. */
const LEASE_MINUTES = 10;

/** The fields by which other scheduled jobs would find the account while it is being erased. */
const NO_SCHEDULED_WORK = {
  confirmationDueAt: null,
  consentEmailState: null,
  isContentRemovalPending: false,
  mutedUntil: null,
  parentInvitation: null,
  quietWindow: null,
  selfieForm: null,
};

/** Returns whether the parent's account is deleted, as it is with the last consented child. Reads and then writes. */
async function detachParent(transaction: Transaction, parentId: string, childId: string): Promise<boolean> {
  const parent = await parents.get(parentId, transaction);
  const siblings = await Promise.all(
    parent.childIds.filter((id) => id !== childId).map((id) => accounts.find(id, transaction)),
  );
  unlinkChildFromParent(transaction, childId, parent);
  if (siblings.some((sibling) => sibling?.consent)) return false;

  transaction.delete(accounts.doc(parentId));
  transaction.delete(signInCodes.doc(parentId));
  return true;
}

/**
 * Signs the child out, detaches the parent and hides the child's content. Releasing the lease then
 * triggers `runAccountDeletion`, which erases the rest. Does nothing for an account that is already deleted.
 */
export async function startAccountDeletion(childId: string, now: number): Promise<void> {
  const isStarted = await firestore.runTransaction(async (transaction) => {
    const child = await accounts.find(childId, transaction);
    if (!child || child.status === 'deleted') return false;
    const parentId = child.parentId ?? child.parentInvitation?.parentId ?? null;
    const isParentDeleted = parentId !== null && (await detachParent(transaction, parentId, childId));

    // `sessionVersion` stays, so that the child's device can still read the status and clear its copy.
    transaction.update(accounts.doc(childId), { status: 'deleted', parentId: null, ...NO_SCHEDULED_WORK });
    transaction.create(accountDeletions.doc(childId), {
      deletedParentId: isParentDeleted ? parentId : null,
      leaseExpiresAt: addMinutes(now, LEASE_MINUTES),
    });
    return true;
  });
  if (!isStarted) return;

  try {
    await hideContent(childId);
  } finally {
    await accountDeletions.doc(childId).update({ leaseExpiresAt: new Date(now) });
  }
}

/** Erases the account of a started deletion, unless another run holds the lease. */
export async function runAccountDeletion(childId: string, now: number): Promise<void> {
  const leasedDeletion = await firestore.runTransaction(async (transaction) => {
    const deletion = await accountDeletions.find(childId, transaction);
    if (!deletion || deletion.leaseExpiresAt > now) return null;
    transaction.update(accountDeletions.doc(childId), { leaseExpiresAt: addMinutes(now, LEASE_MINUTES) });
    return deletion;
  });
  if (leasedDeletion) await eraseAccount(childId, leasedDeletion.deletedParentId);
}

export function resumeAccountDeletions(now: number): Promise<void> {
  return forEachDocument(accountDeletions.ref.where('leaseExpiresAt', '<=', new Date(now)), ({ id }) =>
    runAccountDeletion(id, now),
  );
}

export async function deleteChildAccount(
  context: CommandContext,
  request: CommandRequest<'deleteChildAccount'>,
): Promise<CommandResponse<'deleteChildAccount'>> {
  const { id, username } = await confirmChildRequest(context, request);
  const { email } = await parents.get(context.account.id);
  await startAccountDeletion(id, context.now);

  // An SMTP outage loses only this receipt; it must not delay the deletion.
  await sendEmail(email, {
    subject: `${username}’s Doodlecove account is deleted`,
    paragraphs: [
      `As you asked, we closed the account ${username}. No one can see what it shared, and we are erasing all of its data now.`,
    ],
    footnote: 'Unless another child of yours has an account, we have erased your e-mail address too.',
  });
  return { isParentDeleted: (await accounts.find(context.account.id)) === null };
}

const DELETION_CHECK_LIMIT = { name: 'deletionCheckByIp', maxCount: 100, windowMs: millisecondsInHour };

export async function isAccountDeleted(
  { ipAddress, now }: AnonymousContext,
  { userId }: CommandRequest<'isAccountDeleted'>,
): Promise<boolean> {
  await consumeRateLimit(DELETION_CHECK_LIMIT, ipAddress, now);
  const account = await accounts.find(userId);
  return account === null || account.status === 'deleted';
}
