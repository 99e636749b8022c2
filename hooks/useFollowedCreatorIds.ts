import { useMemo } from 'react';

import { useAccount } from '@/context/AccountContext';
import { watchFollows } from '@/services/follows';

import { useLiveQuery } from './useLiveQuery';

/** Undefined until the first result. The user's own changes show before the server confirms them. */
export function useFollowedCreatorIds(): string[] | undefined {
  const { data } = useLiveQuery(watchFollows, useAccount().id);
  return useMemo(() => data?.map(({ creatorId }) => creatorId), [data]);
}
