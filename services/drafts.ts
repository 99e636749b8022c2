import { v4 as createUuid } from 'uuid';

import { type Artwork, artworkSchema, createEmptyArtwork } from '@/domain/artwork/schema';
import { type Draft, type DraftFields, type DraftPicture, draftSchema } from '@/domain/drafts/schema';
import { createThumbnailArtwork } from '@/domain/drafts/thumbnail';

import { defineStoredValue, listStoredNames, parseJson, type StoredValue } from './deviceStorage';
import type { FileStore } from './fileStore';
import { createStorageQueue } from './storageQueue';

const FORMAT_VERSION = 1;
const ENTRY_PREFIX = 'draft-';
const FILE_NAMES = ['artwork', 'thumbnail', 'photo'] as const;

export type DraftKey = Pick<Draft, 'id' | 'ownerId'>;
export type PictureDetail = 'artwork' | 'thumbnail';

export interface RepairedPicture extends DraftPicture {
  /** Whether details or the photo may be missing, because a file is corrupt. */
  isRepaired: boolean;
}

/** Returns a draft that is not stored until its first `saveDraft`. */
export function buildDraft(ownerId: string, kind: Draft['kind'], fields: Partial<DraftFields> = {}): Draft {
  return {
    id: createUuid(),
    ownerId,
    kind,
    isShareable: true,
    caption: '',
    tagText: '',
    textStyle: null,
    groupId: null,
    challengeId: null,
    status: { state: 'editing' },
    postId: createUuid(),
    updatedAt: Date.now(),
    ...fields,
  };
}

/** The index has one entry per draft, so a write or an unreadable entry never touches another draft. */
export function getEntry(draftId: string): StoredValue<Draft> {
  return defineStoredValue(`${ENTRY_PREFIX}${draftId}`, FORMAT_VERSION, draftSchema);
}

function getDirectory(ownerId: string): string {
  return `${ownerId}/drafts`;
}

function getFilePath({ id, ownerId }: DraftKey, name: (typeof FILE_NAMES)[number]): string {
  return `${getDirectory(ownerId)}/${id}.${name}.v${FORMAT_VERSION}`;
}

/** Every read and write of a draft runs in this queue. */
export const runExclusively = createStorageQueue();

async function listEntryIds(ownerId: string): Promise<string[]> {
  const names = await listStoredNames(ownerId);
  return names.filter((name) => name.startsWith(ENTRY_PREFIX)).map((name) => name.slice(ENTRY_PREFIX.length));
}

/** Includes the drafts that have files but no entry. */
export async function listDraftIds(fileStore: FileStore, ownerId: string): Promise<string[]> {
  const fileNames = await fileStore.list(getDirectory(ownerId));
  const fileIds = fileNames.map((fileName) => fileName.slice(0, fileName.indexOf('.')));
  return [...new Set([...(await listEntryIds(ownerId)), ...fileIds])];
}

async function readArtwork(
  fileStore: FileStore,
  key: DraftKey,
  detail: PictureDetail,
): Promise<Artwork | null> {
  return parseJson(await fileStore.read(getFilePath(key, detail)), artworkSchema);
}

async function readPhotoUri(fileStore: FileStore, key: DraftKey): Promise<string | null> {
  const photoUri = await fileStore.read(getFilePath(key, 'photo'));
  return photoUri?.startsWith('data:image/') ? photoUri : null;
}

/** The artwork and the thumbnail stand in for each other. A drawing and its photo each open without the other. */
export async function readAndRepairPicture(
  fileStore: FileStore,
  key: DraftKey,
  detail: PictureDetail,
): Promise<RepairedPicture | null> {
  const intactArtwork = await readArtwork(fileStore, key, detail);
  const artwork =
    intactArtwork ?? (await readArtwork(fileStore, key, detail === 'artwork' ? 'thumbnail' : 'artwork'));
  const isRepaired = intactArtwork === null;
  if (artwork && !artwork.hasPhoto) return { artwork, photoUri: null, isRepaired };

  const photoUri = await readPhotoUri(fileStore, key);
  if (photoUri)
    return { artwork: artwork ?? { ...createEmptyArtwork(), hasPhoto: true }, photoUri, isRepaired };
  return artwork && { artwork: { ...artwork, hasPhoto: false }, photoUri: null, isRepaired: true };
}

/** Omits each draft for which `readDraft` rejects or resolves to null. */
export async function collectDrafts(
  draftIds: string[],
  readDraft: (draftId: string) => Promise<Draft | null>,
): Promise<Draft[]> {
  const drafts = await Promise.all(draftIds.map((id) => readDraft(id).catch(() => null)));
  return drafts.filter((draft) => draft !== null);
}

/** Lists the drafts whose entries are readable. */
export function listDrafts(ownerId: string): Promise<Draft[]> {
  return runExclusively(async () => {
    const ids = await listEntryIds(ownerId);
    return collectDrafts(ids, (id) => getEntry(id).read(ownerId));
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

/** Resolves to null when nothing of the picture is readable, or a selfie has lost its photo. */
export function readDraftPicture(
  fileStore: FileStore,
  draft: DraftKey & Pick<Draft, 'kind'>,
  detail: PictureDetail = 'artwork',
): Promise<RepairedPicture | null> {
  return runExclusively(async () => {
    const picture = await readAndRepairPicture(fileStore, draft, detail);
    return draft.kind === 'selfie' && !picture?.artwork.hasPhoto ? null : picture;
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
  for (const id of await listDraftIds(fileStore, ownerId)) await removeDraft(fileStore, { id, ownerId });
}
