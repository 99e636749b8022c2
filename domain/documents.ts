import { z } from 'zod';

/** Firestore's limit on the values of an `in` filter. */
export const MAX_IN_VALUES = 30;

type StoredTimestamp = Date | { toMillis: () => number };

function toEpochMilliseconds(value: StoredTimestamp | number): number {
  return typeof value === 'object' && 'toMillis' in value ? value.toMillis() : Number(value);
}

/**
 * A time is written as a `Date`, stored as a Firestore timestamp, and read as epoch milliseconds,
 * which Redux and JSON can hold. A value that was already parsed, as in a cache, parses again.
 */
export const timestampSchema = z
  .custom<StoredTimestamp>((value) => value !== null && value !== undefined)
  .transform(toEpochMilliseconds)
  .pipe(z.number());

/** Excludes `/`, which would address another collection, and a leading `_`: Firestore reserves `__id__`. */
export const idSchema = z.string().regex(/^(?!_)[\w-]{1,128}$/);

interface DocumentSnapshot {
  id: string;
  data: () => object | undefined;
}

/** Parses a snapshot of either Firestore SDK. The document's id becomes its `id` field. */
export function parseDocument<Document>(schema: z.ZodType<Document>, snapshot: DocumentSnapshot): Document {
  return schema.parse({ ...snapshot.data(), id: snapshot.id });
}
