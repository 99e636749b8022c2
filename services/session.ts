import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { doc, type Firestore } from 'firebase/firestore';

import { type Account, accountSchema } from '@/domain/accounts/schema';

import type { FirebaseClient } from './firebase/createFirebaseClient';
import { withTimeout } from './firebase/errors';
import { type LiveQuery, watchDocument } from './firebase/reads';

/** One sign-in on this device. */
export interface Authenticator {
  signIn: (customToken: string) => Promise<void>;
  signOut: () => Promise<void>;
  /** Calls `onChange` with the uid or null, first once the stored sign-in has been restored. */
  watchUserId: (onChange: (userId: string | null) => void) => () => void;
}

export function createAuthenticator({ auth }: FirebaseClient): Authenticator {
  return {
    signIn: async (customToken) => void (await withTimeout(signInWithCustomToken(auth, customToken))),
    signOut: () => signOut(auth),
    watchUserId: (onChange) => onAuthStateChanged(auth, (user) => onChange(user?.uid ?? null)),
  };
}

export function watchAccount(firestore: Firestore, userId: string): LiveQuery<Account | null> {
  return watchDocument(accountSchema, doc(firestore, 'accounts', userId));
}
