import type { Post } from './schema';

type OrderedPost = Pick<Post, 'id' | 'publishedAt'>;

/** Returns the next batch of one newest-first query, or null after its last batch. */
export type BatchReader<Item> = () => Promise<Item[] | null>;

/** The order of a feed query: `publishedAt`, and then the id, both descending. */
function compareNewestFirst(first: OrderedPost, second: OrderedPost): number {
  return (second.publishedAt ?? 0) - (first.publishedAt ?? 0) || (first.id < second.id ? 1 : -1);
}

/**
 * Returns the `count` newest posts of several queries. A query's next batch is read only once its
 * previous one is used up, so at most one batch per query is read and not returned.
 */
export async function mergeNewestFirst<Item extends OrderedPost>(
  readers: BatchReader<Item>[],
  count: number,
): Promise<Item[]> {
  const sources = readers.map((readBatch) => ({ readBatch, buffer: [] as Item[], isExhausted: false }));
  const merged: Item[] = [];

  while (merged.length < count) {
    await Promise.all(
      sources.map(async (source) => {
        while (source.buffer.length === 0 && !source.isExhausted) {
          const batch = await source.readBatch();
          source.buffer = [...(batch ?? [])];
          source.isExhausted = batch === null;
        }
      }),
    );
    const [newest] = sources.flatMap(({ buffer }) => buffer.slice(0, 1)).sort(compareNewestFirst);
    if (!newest) break;
    sources.find(({ buffer }) => buffer[0] === newest)?.buffer.shift();
    merged.push(newest);
  }
  return merged;
}
