import { useSyncExternalStore } from 'react';

import { useAccount } from '@/context/AccountContext';
import { isInQuietWindow } from '@/domain/accounts/quietHours';

const CLOCK_INTERVAL_MS = 1000;

/** Polls, because one long timeout would miss time in the background and changes of the clock. */
function subscribeToClock(onTick: () => void): () => void {
  const interval = setInterval(onTick, CLOCK_INTERVAL_MS);
  return () => clearInterval(interval);
}

export function useIsQuietTime(): boolean {
  const { quietWindow } = useAccount();
  return useSyncExternalStore(subscribeToClock, () => isInQuietWindow(quietWindow, Date.now()));
}
