import { millisecondsInMinute } from 'date-fns/constants';
import { createContext, type ReactNode, useCallback, useContext, useEffect, useRef } from 'react';
import { AppState, StyleSheet, View } from 'react-native';

import { showToast } from '@/components/ui/Toast';
import { useServices } from '@/context/ServicesContext';
import { getErrorCode } from '@/domain/errors';
import { PARENT_IDLE_TIMEOUT_MINUTES } from '@/domain/parents/commands';
import type { Services } from '@/services';

const IDLE_TIMEOUT_MS = PARENT_IDLE_TIMEOUT_MINUTES * millisecondsInMinute;
const CHECK_INTERVAL_MS = 5000;
/** Reading sends no command, so activity also renews the server's timeout, at most this often. */
const RENEWAL_INTERVAL_MS = 30_000;

/** Compares clock times, because timers stop while the app is in the background. */
function startIdleTimeout({ parentAuthenticator, sendCommand }: Services): {
  recordActivity: () => void;
  stop: () => void;
} {
  let lastActivityTime = Date.now();
  let lastRenewalTime = lastActivityTime;
  const isIdle = (): boolean => Date.now() - lastActivityTime >= IDLE_TIMEOUT_MS;

  function endSession(): void {
    void parentAuthenticator.signOut();
    showToast({
      kind: 'info',
      title: 'The dashboard is locked',
      message: `It signs out after ${PARENT_IDLE_TIMEOUT_MINUTES} idle minutes.`,
    });
  }

  function endSessionIfIdle(): void {
    if (isIdle()) endSession();
  }

  function recordActivity(): void {
    if (isIdle()) return endSession();
    lastActivityTime = Date.now();
    if (lastActivityTime - lastRenewalTime < RENEWAL_INTERVAL_MS) return;
    lastRenewalTime = lastActivityTime;
    sendCommand('extendParentSession', null).catch((error: unknown) => {
      if (getErrorCode(error) === 'sessionEnded') endSession();
    });
  }

  const interval = setInterval(endSessionIfIdle, CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', endSessionIfIdle);
  return {
    recordActivity,
    stop: () => {
      clearInterval(interval);
      subscription.remove();
    },
  };
}

const RecordActivityContext = createContext<() => void>(() => {});

/** Returns the function that restarts the timeout. A text field calls it, since the keyboard sends no touch. */
export function useRecordActivity(): () => void {
  return useContext(RecordActivityContext);
}

/** Signs the parent out after `PARENT_IDLE_TIMEOUT_MINUTES` without a touch or typing inside it. */
export function IdleTimeout({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const timeoutRef = useRef<ReturnType<typeof startIdleTimeout>>(null);

  useEffect(() => {
    timeoutRef.current = startIdleTimeout(services);
    return timeoutRef.current.stop;
  }, [services]);

  const recordActivity = useCallback(() => timeoutRef.current?.recordActivity(), []);
  const observeTouch = (): boolean => {
    recordActivity();
    // Declining to respond leaves the touch to its target.
    return false;
  };

  return (
    <RecordActivityContext value={recordActivity}>
      <View style={styles.fill} onStartShouldSetResponderCapture={observeTouch}>
        {children}
      </View>
    </RecordActivityContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
