import type { CollectionReference, DocumentReference, Query, Transaction } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { parseDocument } from '@/domain/documents';
import { CommandError } from '@/domain/errors';

import { firestore } from './firebase';

export interface Collection<Document, Stored extends object> {
  /** The start of a query. */
  ref: CollectionReference<Stored, Stored>;
  doc: (id: string) => DocumentReference<Stored, Stored>;
  find: (id: string, transaction?: Transaction) => Promise<Document | null>;
  /** Like `find`, but throws `notFound`. */
  get: (id: string, transaction?: Transaction) => Promise<Document>;
  list: (query: Query<Stored, Stored>, transaction?: Transaction) => Promise<Document[]>;
}

/** A collection whose writes are typed by the schema's input and whose reads are parsed by it. */
export function defineCollection<Document, Input extends object>(
  name: string,
  schema: z.ZodType<Document, Input>,
): Collection<Document, Omit<Input, 'id'>> {
  const ref = firestore.collection(name) as CollectionReference<Omit<Input, 'id'>, Omit<Input, 'id'>>;

  async function findDocument(id: string, transaction?: Transaction): Promise<Document | null> {
    const snapshot = await (transaction ? transaction.get(ref.doc(id)) : ref.doc(id).get());
    return snapshot.exists ? parseDocument(schema, snapshot) : null;
  }

  return {
    ref,
    doc: (id) => ref.doc(id),
    find: findDocument,
    get: async (id, transaction) => {
      const document = await findDocument(id, transaction);
      if (!document) throw new CommandError('notFound', `${name}/${id} does not exist.`);
      return document;
    },
    list: async (query, transaction) => {
      const { docs } = await (transaction ? transaction.get(query) : query.get());
      return docs.map((snapshot) => parseDocument(schema, snapshot));
    },
  };
}
