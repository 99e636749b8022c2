import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { readPages } from './batches';

const PAGE_SIZE = 50;

/**
 * Visits every result of `query` a page at a time, so memory is bounded at any result size. It throws
 * the first error after the last visit, so a document that always fails does not block the later ones.
 */
export async function forEachDocument(
  query: Query,
  visit: (snapshot: QueryDocumentSnapshot) => Promise<unknown>,
): Promise<void> {
  let firstFailure: PromiseRejectedResult | undefined;
  for await (const page of readPages(query, PAGE_SIZE)) {
    const results = await Promise.allSettled(page.map(visit));
    firstFailure ??= results.find((result) => result.status === 'rejected');
  }
  if (firstFailure) throw firstFailure.reason;
}

export function deleteDocuments(query: Query): Promise<void> {
  return forEachDocument(query, (snapshot) => snapshot.ref.delete());
}
