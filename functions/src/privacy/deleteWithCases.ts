import type { Query } from 'firebase-admin/firestore';

import { firestore } from '../core/firebase';
import { forEachDocument } from '../core/forEachDocument';
import { withdrawCases } from '../reports/reportCases';

/** Deletes each result of `query` with the moderation cases that hold a copy of it. */
export function deleteWithCases(targetType: 'comment' | 'message', query: Query): Promise<void> {
  return forEachDocument(query, ({ id, ref }) =>
    firestore.runTransaction(async (transaction) => {
      await withdrawCases(transaction, targetType, id);
      transaction.delete(ref);
    }),
  );
}
