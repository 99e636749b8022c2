import type { AppNotification } from '@/domain/notifications';

import type { FirebaseClient } from './firebase/createFirebaseClient';
import { keepSubscribed } from './keepSubscribed';
import { watchNotifications } from './notifications';

export interface Push {
  /** Starts delivery for the signed-in user. Resolves to the function that stops it. */
  register: () => Promise<() => void>;
  /** Returns the function that removes `listener`. */
  onMessage: (listener: (notification: AppNotification) => void) => () => void;
}

/** The listener half of a `Push`, and the function that delivers to the listeners. */
export function createPushEmitter(): Pick<Push, 'onMessage'> & {
  emit: (notification: AppNotification) => void;
} {
  const listeners = new Set<(notification: AppNotification) => void>();
  return {
    emit: (notification) => listeners.forEach((listener) => listener(notification)),
    onMessage: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Delivers the notifications that arrive while the app is open. No push vendor sees a child's device. */
export function createInAppPush({ auth, firestore }: FirebaseClient): Push {
  const { emit, onMessage } = createPushEmitter();
  return {
    onMessage,
    register: async () => {
      await auth.authStateReady();
      if (!auth.currentUser) return () => {};

      let newestTime: number | null = null;
      return keepSubscribed(watchNotifications(firestore, auth.currentUser.uid), {
        onData: ({ items: [newest] }) => {
          // The first result holds only what arrived before the app opened.
          if (newest && newestTime !== null && newest.createdAt > newestTime) emit(newest);
          newestTime = Math.max(newestTime ?? 0, newest?.createdAt ?? 0);
        },
        // The Notifications screen reports its own failures and lists everything.
        onError: () => {},
      });
    },
  };
}
