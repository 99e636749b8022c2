import { storedReadTimes } from '@/services/chatReadTimes';
import { countMembersAmong, fetchGroupsByOwners, searchGroups } from '@/services/groups';

import { api, createCommandQueryFn, createQueryFn } from './api';

/** A list of Groups that is older than this is read again when it is shown. */
export const GROUP_LIST_MAX_AGE_SECONDS = 30;

const groupsApi = api.enhanceEndpoints({ addTagTypes: ['Groups', 'ChatReadTimes'] }).injectEndpoints({
  endpoints: (build) => ({
    listGroupsByOwners: build.query({
      queryFn: createQueryFn((ownerIds: string[], { firestore }) => fetchGroupsByOwners(firestore, ownerIds)),
      providesTags: ['Groups'],
    }),
    searchGroups: build.query({
      queryFn: createQueryFn((words: string[], { firestore }) => searchGroups(firestore, words)),
      providesTags: ['Groups'],
    }),
    countMembersAmong: build.query({
      queryFn: createQueryFn(({ groupId, userIds }: { groupId: string; userIds: string[] }, { firestore }) =>
        countMembersAmong(firestore, groupId, userIds),
      ),
    }),
    createGroup: build.mutation({
      queryFn: createCommandQueryFn('createGroup'),
      invalidatesTags: ['Groups'],
    }),
    joinGroup: build.mutation({ queryFn: createCommandQueryFn('joinGroup'), invalidatesTags: ['Groups'] }),
    leaveGroup: build.mutation({ queryFn: createCommandQueryFn('leaveGroup'), invalidatesTags: ['Groups'] }),
    deleteMessage: build.mutation({ queryFn: createCommandQueryFn('deleteMessage') }),
    getChatReadTimes: build.query<Record<string, number>, void>({
      queryFn: createQueryFn(
        async (_, { getAccount }) => (await storedReadTimes.read(getAccount().id)) ?? {},
      ),
      providesTags: ['ChatReadTimes'],
    }),
    markChatRead: build.mutation<void, { groupId: string; sentAt: number }>({
      queryFn: createQueryFn(async ({ groupId, sentAt }, { getAccount }) => {
        const { id } = getAccount();
        await storedReadTimes.write(id, { ...(await storedReadTimes.read(id)), [groupId]: sentAt });
      }),
      invalidatesTags: ['ChatReadTimes'],
    }),
  }),
});

export const {
  useListGroupsByOwnersQuery,
  useSearchGroupsQuery,
  useCountMembersAmongQuery,
  useCreateGroupMutation,
  useJoinGroupMutation,
  useLeaveGroupMutation,
  useDeleteMessageMutation,
  useGetChatReadTimesQuery,
  useMarkChatReadMutation,
} = groupsApi;
