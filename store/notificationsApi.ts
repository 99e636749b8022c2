import { markNotificationsRead } from '@/services/notifications';

import { api, createQueryFn } from './api';

const notificationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    markNotificationsRead: build.mutation({
      queryFn: createQueryFn((ids: string[], { firestore }) => markNotificationsRead(firestore, ids)),
    }),
  }),
});

export const { useMarkNotificationsReadMutation } = notificationsApi;
