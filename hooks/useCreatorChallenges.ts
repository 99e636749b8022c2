import { useAccount } from '@/context/AccountContext';
import type { Challenge } from '@/domain/challenges/challenge';
import { watchOpenChallenges } from '@/services/challenges';

import type { ListSource } from './listSource';
import { useLiveQuery } from './useLiveQuery';

/** Returns the open challenges of creators whom the user has not blocked. */
export function useCreatorChallenges(): ListSource<Challenge> {
  const { hiddenUserIds } = useAccount();
  const result = useLiveQuery(watchOpenChallenges, 'creator' as const);
  return { ...result, data: result.data?.filter(({ authorId }) => !hiddenUserIds.includes(authorId ?? '')) };
}
