import { useRef, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { Firestore } from '@/services';
import type { Cursor, LiveQuery, Page } from '@/services/firebase/reads';
import type { OlderPageRequest } from '@/services/timeline';

import type { ListSource } from './listSource';
import { useLiveQuery } from './useLiveQuery';

interface TimelineQueries<Item> {
  /** The limit that `watchNewest` applies without a `boundaryTime`. */
  newestCount: number;
  watchNewest: (firestore: Firestore, boundaryTime: number | null) => LiveQuery<Item[]>;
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
  /** Drops a deleted item from the older pages, which no listener updates. */
  removeItem: (id: string) => void;
}

/** A live list whose older pages each cost one query. `queries` must name one list while it is mounted. */
export function useTimeline<Item extends { id: string; createdAt: number }>(
  queries: TimelineQueries<Item>,
): Timeline<Item> {
  const { firestore } = useServices();
  const [history, setHistory] = useState<History<Item> | null>(null);
  const [pageError, setPageError] = useState<unknown>();
  const isFetching = useRef(false);
  const listener = useLiveQuery(queries.watchNewest, history?.boundaryTime ?? null);

  const newestItems = listener.data ?? history?.lastNewestItems;
  // A document that is written again moves from an older page to the listener's result.
  const olderItems =
    history?.olderItems.filter(({ id }) => !newestItems?.some((item) => item.id === id)) ?? [];
  const hasNextPage = history
    ? history.nextCursor !== null
    : (newestItems?.length ?? 0) >= queries.newestCount;

  const fetchNextPage = async (): Promise<void> => {
    if (!newestItems || isFetching.current) return;
    const boundaryTime = history?.boundaryTime ?? Math.floor(newestItems.at(-1)?.createdAt ?? 0);
    isFetching.current = true;
    setPageError(undefined);
    try {
      const { items, nextCursor } = await queries.fetchOlderPage(firestore, {
        boundaryTime,
        cursor: history?.nextCursor ?? null,
      });
      setHistory({
        boundaryTime,
        lastNewestItems: newestItems,
        olderItems: [...olderItems, ...items],
        nextCursor,
      });
    } catch (error) {
      setPageError(error);
    }
    isFetching.current = false;
  };

  return {
    data: newestItems && [...newestItems, ...olderItems],
    error: listener.error ?? pageError,
    isComplete: newestItems !== undefined && !hasNextPage,
    fetchNextPage: hasNextPage ? fetchNextPage : undefined,
    refetch: () => {
      setHistory(null);
      setPageError(undefined);
      listener.refetch();
    },
    removeItem: (id) =>
      setHistory((last) => last && { ...last, olderItems: last.olderItems.filter((item) => item.id !== id) }),
  };
}
