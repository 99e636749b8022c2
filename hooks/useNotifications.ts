import { useAccount } from '@/context/AccountContext';
import type { AppNotification } from '@/domain/notifications';
import {
  fetchOlderNotifications,
  NEWEST_NOTIFICATION_COUNT,
  watchNotifications,
} from '@/services/notifications';

import type { ListSource } from './listSource';
import { useTimeline } from './useTimeline';

/** The newest notifications first. Firestore shares the first page's listener between all callers. */
export function useNotifications(): ListSource<AppNotification> {
  const { id: userId, hiddenUserIds } = useAccount();
  const timeline = useTimeline<AppNotification>({
    newestCount: NEWEST_NOTIFICATION_COUNT,
    watchNewest: (firestore, boundaryTime) => watchNotifications(firestore, userId, boundaryTime),
    fetchOlderPage: (firestore, request) => fetchOlderNotifications(firestore, userId, request),
  });
  return {
    ...timeline,
    data: timeline.data?.filter(({ actorId }) => !hiddenUserIds.includes(actorId ?? '')),
  };
}
