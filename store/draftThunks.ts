import { v4 as createUuid } from 'uuid';

import { isArtworkEmpty } from '@/domain/artwork/schema';
import {
  type Draft,
  type DraftFields,
  type DraftPicture,
  type DraftStatus,
  isDraftCancelable,
  isDraftEditable,
} from '@/domain/drafts/schema';
import { CommandError } from '@/domain/errors';
import { listAndRecoverDrafts } from '@/services/draftRecovery';
import {
  buildDraft,
  type DraftKey,
  type DraftUpdate,
  listDrafts,
  readDraftPicture,
  removeDraft,
  writeDraft,
} from '@/services/drafts';

import type { AppThunk, RootState } from '.';
import { draftRemoved, draftsLoaded, draftStored } from './draftsSlice';

// Each thunk writes to the device first and to the store second, and rejects with a `CommandError`.

function getOwnerId({ session }: RootState): string {
  if (!session.account) throw new CommandError('sessionEnded');
  return session.account.id;
}

export function loadDrafts(): AppThunk<Promise<Draft[]>> {
  return async (dispatch, getState, { fileStore }) => {
    const ownerId = getOwnerId(getState());
    const drafts = await listAndRecoverDrafts(fileStore, ownerId);
    dispatch(draftsLoaded({ ownerId, drafts }));
    return drafts;
  };
}

/** Resolves to whether `update` changed the draft. The store's copy replaces a missing or corrupt entry. */
function updateDraft(
  key: DraftKey,
  update: DraftUpdate,
  picture?: Partial<DraftPicture>,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { fileStore }) => {
    const updateKnownDraft: DraftUpdate = (stored) =>
      update(stored ?? getState().drafts.byId[key.id] ?? null);
    const draft = await writeDraft(fileStore, key, updateKnownDraft, picture);
    if (draft) dispatch(draftStored(draft));
    return draft !== null;
  };
}

/** Applies an edit to the stored draft, or to `draft` if none is stored. A queued or sent draft is frozen. */
export function saveDraft(
  draft: Draft,
  { artwork, photoUri, ...fields }: Partial<DraftFields & DraftPicture>,
): AppThunk<Promise<boolean>> {
  const applyEdit: DraftUpdate = (stored) =>
    stored && !isDraftEditable(stored)
      ? null
      : { ...(stored ?? draft), ...fields, status: { state: 'editing' }, updatedAt: Date.now() };
  return updateDraft(draft, applyEdit, { artwork, photoUri });
}

/** Stores a picture that was made outside the canvas, and resolves to its draft id. */
export function createDraft({
  kind,
  isShareable,
  ...picture
}: DraftPicture & { kind: 'art' | 'selfie'; isShareable: boolean }): AppThunk<Promise<string>> {
  return async (dispatch, getState) => {
    const draft = { ...buildDraft(getOwnerId(getState()), kind), isShareable };
    await dispatch(saveDraft(draft, picture));
    return draft.id;
  };
}

/** Queues a stored draft under a new post id. A repeated call, as from a double tap, changes nothing. */
export function enqueueDraft(key: DraftKey): AppThunk<Promise<boolean>> {
  return updateDraft(key, (stored) =>
    stored?.isShareable && isDraftEditable(stored)
      ? {
          ...stored,
          status: { state: 'queued', isCancelable: true },
          postId: createUuid(),
          updatedAt: Date.now(),
        }
      : null,
  );
}

/** Returns a queued draft to editing. Resolves to false if its post may already be on the server. */
export function cancelQueuedDraft(key: DraftKey): AppThunk<Promise<boolean>> {
  return updateDraft(key, (stored) =>
    stored && isDraftCancelable(stored) ? { ...stored, status: { state: 'editing' } } : null,
  );
}

/** Changes nothing if the stored draft has left the state, or the post id, that `draft` has. */
export function setDraftStatus(draft: Draft, status: DraftStatus): AppThunk<Promise<boolean>> {
  return updateDraft(draft, (stored) =>
    stored?.postId === draft.postId && stored.status.state === draft.status.state
      ? { ...stored, status }
      : null,
  );
}

export function deleteDraft(key: DraftKey): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { fileStore }) => {
    await removeDraft(fileStore, key);
    dispatch(draftRemoved(key));
  };
}

/** Deletes a draft with no text and an empty picture, as stored: after a failed save the screen differs. */
export function discardBlankDraft(key: DraftKey): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { fileStore }) => {
    const draft = (await listDrafts(key.ownerId)).find(({ id }) => id === key.id);
    if (!draft || `${draft.caption}${draft.tagText}`.trim() !== '') return;
    const picture = await readDraftPicture(fileStore, draft);
    const isBlank = picture ? isArtworkEmpty(picture.artwork) : draft.kind === 'text';
    if (isBlank) await dispatch(deleteDraft(draft));
  };
}

/** Makes the kept copy of a post editable. Resolves to its draft id, or null if this device has none. */
export function reopenPost(postId: string): AppThunk<Promise<string | null>> {
  return async (dispatch) => {
    const draft = (await dispatch(loadDrafts())).find((stored) => stored.postId === postId);
    if (!draft || draft.status.state === 'queued') return null;
    await dispatch(setDraftStatus(draft, { state: 'editing' }));
    return draft.id;
  };
}
