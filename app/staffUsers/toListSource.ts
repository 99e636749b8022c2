import type { ListSource } from '@/hooks/listSource';

interface PagedQuery<Item> {
  currentData?: { pages: { items: Item[] }[] };
  error?: unknown;
  hasNextPage: boolean;
  refetch: () => unknown;
  fetchNextPage: () => unknown;
}

export function toListSource<Item>({
  currentData,
  error,
  hasNextPage,
  refetch,
  fetchNextPage,
}: PagedQuery<Item>): ListSource<Item> {
  const data = currentData?.pages.flatMap(({ items }) => items);
  return { data, error, refetch, fetchNextPage: hasNextPage ? fetchNextPage : undefined };
}
