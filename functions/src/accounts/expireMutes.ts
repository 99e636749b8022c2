import { firestore } from '../core/firebase';
import { forEachDocument } from '../core/forEachDocument';

import { syncAuthUser } from './authUsers';
import { accounts } from './collections';

export function expireMutes(now: number): Promise<void> {
  return forEachDocument(accounts.ref.where('mutedUntil', '<=', new Date(now)), async ({ id }) => {
    await firestore.runTransaction(async (transaction) => {
      const { status, mutedUntil } = await accounts.get(id, transaction);
      if (mutedUntil === null || mutedUntil > now) return;
      transaction.update(accounts.doc(id), {
        mutedUntil: null,
        status: status === 'muted' ? 'active' : status,
      });
    });
    await syncAuthUser(id);
  });
}
