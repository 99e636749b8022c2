// A timeline is a query ordered by `createdAt`, newest first. A listener keeps its newest part current,
// and the part before `boundaryTime` is read once, a page at a time.
import { endAt, limit, orderBy, type Query, query, Timestamp, where } from 'firebase/firestore';
import type { z } from 'zod';

import {
  type Cursor,
  fetchPage,
  type LiveQuery,
  type Page,
  type QueryResult,
  watchQuery,
} from './firebase/reads';

const OLDER_PAGE_SIZE = 30;

export interface OlderPageRequest {
  boundaryTime: number;
  cursor: Cursor | null;
}

/** Listens to the documents from `boundaryTime` on, or without one, to the newest `newestCount`. */
export function watchNewest<Item>(
  schema: z.ZodType<Item>,
  source: Query,
  newestCount: number,
  boundaryTime: number | null,
): LiveQuery<QueryResult<Item>> {
  // Unlike a `where` filter, `endAt` matches a local write that has no server time yet.
  const bound = boundaryTime === null ? limit(newestCount) : endAt(Timestamp.fromMillis(boundaryTime));
  return watchQuery(schema, query(source, orderBy('createdAt', 'desc'), bound));
}

export function fetchOlderPage<Item>(
  schema: z.ZodType<Item>,
  source: Query,
  { boundaryTime, cursor }: OlderPageRequest,
): Promise<Page<Item>> {
  return fetchPage(schema, query(source, where('createdAt', '<', Timestamp.fromMillis(boundaryTime))), {
    orderField: 'createdAt',
    cursor,
    pageSize: OLDER_PAGE_SIZE,
  });
}
