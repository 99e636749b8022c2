import { secondsInHour } from 'date-fns/constants';

import type { User } from '@/domain/accounts/schema';
import { fetchCreators, fetchUsers } from '@/services/users';

import { api, createCommandQueryFn, createQueryFn } from './api';

export const usersApi = api.enhanceEndpoints({ addTagTypes: ['Creators'] }).injectEndpoints({
  endpoints: (build) => ({
    listUsers: build.query<User[], string[]>({
      queryFn: createQueryFn((userIds, { firestore }) => fetchUsers(firestore, userIds)),
      // Each profile is one read, and every mention lists all friends again.
      keepUnusedDataFor: secondsInHour,
    }),
    /** Every creator who is not hidden from the caller, by name. */
    listCreators: build.query<User[], void>({
      queryFn: createQueryFn(async (_argument, { firestore, getAccount }) => {
        const creators = await fetchCreators(firestore);
        return creators.filter(({ id }) => !getAccount().hiddenUserIds.includes(id));
      }),
      providesTags: ['Creators'],
    }),
    setAvatar: build.mutation({
      queryFn: createCommandQueryFn('setAvatar'),
      invalidatesTags: ['Posts', 'Creators'],
    }),
  }),
});

export const { useListUsersQuery, useListCreatorsQuery, useSetAvatarMutation } = usersApi;
