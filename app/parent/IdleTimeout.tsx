import { millisecondsInMinute } from 'date-fns/constants';
import { type ReactNode, useEffect, useRef } from 'react';
import { AppState, StyleSheet, View } from 'react-native';

import { showToast } from '@/components/ui/Toast';
import { useServices } from '@/context/ServicesContext';
import { getErrorCode } from '@/domain/errors';
import { PARENT_IDLE_TIMEOUT_MINUTES } from '@/domain/parents/commands';
import type { Services } from '@/services';

const IDLE_TIMEOUT_MS = PARENT_IDLE_TIMEOUT_MINUTES * millisecondsInMinute;
const CHECK_INTERVAL_MS = 5000;
/** Reading sends no command, so touches also renew the server's timeout, at most this often. */
const RENEWAL_INTERVAL_MS = 30_000;

/** Compares clock times, because timers stop while the app is in the background. */
function startIdleTimeout({ parentAuthenticator, sendCommand }: Services): {
  recordTouch: () => void;
  stop: () => void;
} {
  let lastTouchTime = Date.now();
  let lastRenewalTime = lastTouchTime;
  const isIdle = (): boolean => Date.now() - lastTouchTime >= IDLE_TIMEOUT_MS;

  function endSession(): void {
    void parentAuthenticator.signOut();
    showToast({
      kind: 'info',
      title: 'The dashboard is locked',
      message: `It signs out after ${PARENT_IDLE_TIMEOUT_MINUTES} minutes without a touch.`,
    });
  }

  function endSessionIfIdle(): void {
    if (isIdle()) endSession();
  }

  function recordTouch(): void {
    if (isIdle()) return endSession();
    lastTouchTime = Date.now();
    if (lastTouchTime - lastRenewalTime < RENEWAL_INTERVAL_MS) return;
    lastRenewalTime = lastTouchTime;
    sendCommand('extendParentSession', null).catch((error: unknown) => {
      if (getErrorCode(error) === 'sessionEnded') endSession();
    });
  }

  const interval = setInterval(endSessionIfIdle, CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', endSessionIfIdle);
  return {
    recordTouch,
    stop: () => {
      clearInterval(interval);
      subscription.remove();
    },
  };
}

/** Signs the parent out when nothing inside it is touched for `PARENT_IDLE_TIMEOUT_MINUTES`. */
export function IdleTimeout({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const timeoutRef = useRef<ReturnType<typeof startIdleTimeout>>(null);

  useEffect(() => {
    timeoutRef.current = startIdleTimeout(services);
    return timeoutRef.current.stop;
  }, [services]);

  const observeTouch = (): boolean => {
    timeoutRef.current?.recordTouch();
    // Declining to respond leaves the touch to its target.
    return false;
  };

  return (
    <View style={styles.fill} onStartShouldSetResponderCapture={observeTouch}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
