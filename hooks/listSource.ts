/** What a list needs from a query, an infinite query or a listener. */
export interface ListSource<Item> {
  /** Undefined until the first result. */
  data?: Item[];
  error?: unknown;
  /** A returned promise keeps the refresh spinner on until it settles. */
  refetch: () => unknown;
  /** Present while there are more pages. */
  fetchNextPage?: () => unknown;
}
