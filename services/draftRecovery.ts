import { isArtworkEmpty } from '@/domain/artwork/schema';
import type { Draft } from '@/domain/drafts/schema';

import {
  buildDraft,
  collectDrafts,
  type DraftKey,
  getEntry,
  listDraftIds,
  readAndRepairPicture,
  runExclusively,
} from './drafts';
import type { FileStore } from './fileStore';

/** Resolves to null when the files hold no picture to open. */
async function recoverDraft(fileStore: FileStore, key: DraftKey): Promise<Draft | null> {
  const picture = await readAndRepairPicture(fileStore, key, 'artwork');
  if (!picture || isArtworkEmpty(picture.artwork)) return null;

  // Without its entry, a photo may be a selfie of unknown face count, so it stays private.
  const { hasPhoto } = picture.artwork;
  return {
    ...buildDraft(key.ownerId, hasPhoto ? 'selfie' : 'art'),
    id: key.id,
    isShareable: !hasPhoto,
    status: { state: 'editing', isRecovered: true },
  };
}

/**
 * Lists the drafts, and rebuilds from its files each one whose entry is missing or corrupt.
 * Writes and deletes nothing. A failed read skips one draft.
 */
export function listAndRecoverDrafts(fileStore: FileStore, ownerId: string): Promise<Draft[]> {
  const readDraft = async (id: string): Promise<Draft | null> =>
    (await getEntry(id).read(ownerId)) ?? recoverDraft(fileStore, { id, ownerId });
  return runExclusively(async () => collectDrafts(await listDraftIds(fileStore, ownerId), readDraft));
}
