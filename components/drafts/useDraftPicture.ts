import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { Draft } from '@/domain/drafts/schema';
import { type PictureDetail, readDraftPicture, type RepairedPicture } from '@/services/drafts';

/** Returns undefined while the files load, and null if they are unreadable. */
export function useDraftPicture(
  { id, ownerId, kind, updatedAt }: Draft,
  detail: PictureDetail,
): RepairedPicture | null | undefined {
  const { fileStore } = useServices();
  // Tagged with its draft, because a list recycles the caller for other drafts.
  const [result, setResult] = useState<{ id: string; updatedAt: number; picture: RepairedPicture | null }>();
  // A gallery under the canvas would otherwise redraw on each autosave.
  const shouldLoad = useIsFocused() && (result?.id !== id || result.updatedAt !== updatedAt);

  useEffect(() => {
    if (!shouldLoad) return;
    let isCurrent = true;
    void readDraftPicture(fileStore, { id, ownerId, kind }, detail)
      .catch(() => null)
      .then((picture) => isCurrent && setResult({ id, updatedAt, picture }));
    return () => {
      isCurrent = false;
    };
  }, [fileStore, id, ownerId, kind, updatedAt, detail, shouldLoad]);

  return result?.id === id ? result.picture : undefined;
}
