import { addDays } from 'date-fns/addDays';
import { subDays } from 'date-fns/subDays';
import type { Transaction } from 'firebase-admin/firestore';

import type { Toggles } from '@/domain/accounts/schema';
import { NOTICE_VERSION, UNANSWERED_ACCOUNT_LIFETIME_DAYS } from '@/domain/legal/consentNotice';
import { toAlphanumericKey } from '@/domain/typedInput';

import { buildAccount, createProfile } from '../accounts/accountRecords';
import { deleteAuthUser, syncAuthUser } from '../accounts/authUsers';
import { accounts, parents, recoveryCodes, usernames } from '../accounts/collections';
import { firestore } from '../core/firebase';
import { forEachDocument } from '../core/forEachDocument';
import { unlinkChildFromParent } from '../parents/parentRecords';

import {
  deleteConsentLinks,
  findChildByToken,
  isPendingChild,
  type PendingChild,
  toPendingChild,
} from './consentLinks';

/** Activates the child whom `token` names, or links the teenager. Returns null when the link is not valid. */
export async function approveConsent(
  token: string,
  toggles: Toggles,
  now: number,
): Promise<PendingChild | null> {
  const approvedChild = await firestore.runTransaction(async (transaction) => {
    const child = await findChildByToken(token, now, transaction);
    if (!child) return null;

    if (!(await accounts.find(child.parentId, transaction))) {
      transaction.create(accounts.doc(child.parentId), buildAccount({ role: 'parent' }, now));
    }
    transaction.update(accounts.doc(child.id), {
      status: child.parentInvitation ? child.status : 'active',
      parentId: child.parentId,
      parentInvitation: null,
      confirmationDueAt: addDays(now, 1),
      toggles,
      consent: { method: 'email', noticeVersion: NOTICE_VERSION, grantedAt: new Date(now) },
      consentEmailState: null,
    });
    if (child.parentInvitation) transaction.delete(recoveryCodes.doc(child.id));
    else createProfile(transaction, child);
    return child;
  });
  if (approvedChild)
    await Promise.all([syncAuthUser(approvedChild.id), deleteConsentLinks(approvedChild.id)]);
  return approvedChild;
}

/**
 * Ends the request of the child that `findChild` returns, and erases the parent's address unless a
 * sibling needs it. A new child's account is erased; a teenager's stays as it was.
 */
async function cancelConsentRequest(
  findChild: (transaction: Transaction) => Promise<PendingChild | null>,
): Promise<PendingChild | null> {
  const canceledChild = await firestore.runTransaction(async (transaction) => {
    const child = await findChild(transaction);
    if (!child) return null;

    const parent = await parents.find(child.parentId, transaction);
    if (parent) unlinkChildFromParent(transaction, child.id, parent);
    if (child.parentInvitation) {
      transaction.update(accounts.doc(child.id), { parentInvitation: null, consentEmailState: null });
    } else {
      transaction.delete(accounts.doc(child.id));
      transaction.delete(usernames.doc(toAlphanumericKey(child.username)));
    }
    return child;
  });
  if (!canceledChild) return null;

  if (!canceledChild.parentInvitation) await deleteAuthUser(canceledChild.id);
  await deleteConsentLinks(canceledChild.id);
  return canceledChild;
}

/** Returns null when the link is not valid. */
export function declineConsent(token: string, now: number): Promise<PendingChild | null> {
  return cancelConsentRequest((transaction) => findChildByToken(token, now, transaction));
}

export function eraseUnansweredAccounts(now: number): Promise<void> {
  const unansweredAccounts = accounts.ref
    .where('status', '==', 'pending_consent')
    .where('createdAt', '<=', subDays(now, UNANSWERED_ACCOUNT_LIFETIME_DAYS));
  return forEachDocument(unansweredAccounts, ({ id }) =>
    cancelConsentRequest(async (transaction) => {
      const account = await accounts.find(id, transaction);
      return isPendingChild(account) ? account : null;
    }),
  );
}

export function expireParentInvitations(now: number): Promise<void> {
  return forEachDocument(accounts.ref.where('parentInvitation.expiresAt', '<=', new Date(now)), ({ id }) =>
    cancelConsentRequest(async (transaction) => {
      const account = await accounts.find(id, transaction);
      const isExpired = account?.parentInvitation && account.parentInvitation.expiresAt <= now;
      return isExpired ? toPendingChild(account) : null;
    }),
  );
}
