import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

const PAGE_SIZE = 50;

/** Visits every result of `query` a page at a time, so memory is bounded at any result size. */
export async function forEachDocument(
  query: Query,
  visit: (snapshot: QueryDocumentSnapshot) => Promise<unknown>,
): Promise<void> {
  let page = await query.limit(PAGE_SIZE).get();
  while (!page.empty) {
    await Promise.all(page.docs.map(visit));
    if (page.size < PAGE_SIZE) return;
    page = await query.startAfter(page.docs.at(-1)).limit(PAGE_SIZE).get();
  }
}

export function deleteDocuments(query: Query): Promise<void> {
  return forEachDocument(query, (snapshot) => snapshot.ref.delete());
}
