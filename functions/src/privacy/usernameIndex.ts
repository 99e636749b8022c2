// Firestore cannot search text, so each document whose text holds a username lists it in `usernameKeys`.
import { type DocumentData, FieldPath, FieldValue } from 'firebase-admin/firestore';

import { findUsernameKeys } from '@/domain/accounts/usernames';

import { readPages } from '../core/batches';
import { firestore } from '../core/firebase';

import { migrations } from './collections';

const BACKFILL_ID = 'usernameKeys';
const BACKFILL_PAGE_SIZE = 2000;

/** By collection, the strings and arrays of strings in which a person can type a username. */
export const TEXT_FIELDS = {
  posts: ['caption', 'tags'],
  comments: ['text'],
  messages: ['text'],
  groups: ['name', 'topic', 'description'],
  moderationCases: ['text', 'tags'],
  notifications: ['subject'],
  auditLog: ['detail'],
};

export type TextCollection = keyof typeof TEXT_FIELDS;

export const TEXT_COLLECTIONS = Object.keys(TEXT_FIELDS) as TextCollection[];

/** Part of every update that erases a document's text. */
export const ERASED_USERNAME_INDEX = { usernameKeys: FieldValue.delete() };

/** Returns the field to store with `data`, or no field when its text holds no username. */
export function buildUsernameIndex(
  collection: TextCollection,
  data: DocumentData,
): { usernameKeys?: string[] } {
  const usernameKeys = findUsernameKeys(
    TEXT_FIELDS[collection].flatMap((field) => data[field] ?? []).join(' '),
  );
  return usernameKeys.length > 0 ? { usernameKeys } : {};
}

/** Starts after `lastScannedId`, and records its progress, so that a run that times out is not repeated. */
async function backfillCollection(collection: TextCollection, lastScannedId?: string): Promise<void> {
  const query = firestore
    .collection(collection)
    .select(...TEXT_FIELDS[collection])
    .orderBy(FieldPath.documentId());
  const remainingQuery = lastScannedId ? query.startAfter(lastScannedId) : query;

  for await (const page of readPages(remainingQuery, BACKFILL_PAGE_SIZE)) {
    for (const { ref } of page.filter(
      (snapshot) => buildUsernameIndex(collection, snapshot.data()).usernameKeys,
    )) {
      // Read again, since the document may have been deleted or erased meanwhile.
      await firestore.runTransaction(async (transaction) => {
        const index = buildUsernameIndex(collection, (await transaction.get(ref)).data() ?? {});
        if (index.usernameKeys) transaction.update(ref, index);
      });
    }
    const lastOfFullPage = page[BACKFILL_PAGE_SIZE - 1];
    if (lastOfFullPage) {
      const lastScannedIds = { [collection]: lastOfFullPage.id };
      await migrations.doc(BACKFILL_ID).set({ lastScannedIds }, { merge: true });
    }
  }
}

/** Indexes the text that was stored without `usernameKeys`. It reads all text once per database. */
export async function backfillUsernameIndex(): Promise<void> {
  const progress = await migrations.find(BACKFILL_ID);
  if (progress?.isComplete) return;
  await Promise.all(
    TEXT_COLLECTIONS.map((collection) =>
      backfillCollection(collection, progress?.lastScannedIds[collection]),
    ),
  );
  await migrations.doc(BACKFILL_ID).set({ isComplete: true }, { merge: true });
}
