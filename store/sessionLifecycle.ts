import { Image } from 'expo-image';

import { type Account, accountSchema } from '@/domain/accounts/schema';
import type { Services } from '@/services';
import { watchConnectivity } from '@/services/connectivity';
import {
  defineStoredValue,
  DEVICE_SCOPE,
  removeStoredValues,
  type StoredValue,
} from '@/services/deviceStorage';
import { removeAllDrafts } from '@/services/drafts';
import { clearCachedFeeds } from '@/services/feedCache';
import { keepSubscribed } from '@/services/keepSubscribed';
import { watchAccount } from '@/services/session';

import type { AppThunk } from '.';
import { api } from './api';
import {
  accountReceived,
  connectivityChanged,
  endReasonClarified,
  parentSessionChanged,
  sessionEnded,
  type SessionEndReason,
} from './sessionSlice';

function getAccountCache({ sessionStorage }: Services): StoredValue<Account> {
  return defineStoredValue('session', 1, accountSchema, sessionStorage);
}

/** Hides everything of the account from the next user of the device. Drafts stay, under its uid. */
function clearAccount(reason: SessionEndReason | null): AppThunk<Promise<unknown>> {
  return (dispatch, getState, services) => {
    const { account, isParentSignedIn } = getState().session;
    dispatch(sessionEnded(reason));
    // A parent who signs out or deletes this device's child keeps their dashboard; its end resets the cache.
    if (!isParentSignedIn) dispatch(api.util.resetApiState());
    // A storage failure must not stop the sign-out or the other removals.
    return Promise.allSettled([
      getAccountCache(services).remove(DEVICE_SCOPE),
      account && clearCachedFeeds(account.id),
      Image.clearMemoryCache(),
      Image.clearDiskCache(),
    ]);
  };
}

export function signOut(reason: SessionEndReason | null = null): AppThunk<Promise<unknown>> {
  return (dispatch, _getState, services) =>
    Promise.all([dispatch(clearAccount(reason)), services.memberAuthenticator.signOut()]);
}

async function eraseDeviceCopy({ fileStore }: Services, userId: string): Promise<void> {
  await removeAllDrafts(fileStore, userId);
  await removeStoredValues(userId);
}

function getDeletionReason(lastAccount: Account | null): SessionEndReason {
  return lastAccount?.status === 'pending_consent' ? 'consentRefused' : 'accountDeleted';
}

/** A device that was offline during a deletion cannot refresh its token, so it never reads the account. */
function eraseDeviceCopyIfDeleted(account: Account): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    if (!(await services.sendCommand('isAccountDeleted', { userId: account.id }))) return;
    dispatch(endReasonClarified(getDeletionReason(account)));
    await eraseDeviceCopy(services, account.id);
  };
}

function applyAccount(userId: string, account: Account | null): AppThunk {
  return (dispatch, getState, services) => {
    if (!account || account.status === 'deleted') {
      void dispatch(signOut(getDeletionReason(getState().session.account)));
      // The files are private to the app, and no account can list them if this fails.
      eraseDeviceCopy(services, userId).catch(() => {});
    } else if (account.status === 'banned') {
      void dispatch(signOut('banned'));
    } else {
      dispatch(accountReceived(account));
      // Without the cache, the next launch only waits for the server.
      getAccountCache(services)
        .write(DEVICE_SCOPE, account)
        .catch(() => {});
    }
  };
}

/** Follows the signed-in member's account document. Returns the function that stops following it. */
function watchMemberSession(): AppThunk<() => void> {
  return (dispatch, getState, { memberAuthenticator, firestore }) => {
    let stopAccountListener: (() => void) | undefined;
    const stopAuthListener = memberAuthenticator.watchUserId((userId) => {
      stopAccountListener?.();
      const { account, isRestoring } = getState().session;
      if (account && account.id !== userId) {
        void dispatch(clearAccount(userId === null ? 'sessionEnded' : null));
        // Without an answer from the server, the drafts are kept.
        dispatch(eraseDeviceCopyIfDeleted(account)).catch(() => {});
      } else if (isRestoring && userId === null) dispatch(sessionEnded(null));
      if (userId === null) return;

      stopAccountListener = keepSubscribed(watchAccount(firestore, userId), {
        onData: (nextAccount) => dispatch(applyAccount(userId, nextAccount)),
        onError: ({ code }) => {
          if (code === 'forbidden') void dispatch(signOut('sessionEnded'));
          else if (getState().session.isRestoring) dispatch(sessionEnded(null));
        },
      });
    });
    return () => {
      stopAuthListener();
      stopAccountListener?.();
    };
  };
}

/** Shows the cached account at once, since restoring the sign-in can take 20 s offline. */
export function startSession(): AppThunk<Promise<() => void>> {
  return async (dispatch, getState, services) => {
    const cachedAccount = await getAccountCache(services)
      .read(DEVICE_SCOPE)
      .catch(() => null);
    if (cachedAccount) dispatch(accountReceived(cachedAccount));

    const stopFunctions = [
      dispatch(watchMemberSession()),
      services.parentAuthenticator.watchUserId((userId) => {
        const hadParent = getState().session.isParentSignedIn;
        dispatch(parentSessionChanged(userId !== null));
        if (hadParent) dispatch(api.util.resetApiState());
      }),
      watchConnectivity((isOnline) => {
        if (isOnline === getState().session.isOnline) return;
        dispatch(connectivityChanged(isOnline));
        dispatch(isOnline ? api.internalActions.onOnline() : api.internalActions.onOffline());
      }),
    ];
    return () => stopFunctions.forEach((stop) => stop());
  };
}
