import type { Query, QueryDocumentSnapshot, WriteBatch } from 'firebase-admin/firestore';

import { firestore } from './firebase';

const BATCH_SIZE = 500;

/** Yields the results of `query` in non-empty pages, and reads the next one only when asked. */
export async function* readPages(
  query: Query,
  pageSize = BATCH_SIZE,
): AsyncGenerator<QueryDocumentSnapshot[]> {
  let { docs } = await query.limit(pageSize).get();
  while (docs.length > 0) {
    yield docs;
    if (docs.length < pageSize) return;
    ({ docs } = await query.startAfter(docs.at(-1)).limit(pageSize).get());
  }
}

/** Commits one batch per page of `query`. `addWrite` may add no write for a snapshot. */
export async function writeInBatches(
  query: Query,
  addWrite: (batch: WriteBatch, snapshot: QueryDocumentSnapshot) => unknown,
): Promise<void> {
  for await (const page of readPages(query)) {
    const batch = firestore.batch();
    for (const snapshot of page) addWrite(batch, snapshot);
    await batch.commit();
  }
}

export function updateInBatches(query: Query, fields: Record<string, unknown>): Promise<void> {
  return writeInBatches(query, (batch, { ref }) => batch.update(ref, fields));
}

export function deleteInBatches(query: Query): Promise<void> {
  return writeInBatches(query, (batch, { ref }) => batch.delete(ref));
}
