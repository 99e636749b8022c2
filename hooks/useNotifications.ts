import { useAccount } from '@/context/AccountContext';
import type { AppNotification } from '@/domain/notifications';
import { watchNotifications } from '@/services/notifications';

import { type LiveQueryResult, useLiveQuery } from './useLiveQuery';

/** The newest notifications first. Firestore shares one listener between all callers. */
export function useNotifications(): LiveQueryResult<AppNotification[]> {
  const { id, hiddenUserIds } = useAccount();
  const result = useLiveQuery(watchNotifications, id);
  return { ...result, data: result.data?.filter(({ actorId }) => !hiddenUserIds.includes(actorId ?? '')) };
}
