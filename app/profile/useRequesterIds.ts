import { useAccount } from '@/context/AccountContext';
import { useLiveQuery, type LiveQueryResult } from '@/hooks/useLiveQuery';
import { watchIncomingRequests } from '@/services/friends';

/** The ids of the children who wait for the user's answer. */
export function useRequesterIds(): LiveQueryResult<string[]> {
  const result = useLiveQuery(watchIncomingRequests, useAccount().id);
  return { ...result, data: result.data?.map(({ fromUserId }) => fromUserId) };
}
