import { v4 as createUuid } from 'uuid';

import {
  type Draft,
  type DraftFields,
  type DraftPicture,
  type DraftStatus,
  isDraftEditable,
} from '@/domain/drafts/schema';
import { CommandError } from '@/domain/errors';
import { type DraftKey, type DraftUpdate, listDrafts, removeDraft, writeDraft } from '@/services/drafts';

import type { AppThunk, RootState } from '.';
import { draftRemoved, draftsLoaded, draftStored } from './draftsSlice';

// Each thunk writes to the device first and to the store second, and rejects with a `CommandError`.

function getOwnerId({ session }: RootState): string {
  if (!session.account) throw new CommandError('sessionEnded');
  return session.account.id;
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

export function loadDrafts(): AppThunk<Promise<Draft[]>> {
  return async (dispatch, getState) => {
    const ownerId = getOwnerId(getState());
    const drafts = await listDrafts(ownerId);
    dispatch(draftsLoaded({ ownerId, drafts }));
    return drafts;
  };
}

function updateDraft(
  key: DraftKey,
  update: DraftUpdate,
  picture?: Partial<DraftPicture>,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { fileStore }) => {
    const draft = await writeDraft(fileStore, key, update, picture);
    if (draft) dispatch(draftStored(draft));
  };
}

/** Applies an edit to the stored draft, or to `draft` if none is stored. A queued or sent draft is frozen. */
export function saveDraft(
  draft: Draft,
  { artwork, photoUri, ...fields }: Partial<DraftFields & DraftPicture>,
): AppThunk<Promise<void>> {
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
export function enqueueDraft(key: DraftKey): AppThunk<Promise<void>> {
  return updateDraft(key, (stored) =>
    stored?.isShareable && isDraftEditable(stored)
      ? { ...stored, status: { state: 'queued' }, postId: createUuid(), updatedAt: Date.now() }
      : null,
  );
}

/** Changes nothing if the stored draft has left the state, or the post id, that `draft` has. */
export function setDraftStatus(draft: Draft, status: DraftStatus): AppThunk<Promise<void>> {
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

/** Deletes a draft that has no picture, unless it holds typed text. A failure leaves a blank draft. */
export function discardBlankDraft(key: DraftKey): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const drafts = await listDrafts(key.ownerId).catch(() => []);
    const draft = drafts.find(({ id }) => id === key.id);
    if (draft && `${draft.caption}${draft.tagText}`.trim() === '')
      await dispatch(deleteDraft(draft)).catch(() => {});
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
