import { useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { Rendition } from '@/domain/posts/media';
import type { MediaSource } from '@/services/mediaStore';
import { getRetryDelayMs } from '@/services/retryDelay';
import { useAppSelector } from '@/store';

const MAX_RETRY_COUNT = 6;

interface LoadState {
  /** A list recycles the caller for other posts. */
  mediaUrl: string | null;
  /** Undefined while it loads, and null after a failure. */
  source?: MediaSource | null;
  retryCount: number;
}

/** Resolves `mediaUrl` to an image source. A failure is retried with backoff, and when the connection changes. */
export function useMediaSource(
  mediaUrl: string | null,
  rendition: Rendition,
): { source?: MediaSource | null; reportFailure: () => void } {
  const { mediaStore } = useServices();
  const isOnline = useAppSelector(({ session }) => session.isOnline);
  const [state, setState] = useState<LoadState>();
  const { source, retryCount } = state?.mediaUrl === mediaUrl ? state : { source: undefined, retryCount: 0 };

  useEffect(() => {
    if (mediaUrl === null || source !== undefined) return;
    let isCurrent = true;
    void mediaStore
      .get(mediaUrl, rendition)
      .catch(() => null)
      .then((nextSource) => isCurrent && setState({ mediaUrl, source: nextSource, retryCount }));
    return () => {
      isCurrent = false;
    };
  }, [mediaStore, mediaUrl, rendition, source, retryCount]);

  useEffect(() => {
    if (source !== null || !isOnline || retryCount >= MAX_RETRY_COUNT) return;
    const nextState = { mediaUrl, retryCount: retryCount + 1 };
    const timer = setTimeout(() => setState(nextState), getRetryDelayMs(nextState.retryCount));
    return () => clearTimeout(timer);
  }, [isOnline, mediaUrl, source, retryCount]);

  useEffect(() => () => setState((last) => (last?.source ? last : undefined)), [isOnline]);

  return { source, reportFailure: () => setState({ mediaUrl, source: null, retryCount }) };
}
