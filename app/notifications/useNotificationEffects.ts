import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { showToast } from '@/components/ui/Toast';
import { useServices } from '@/context/ServicesContext';
import type { NotificationType } from '@/domain/notifications';
import { useNotifications } from '@/hooks/useNotifications';
import { useAppDispatch } from '@/store';
import { api } from '@/store/api';

import { describeNotification } from './describeNotification';

const POST_DECISION_TYPES: NotificationType[] = ['postApproved', 'postRejected', 'postRemoved'];

/** Shows each push message as a banner that opens its target. */
export function usePushBanners(): void {
  const navigation = useNavigation();
  const { push } = useServices();

  useEffect(() => {
    const registration = push.register();
    const removeListener = push.onMessage((notification) => {
      const { title, message, openTarget } = describeNotification(notification);
      showToast({ kind: 'info', title, message, onPress: () => openTarget(navigation) });
    });
    return () => {
      removeListener();
      void registration.then((unregister) => unregister());
    };
  }, [navigation, push]);
}

/** Reloads the post lists when a moderator decides on one of the user's posts. */
export function useRefreshOnModeration(): void {
  const dispatch = useAppDispatch();
  const { data } = useNotifications();
  const decisionTime = data && (data.find(({ type }) => POST_DECISION_TYPES.includes(type))?.createdAt ?? 0);
  const knownDecisionTime = useRef<number>(undefined);

  useEffect(() => {
    if (decisionTime === undefined) return;
    if (decisionTime > (knownDecisionTime.current ?? decisionTime))
      dispatch(api.util.invalidateTags(['Posts']));
    knownDecisionTime.current = decisionTime;
  }, [decisionTime, dispatch]);
}
