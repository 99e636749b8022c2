import type { AppNotification } from '@/domain/notifications';
import { createPushEmitter, type Push } from '@/services/push';

export interface FakePush extends Push {
  /** Fires a local event, as if a push message had arrived. */
  emit: (notification: AppNotification) => void;
}

export function createFakePush(): FakePush {
  return { ...createPushEmitter(), register: async () => () => {} };
}
