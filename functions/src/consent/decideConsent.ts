import type { Toggles } from '@/domain/accounts/schema';
import { toAlphanumericKey } from '@/domain/typedInput';
import { subDays } from 'date-fns';
import type { Transaction } from 'firebase-admin/firestore';

import { deleteConsentLinks, findChildByToken, isPendingChild, type PendingChild } from './consentLinks';
import { NOTICE_VERSION, UNANSWERED_ACCOUNT_LIFETIME_DAYS } from './notice';
import { buildAccount, createProfile } from '../accounts/accountRecords';
import { deleteAuthUser, syncAuthUser } from '../accounts/authUsers';
import { accounts, parents, usernames } from '../accounts/collections';
import { firestore } from '../core/firebase';
import { forEachDocument } from '../core/forEachDocument';
import { unlinkChildFromParent } from '../parents/parentRecords';

/** Activates the child whom `token` names. Returns null when the link is not valid. */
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
      status: 'active',
      toggles,
      consent: { method: 'email', noticeVersion: NOTICE_VERSION, grantedAt: new Date(now) },
      consentEmailState: null,
    });
    createProfile(transaction, child);
    return child;
  });
  if (approvedChild)
    await Promise.all([syncAuthUser(approvedChild.id), deleteConsentLinks(approvedChild.id)]);
  return approvedChild;
}

/** Erases the child that `findChild` returns, with the parent's address unless a sibling needs it. */
async function erasePendingChild(
  findChild: (transaction: Transaction) => Promise<PendingChild | null>,
): Promise<PendingChild | null> {
  const erasedChild = await firestore.runTransaction(async (transaction) => {
    const child = await findChild(transaction);
    if (!child) return null;

    unlinkChildFromParent(transaction, child.id, await parents.get(child.parentId, transaction));
    transaction.delete(accounts.doc(child.id));
    transaction.delete(usernames.doc(toAlphanumericKey(child.username)));
    return child;
  });
  if (erasedChild) await Promise.all([deleteAuthUser(erasedChild.id), deleteConsentLinks(erasedChild.id)]);
  return erasedChild;
}

/** Erases the child whom `token` names. Returns null when the link is not valid. */
export function declineConsent(token: string, now: number): Promise<PendingChild | null> {
  return erasePendingChild((transaction) => findChildByToken(token, now, transaction));
}

export function eraseUnansweredAccounts(now: number): Promise<void> {
  const unansweredAccounts = accounts.ref
    .where('status', '==', 'pending_consent')
    .where('createdAt', '<=', subDays(now, UNANSWERED_ACCOUNT_LIFETIME_DAYS));
  return forEachDocument(unansweredAccounts, ({ id }) =>
    erasePendingChild(async (transaction) => {
      const account = await accounts.find(id, transaction);
      return isPendingChild(account) ? account : null;
    }),
  );
}
