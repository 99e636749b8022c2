import { FirebaseAuthError } from 'firebase-admin/auth';

import type { Account } from '@/domain/accounts/schema';

import { auth } from '../core/firebase';

import { accounts } from './collections';

function ignoreAuthError(code: string): (error: unknown) => void {
  return (error) => {
    if (!(error instanceof FirebaseAuthError && error.hasCode(code))) throw error;
  };
}

/** Copies the account's role and status to its Auth user. A disabled user cannot refresh a token. */
export async function syncAuthUser(userId: string): Promise<Account> {
  const account = await accounts.get(userId);
  const { role, status } = account;
  await auth.createUser({ uid: userId }).catch(ignoreAuthError('uid-already-exists'));
  await Promise.all([
    auth.setCustomUserClaims(userId, { role, status }),
    auth.updateUser(userId, { disabled: status === 'banned' || status === 'deleted' }),
  ]);
  return account;
}

/** Role and status stay out of the custom token, where they would override later claim changes. */
export async function createSessionToken(userId: string): Promise<string> {
  const { sessionVersion } = await syncAuthUser(userId);
  return auth.createCustomToken(userId, { sessionVersion });
}

export function deleteAuthUser(userId: string): Promise<void> {
  return auth.deleteUser(userId).catch(ignoreAuthError('user-not-found'));
}

/** Returns when the user last signed in or refreshed a token, as the open app does hourly, or null. */
export async function findLastSessionTime(userId: string): Promise<number | null> {
  const [user] = (await auth.getUsers([{ uid: userId }])).users;
  const time = user?.metadata.lastRefreshTime;
  return time ? Date.parse(time) : null;
}
