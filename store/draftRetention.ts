import { millisecondsInDay } from 'date-fns/constants';

import type { Draft } from '@/domain/drafts/schema';
import type { Post } from '@/domain/posts/schema';
import { keepSubscribed } from '@/services/keepSubscribed';
import { watchSentPost } from '@/services/publishQueue';

import type { AppStore, AppThunk } from '.';
import { api } from './api';
import { selectDrafts } from './draftsSlice';
import { deleteDraft, setDraftStatus } from './draftThunks';

const KEPT_COPY_LIFETIME_MS = 30 * millisecondsInDay;

/** Follows a sent draft's post, and returns the function that stops following it. */
function watchSentDraft(draft: Draft): AppThunk<() => void> {
  return (dispatch, _getState, { firestore }) => {
    // After a storage failure the draft is unchanged, and the next launch repeats the step.
    const runStep = (step: AppThunk<Promise<unknown>>): void => void dispatch(step).catch(() => {});
    if (Date.now() - draft.updatedAt > KEPT_COPY_LIFETIME_MS) {
      runStep(deleteDraft(draft));
      return () => {};
    }

    let wasScreened = draft.status.state === 'sent' && draft.status.isScreened;
    const applyPost = (post: Post | null): void => {
      if (post?.isScreened && !wasScreened) {
        wasScreened = true;
        // Screening attaches the picture and publishes clean text, which the lists have yet to show.
        dispatch(api.util.invalidateTags(['Posts']));
        runStep(setDraftStatus(draft, { state: 'sent', isScreened: true }));
      }
      if (post?.state !== 'pending' && post?.state !== 'rejected') runStep(deleteDraft(draft));
    };
    return keepSubscribed(watchSentPost(firestore, draft.postId), { onData: applyPost, onError: () => {} });
  };
}

/**
 * Keeps each sent draft while its post is pending or rejected, for at most 30 days, so that a rejected
 * post can reopen. Returns the function that stops it.
 */
export function startDraftRetention({ dispatch, getState, subscribe }: AppStore): () => void {
  const stopFunctions = new Map<string, () => void>();

  function watchOnly(sentDrafts: Draft[]): void {
    stopFunctions.forEach((stopWatching, postId) => {
      if (sentDrafts.some((draft) => draft.postId === postId)) return;
      stopFunctions.delete(postId);
      stopWatching();
    });
    for (const draft of sentDrafts) {
      if (!stopFunctions.has(draft.postId)) stopFunctions.set(draft.postId, dispatch(watchSentDraft(draft)));
    }
  }

  let knownDrafts: Draft[] | undefined;
  function followStore(): void {
    const drafts = selectDrafts(getState());
    if (drafts === knownDrafts) return;
    knownDrafts = drafts;
    watchOnly(drafts?.filter(({ status }) => status.state === 'sent') ?? []);
  }

  const unsubscribe = subscribe(followStore);
  followStore();
  return () => {
    unsubscribe();
    watchOnly([]);
  };
}
