import type { LiveQuery } from './reads';

/** Delivers the latest value of each query, in their order, once every one has delivered. */
export function combineLiveQueries<Value>(liveQueries: LiveQuery<Value>[]): LiveQuery<Value[]> {
  return ({ onData, onError }) => {
    const values: Value[] = [];
    const pendingIndexes = new Set(liveQueries.keys());
    if (liveQueries.length === 0) onData([]);

    const stopFunctions = liveQueries.map((liveQuery, index) =>
      liveQuery({
        onData: (value) => {
          values[index] = value;
          pendingIndexes.delete(index);
          if (pendingIndexes.size === 0) onData([...values]);
        },
        onError,
      }),
    );
    return () => stopFunctions.forEach((stop) => stop());
  };
}
