import { useRef, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { Firestore } from '@/services';
import type { Cursor, LiveQuery, Page, QueryResult } from '@/services/firebase/reads';
import type { OlderPageRequest } from '@/services/timeline';

import type { ListSource } from './listSource';
import { useLiveQuery } from './useLiveQuery';

interface TimelineQueries<Item> {
  /** The limit that `watchNewest` applies without a `boundaryTime`. */
  newestCount: number;
  watchNewest: (firestore: Firestore, boundaryTime: number | null) => LiveQuery<QueryResult<Item>>;
  fetchOlderPage: (firestore: Firestore, request: OlderPageRequest) => Promise<Page<Item>>;
}

interface History<Item> {
  boundaryTime: number;
  /** Shown while the listener restarts with `boundaryTime`. */
  lastNewestItems: Item[];
  olderItems: Item[];
  nextCursor: Cursor | null;
}

interface Timeline<Item> extends ListSource<Item> {
  /** Whether `data` holds every item. */
  isComplete: boolean;
  /** Hides a deleted item, since no listener updates the older pages. */
  removeItem: (id: string) => void;
}

/** A live list whose older pages each cost one query. `queries` must name one list while it is mounted. */
export function useTimeline<Item extends { id: string; createdAt: number }>(
  queries: TimelineQueries<Item>,
): Timeline<Item> {
  const { firestore } = useServices();
  const [history, setHistory] = useState<History<Item> | null>(null);
  const [pageError, setPageError] = useState<unknown>();
  const [removedIds, setRemovedIds] = useState<string[]>([]);
  const activeRequest = useRef<OlderPageRequest | null>(null);
  const listener = useLiveQuery(queries.watchNewest, history?.boundaryTime ?? null);

  const newestItems = listener.data?.items ?? history?.lastNewestItems;
  // A document that is written again moves from an older page to the listener's result.
  const olderItems =
    history?.olderItems.filter(({ id }) => !newestItems?.some((item) => item.id === id)) ?? [];
  const hasNextPage = history
    ? history.nextCursor !== null
    : (listener.data?.documentCount ?? 0) >= queries.newestCount;

  /** Appends the page after `cursor`, or without one, replaces the older pages. Supersedes an active request. */
  const loadOlderPage = async (cursor: Cursor | null): Promise<void> => {
    if (!newestItems) return;
    const boundaryTime = history?.boundaryTime ?? Math.floor(newestItems.at(-1)?.createdAt ?? 0);
    const request = { boundaryTime, cursor };
    activeRequest.current = request;
    setPageError(undefined);
    try {
      const { items, nextCursor } = await queries.fetchOlderPage(firestore, request);
      if (activeRequest.current !== request) return;
      setHistory((last) => ({
        boundaryTime,
        lastNewestItems: newestItems,
        olderItems: last && cursor ? [...last.olderItems, ...items] : items,
        nextCursor,
      }));
    } catch (error) {
      if (activeRequest.current !== request) return;
      setPageError(error);
    }
    activeRequest.current = null;
  };

  const fetchNextPage = async (): Promise<void> => {
    if (!activeRequest.current) await loadOlderPage(history?.nextCursor ?? null);
  };

  // The older pages stay until their replacement arrives, so that a failed refresh discards nothing.
  const refetch = async (): Promise<void> => {
    setPageError(undefined);
    listener.refetch();
    if (history) await loadOlderPage(null);
  };

  return {
    data: newestItems && [...newestItems, ...olderItems].filter(({ id }) => !removedIds.includes(id)),
    error: listener.error ?? pageError,
    isComplete: newestItems !== undefined && !hasNextPage,
    fetchNextPage: hasNextPage ? fetchNextPage : undefined,
    refetch,
    removeItem: (id) => setRemovedIds((ids) => [...ids, id]),
  };
}
