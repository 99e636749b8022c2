import { useEffect } from 'react';

import { getRetryDelayMs } from '@/services/retryDelay';
import { useAppSelector } from '@/store';
import { useListUnsentResultsQuery, useSendUnsentResultsMutation } from '@/store/resultsApi';

/** Sends the quiz attempts and scores that wait on the device, with backoff, whenever it is online. */
export function useResultSync(): void {
  const isOnline = useAppSelector(({ session }) => session.isOnline);
  const { data: unsentResults } = useListUnsentResultsQuery();
  const [sendUnsentResults] = useSendUnsentResultsMutation();

  useEffect(() => {
    if (!isOnline || !unsentResults?.length) return;
    let isActive = true;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    async function sendWithRetry(failureCount: number): Promise<void> {
      const { error } = await sendUnsentResults();
      if (!error || !isActive) return;
      retryTimer = setTimeout(() => void sendWithRetry(failureCount + 1), getRetryDelayMs(failureCount + 1));
    }

    void sendWithRetry(0);
    return () => {
      isActive = false;
      clearTimeout(retryTimer);
    };
  }, [isOnline, unsentResults, sendUnsentResults]);
}
