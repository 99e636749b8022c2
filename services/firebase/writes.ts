import { deleteDoc, doc, type Firestore, serverTimestamp, writeBatch } from 'firebase/firestore';
import { z } from 'zod';

import { CommandError } from '@/domain/errors';
import { type ClientCollection, WRITE_INTERVALS_MS } from '@/domain/writeIntervals';

import { withTimeout } from './errors';
import { fetchDocument } from './reads';

interface OwnDocumentKey {
  userId: string;
  collectionName: ClientCollection;
  id: string;
}

interface OwnDocument extends OwnDocumentKey {
  fields: object;
  /** The field that receives the server's time. */
  timeField?: string;
}

/** For each throttle, a promise that resolves when the rules allow its next write. */
const throttleDelays = new Map<string, Promise<unknown>>();

async function commitDocument(
  firestore: Firestore,
  { userId, collectionName, id, fields, timeField = 'createdAt' }: OwnDocument,
): Promise<void> {
  const reference = doc(firestore, collectionName, id);
  const batch = writeBatch(firestore)
    .set(reference, { ...fields, [timeField]: serverTimestamp() })
    .set(doc(firestore, 'accounts', userId, 'throttles', collectionName), {
      documentId: id,
      writtenAt: serverTimestamp(),
    });

  await withTimeout(batch.commit()).catch(async (writeError: CommandError) => {
    if (writeError.code !== 'forbidden') throw writeError;
    // A repeated create is denied like a refused one; only a read tells them apart.
    await fetchDocument(z.unknown(), reference).catch((readError: CommandError) => {
      throw readError.code === 'notFound' ? new CommandError('writeRefused', writeError.message) : readError;
    });
  });
}

/** Runs a user's writes to one collection in order, at the pace that the rules allow. */
function enqueueWrite(
  { userId, collectionName }: OwnDocumentKey,
  runWrite: () => Promise<void>,
): Promise<void> {
  const throttleKey = `${userId}/${collectionName}`;
  const write = Promise.resolve(throttleDelays.get(throttleKey)).then(runWrite);
  const waitForInterval = (): Promise<void> =>
    new Promise((resolve) => setTimeout(resolve, WRITE_INTERVALS_MS[collectionName]));
  throttleDelays.set(throttleKey, write.then(waitForInterval, waitForInterval));
  return write;
}

/** Repeating a create that succeeded succeeds. A create that the rules deny throws `writeRefused`. */
export function createOwnDocument(firestore: Firestore, document: OwnDocument): Promise<void> {
  return enqueueWrite(document, () => commitDocument(firestore, document));
}

export function deleteOwnDocument(firestore: Firestore, key: OwnDocumentKey): Promise<void> {
  return enqueueWrite(key, () => withTimeout(deleteDoc(doc(firestore, key.collectionName, key.id))));
}
