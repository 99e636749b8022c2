import type { Query } from 'firebase-admin/firestore';

import type { Collection } from '../core/defineCollection';

const PAGE_SIZE = 20;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Returns the page of the ordered `query` that follows the document with id `cursor`. */
export async function listPage<Item extends { id: string }, Stored extends object>(
  collection: Collection<Item, Stored>,
  query: Query<Stored, Stored>,
  cursor: string | null,
): Promise<Page<Item>> {
  const lastSnapshot = cursor === null ? null : await collection.doc(cursor).get();
  if (lastSnapshot?.exists === false) return { items: [], nextCursor: null };
  const items = await collection.list(
    (lastSnapshot ? query.startAfter(lastSnapshot) : query).limit(PAGE_SIZE),
  );
  return { items, nextCursor: items[PAGE_SIZE - 1]?.id ?? null };
}
