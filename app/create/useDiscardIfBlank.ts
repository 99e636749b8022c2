import { useEffect, useEffectEvent } from 'react';

import type { Draft } from '@/domain/drafts/schema';
import { useAppDispatch } from '@/store';
import { discardBlankDraft } from '@/store/draftThunks';

/** Leaves no blank tile in the gallery when the screen closes. Call it after `useAutosave`, which saves first. */
export function useDiscardIfBlank(draft: Draft, hasNoPicture: boolean): void {
  const dispatch = useAppDispatch();
  const discardDraft = useEffectEvent(() => {
    // A failure only leaves a blank draft.
    if (hasNoPicture) dispatch(discardBlankDraft(draft)).catch(() => {});
  });
  useEffect(() => () => discardDraft(), []);
}
