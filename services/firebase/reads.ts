import {
  documentId,
  type DocumentReference,
  type DocumentSnapshot,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  type Query,
  query,
  startAfter,
  Timestamp,
} from 'firebase/firestore';
import type { z } from 'zod';

import { CommandError } from '@/domain/errors';

import { toCommandError, withTimeout } from './errors';

/** The position after a page's last document. It is plain JSON, so the store can hold it. */
export interface Cursor {
  seconds: number;
  nanoseconds: number;
  id: string;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: Cursor | null;
}

export interface Observer<Value> {
  onData: (value: Value) => void;
  /** `isFinal` is false while the SDK is still reconnecting by itself. */
  onError: (error: CommandError, isFinal: boolean) => void;
}

/** Starts a listener and returns the function that stops it. */
export type LiveQuery<Value> = (observer: Observer<Value>) => () => void;

function getFields(snapshot: DocumentSnapshot): object {
  return { ...snapshot.data({ serverTimestamps: 'estimate' }), id: snapshot.id };
}

/** Skips a document that does not parse, such as one of a kind that a later release added. */
function parseSnapshots<Item>(schema: z.ZodType<Item>, snapshots: DocumentSnapshot[]): Item[] {
  return snapshots.flatMap((snapshot) => {
    const result = schema.safeParse(getFields(snapshot));
    return result.success ? [result.data] : [];
  });
}

// Reads go to the server only: offline, the SDK's cache answers with an empty result.

/** Throws `notFound` for a document that is missing or that the rules hide. */
export async function fetchDocument<Item>(
  schema: z.ZodType<Item>,
  reference: DocumentReference,
): Promise<Item> {
  const snapshot = await withTimeout(getDocFromServer(reference)).catch((error: CommandError) => {
    if (error.code !== 'forbidden') throw error;
  });
  if (!snapshot?.exists())
    throw new CommandError('notFound', `${reference.path} is missing or not readable.`);
  return schema.parse(getFields(snapshot));
}

export async function fetchDocuments<Item>(schema: z.ZodType<Item>, source: Query): Promise<Item[]> {
  return parseSnapshots(schema, (await withTimeout(getDocsFromServer(source))).docs);
}

interface PageOptions {
  /** The timestamp field that orders the results, newest first. */
  orderField: string;
  cursor: Cursor | null;
  pageSize: number;
}

export async function fetchPage<Item>(
  schema: z.ZodType<Item>,
  source: Query,
  { orderField, cursor, pageSize }: PageOptions,
): Promise<Page<Item>> {
  const start = cursor ? [startAfter(new Timestamp(cursor.seconds, cursor.nanoseconds), cursor.id)] : [];
  const pageQuery = query(
    source,
    orderBy(orderField, 'desc'),
    orderBy(documentId(), 'desc'),
    ...start,
    limit(pageSize),
  );
  const { docs } = await withTimeout(getDocsFromServer(pageQuery));

  const last = docs[pageSize - 1];
  const lastTime: Timestamp | undefined = last?.get(orderField);
  return {
    items: parseSnapshots(schema, docs),
    nextCursor:
      last && lastTime ? { seconds: lastTime.seconds, nanoseconds: lastTime.nanoseconds, id: last.id } : null,
  };
}

// Metadata changes tell a result that is empty from one that is not known yet.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** Delivers null once the server confirms that the document does not exist. */
export function watchDocument<Item>(
  schema: z.ZodType<Item>,
  reference: DocumentReference,
): LiveQuery<Item | null> {
  return ({ onData, onError }) =>
    onSnapshot(reference, LISTEN_OPTIONS, {
      next: (snapshot) => {
        if (snapshot.exists()) onData(schema.parse(getFields(snapshot)));
        else if (snapshot.metadata.fromCache) onError(new CommandError('unreachable'), false);
        else onData(null);
      },
      error: (error) => onError(toCommandError(error), true),
    });
}

export interface QueryResult<Item> {
  items: Item[];
  /** Includes the documents that did not parse, which count toward the query's limit. */
  documentCount: number;
  /** The server has not confirmed `items`, so they may be only a part of the result. */
  isFromCache: boolean;
}

export function watchQuery<Item>(schema: z.ZodType<Item>, source: Query): LiveQuery<QueryResult<Item>> {
  return ({ onData, onError }) =>
    onSnapshot(source, LISTEN_OPTIONS, {
      next: ({ docs, empty, metadata }) => {
        if (empty && metadata.fromCache) onError(new CommandError('unreachable'), false);
        else
          onData({
            items: parseSnapshots(schema, docs),
            documentCount: docs.length,
            isFromCache: metadata.fromCache,
          });
      },
      error: (error) => onError(toCommandError(error), true),
    });
}

export function watchDocuments<Item>(schema: z.ZodType<Item>, source: Query): LiveQuery<Item[]> {
  return ({ onData, onError }) =>
    watchQuery(schema, source)({ onData: ({ items }) => onData(items), onError });
}
