import { useCallback, useEffect, useState } from 'react';

import type { Draft } from '@/domain/drafts/schema';
import type { ListSource } from '@/hooks/listSource';
import { useAppDispatch, useAppSelector } from '@/store';
import { selectDrafts } from '@/store/draftsSlice';
import { loadDrafts } from '@/store/draftThunks';

/** The signed-in account's drafts in every state, newest first. */
export function useDrafts(): ListSource<Draft> {
  const dispatch = useAppDispatch();
  const data = useAppSelector(selectDrafts);
  const [error, setError] = useState<unknown>();
  const refetch = useCallback(
    () => dispatch(loadDrafts()).then(() => setError(undefined), setError),
    [dispatch],
  );

  const isLoaded = data !== undefined;
  useEffect(() => {
    if (!isLoaded) void refetch();
  }, [isLoaded, refetch]);

  return { data, error, refetch };
}
