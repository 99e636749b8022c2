import { useEffect } from 'react';
import { useStore } from 'react-redux';

import type { AppStore } from '@/store';
import { startDraftRetention } from '@/store/draftRetention';
import { startPublishQueue } from '@/store/publishQueue';

/** Sends queued drafts, and follows the posts that they become, while the caller is mounted. */
export function usePublishQueue(): void {
  const store = useStore() as AppStore;
  useEffect(() => startPublishQueue(store), [store]);
  useEffect(() => startDraftRetention(store), [store]);
}
