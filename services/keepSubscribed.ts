import { AppState } from 'react-native';

import type { LiveQuery, Observer } from './firebase/reads';
import { getRetryDelayMs } from './retryDelay';

/** Resubscribes with backoff after a failure, and on return to the foreground, where listeners go stale. */
export function keepSubscribed<Value>(liveQuery: LiveQuery<Value>, observer: Observer<Value>): () => void {
  let unsubscribe: (() => void) | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function stopListener(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    unsubscribe?.();
  }

  function restartListener(): void {
    stopListener();
    unsubscribe = liveQuery({
      onData: (value) => {
        failureCount = 0;
        observer.onData(value);
      },
      onError: (error, isFinal) => {
        // A combined query reports one error for each of its listeners.
        if (isFinal) retryTimer ??= setTimeout(restartListener, getRetryDelayMs(++failureCount));
        observer.onError(error, isFinal);
      },
    });
  }

  restartListener();
  const appStateSubscription = AppState.addEventListener(
    'change',
    (state) => state === 'active' && restartListener(),
  );
  return () => {
    stopListener();
    appStateSubscription.remove();
  };
}
