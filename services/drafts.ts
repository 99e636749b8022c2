import { artworkSchema } from '@/domain/artwork/schema';
import { type Draft, type DraftPicture, draftSchema } from '@/domain/drafts/schema';
import { createThumbnailArtwork } from '@/domain/drafts/thumbnail';
import { CommandError } from '@/domain/errors';

import { defineStoredValue, listStoredNames, parseJson, type StoredValue } from './deviceStorage';
import type { FileStore } from './fileStore';

const FORMAT_VERSION = 1;
const ENTRY_PREFIX = 'draft-';
const FILE_NAMES = ['artwork', 'thumbnail', 'photo'] as const;

export type DraftKey = Pick<Draft, 'id' | 'ownerId'>;
export type PictureDetail = 'artwork' | 'thumbnail';

/** The index has one entry per draft, so a write or an unreadable entry never touches another draft. */
function getEntry(draftId: string): StoredValue<Draft> {
  return defineStoredValue(`${ENTRY_PREFIX}${draftId}`, FORMAT_VERSION, draftSchema);
}

function getFilePath({ id, ownerId }: DraftKey, name: (typeof FILE_NAMES)[number]): string {
  return `${ownerId}/drafts/${id}.${name}.v${FORMAT_VERSION}`;
}

let lastOperation: Promise<unknown> = Promise.resolve();

/** Runs operations one at a time, so that none overwrites another's change. Rejects with `storageFailed`. */
function runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
  const result = lastOperation.then(operation).catch((error: unknown) => {
    throw new CommandError('storageFailed', String(error));
  });
  lastOperation = result.catch(() => {});
  return result;
}

async function listDraftIds(ownerId: string): Promise<string[]> {
  const names = await listStoredNames(ownerId);
  return names.filter((name) => name.startsWith(ENTRY_PREFIX)).map((name) => name.slice(ENTRY_PREFIX.length));
}

/** An unreadable entry is left out, and left as it is. */
export function listDrafts(ownerId: string): Promise<Draft[]> {
  return runExclusively(async () => {
    const readEntry = (id: string): Promise<Draft | null> =>
      getEntry(id)
        .read(ownerId)
        .catch(() => null);
    const drafts = await Promise.all((await listDraftIds(ownerId)).map(readEntry));
    return drafts.filter((draft) => draft !== null);
  });
}

async function writePicture(
  fileStore: FileStore,
  key: DraftKey,
  { artwork, photoUri }: Partial<DraftPicture>,
): Promise<void> {
  if (photoUri) await fileStore.write(getFilePath(key, 'photo'), photoUri);
  if (!artwork) return;
  await fileStore.write(getFilePath(key, 'artwork'), JSON.stringify(artwork));
  await fileStore.write(getFilePath(key, 'thumbnail'), JSON.stringify(createThumbnailArtwork(artwork)));
}

/** Receives the stored draft, or null, and returns the draft to store, or null to write nothing. */
export type DraftUpdate = (stored: Draft | null) => Draft | null;

/** Resolves to the stored result. The files go first, so that an entry never names a missing file. */
export function writeDraft(
  fileStore: FileStore,
  key: DraftKey,
  update: DraftUpdate,
  picture: Partial<DraftPicture> = {},
): Promise<Draft | null> {
  return runExclusively(async () => {
    const entry = getEntry(key.id);
    const draft = update(await entry.read(key.ownerId));
    if (!draft) return null;
    await writePicture(fileStore, key, picture);
    await entry.write(key.ownerId, draft);
    return draft;
  });
}

/** Resolves to null when the artwork, or the photo that it needs, is missing or unreadable. */
export function readDraftPicture(
  fileStore: FileStore,
  key: DraftKey,
  detail: PictureDetail = 'artwork',
): Promise<DraftPicture | null> {
  return runExclusively(async () => {
    const artwork = parseJson(await fileStore.read(getFilePath(key, detail)), artworkSchema);
    if (!artwork?.hasPhoto) return artwork && { artwork, photoUri: null };
    const photoUri = await fileStore.read(getFilePath(key, 'photo'));
    return photoUri === null ? null : { artwork, photoUri };
  });
}

/** The files go first, so that a kill cannot leave a photo that no entry names. */
export function removeDraft(fileStore: FileStore, key: DraftKey): Promise<void> {
  return runExclusively(async () => {
    await Promise.all(FILE_NAMES.map((name) => fileStore.remove(getFilePath(key, name))));
    await getEntry(key.id).remove(key.ownerId);
  });
}

/** For an account that is erased, whose drafts no one can open again. */
export async function removeAllDrafts(fileStore: FileStore, ownerId: string): Promise<void> {
  for (const id of await listDraftIds(ownerId)) await removeDraft(fileStore, { id, ownerId });
}
