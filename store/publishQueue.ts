import { AppState } from 'react-native';

import { getFeatureDenial } from '@/domain/accounts/permissions';
import { isInQuietWindow } from '@/domain/accounts/quietHours';
import type { Draft } from '@/domain/drafts/schema';
import { getSharingFeature } from '@/domain/drafts/sharing';
import { type ErrorCode, getErrorCode, isTransientError } from '@/domain/errors';
import { hasPost, sendDraft } from '@/services/publishQueue';
import { getRetryDelayMs } from '@/services/retryDelay';

import type { AppStore, AppThunk } from '.';
import { api } from './api';
import { attemptFailed, selectDrafts, selectQueuedDrafts, uploadChanged } from './draftsSlice';
import { loadDrafts, setDraftStatus } from './draftThunks';

/** Errors that usually pass, and the number of failed attempts after which they count as permanent. */
const MAX_FAILURE_COUNTS: Partial<Record<ErrorCode, number>> = {
  serverFailed: 10,
  storageFailed: 3,
  // The rules also refuse a post that follows another within the write interval.
  writeRefused: 2,
  sessionEnded: Infinity,
  quietHours: Infinity,
};

function shouldRetry(code: ErrorCode, failureCount: number): boolean {
  return failureCount < (MAX_FAILURE_COUNTS[code] ?? (isTransientError(code) ? Infinity : 0));
}

/** Makes one attempt, and rejects if the draft is still queued after it. */
function publishDraft(draft: Draft, failureCount: number): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const onProgress = (progress: number): void =>
      void dispatch(uploadChanged({ draftId: draft.id, progress }));
    const isOwnerSignedIn = (): boolean => getState().session.account?.id === draft.ownerId;
    const markNonCancelable = (): Promise<boolean> => dispatch(setDraftStatus(draft, { state: 'queued' }));

    try {
      await sendDraft(services, draft, { onProgress, isOwnerSignedIn, markNonCancelable });
    } catch (error) {
      const code = getErrorCode(error);
      if (shouldRetry(code, failureCount)) throw error;
      // An attempt whose reply was lost may have created the post, and a second enqueue would repeat it.
      if (!(await hasPost(services.firestore, draft.postId))) {
        const { account } = getState().session;
        if (account?.id !== draft.ownerId) throw error;
        const reason = getFeatureDenial(account, getSharingFeature(draft)) ?? code;
        await dispatch(setDraftStatus(draft, { state: 'refused', reason, isSeen: false }));
        return;
      }
    }
    // A canceled draft is no longer queued, so its status stays.
    const isSent = await dispatch(setDraftStatus(draft, { state: 'sent', isScreened: false }));
    if (isSent) dispatch(api.util.invalidateTags(['Posts']));
  };
}

/** Sends the signed-in account's queued drafts, one at a time. Returns the function that stops it. */
export function startPublishQueue({ dispatch, getState, subscribe }: AppStore): () => void {
  // Both are keyed by post id. A draft that waits for its retry does not hold up the others.
  const failureCounts = new Map<string, number>();
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  let wasOnline = getState().session.isOnline;
  let isSending = false;
  let isStopped = false;

  function scheduleRetry(postId: string, failureCount: number): void {
    if (isStopped) return;
    failureCounts.set(postId, failureCount);
    const retry = (): void => {
      retryTimers.delete(postId);
      void sendNextDraft();
    };
    retryTimers.set(postId, setTimeout(retry, getRetryDelayMs(failureCount)));
  }

  async function sendNextDraft(): Promise<void> {
    if (isStopped || isSending || !getState().session.isOnline) return;
    // The queue resumes when the server advances the window, because that changes the store.
    if (isInQuietWindow(getState().session.account?.quietWindow ?? null, Date.now())) return;
    const draft = selectQueuedDrafts(getState()).find(({ postId }) => !retryTimers.has(postId));
    if (!draft) return;

    isSending = true;
    const failureCount = failureCounts.get(draft.postId) ?? 0;
    await dispatch(publishDraft(draft, failureCount)).catch((error: unknown) => {
      scheduleRetry(draft.postId, failureCount + 1);
      dispatch(attemptFailed({ postId: draft.postId, code: getErrorCode(error) }));
    });
    isSending = false;
    // The store's subscriber starts the next draft.
    dispatch(uploadChanged(null));
  }

  function cancelRetries(): void {
    retryTimers.forEach((timer) => clearTimeout(timer));
    retryTimers.clear();
    failureCounts.clear();
  }

  function resumeQueue(): void {
    cancelRetries();
    // After a failed load, the next resume tries again; the Drafts gallery shows the error.
    if (selectDrafts(getState())) void sendNextDraft();
    else dispatch(loadDrafts()).catch(() => {});
  }

  const unsubscribe = subscribe(() => {
    const { isOnline } = getState().session;
    const hasReconnected = isOnline && !wasOnline;
    wasOnline = isOnline;
    if (hasReconnected) resumeQueue();
    else void sendNextDraft();
  });
  const appStateSubscription = AppState.addEventListener(
    'change',
    (state) => state === 'active' && resumeQueue(),
  );
  resumeQueue();

  return () => {
    isStopped = true;
    cancelRetries();
    unsubscribe();
    appStateSubscription.remove();
  };
}
