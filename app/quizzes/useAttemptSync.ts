import { useEffect } from 'react';

import { getRetryDelayMs } from '@/services/retryDelay';
import { useAppSelector } from '@/store';
import { useSendStoredAttemptsMutation } from '@/store/quizzesApi';

/** Sends the quiz attempts that wait on the device, at launch and whenever the connection returns. */
export function useAttemptSync(): void {
  const isOnline = useAppSelector(({ session }) => session.isOnline);
  const [sendStoredAttempts] = useSendStoredAttemptsMutation();

  useEffect(() => {
    if (!isOnline) return;
    let isActive = true;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    async function sendWithRetry(failureCount: number): Promise<void> {
      const { error } = await sendStoredAttempts();
      if (!error || !isActive) return;
      retryTimer = setTimeout(() => void sendWithRetry(failureCount + 1), getRetryDelayMs(failureCount + 1));
    }

    void sendWithRetry(0);
    return () => {
      isActive = false;
      clearTimeout(retryTimer);
    };
  }, [isOnline, sendStoredAttempts]);
}
