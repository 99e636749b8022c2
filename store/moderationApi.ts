import type { CommandInput, CommandResponse } from '@/domain/commands';
import { type ClaimedCase, getCaseKey } from '@/domain/moderation/cases';

import { api, createCommandQueryFn, createQueryFn } from './api';

type ContentPage = CommandResponse<'listUserContent'>;
type AuditPage = CommandResponse<'listAuditEntries'>;
type StatusChangeRequest = CommandInput<'banUser'> & {
  command: 'unmuteUser' | 'banUser' | 'unbanUser' | 'revokeStaff';
};

/** Keeps known cases in their order, so that a refill never replaces the case on screen. */
function appendNewCases(previousCases: ClaimedCase[], claimedCases: ClaimedCase[]): ClaimedCase[] {
  const previousKeys = previousCases.map(getCaseKey);
  return [
    ...previousKeys.flatMap((key) => claimedCases.filter((claimedCase) => getCaseKey(claimedCase) === key)),
    ...claimedCases.filter((claimedCase) => !previousKeys.includes(getCaseKey(claimedCase))),
  ];
}

const moderationApi = api.enhanceEndpoints({ addTagTypes: ['Cases', 'UserRecords'] }).injectEndpoints({
  endpoints: (build) => ({
    listQueueSummaries: build.query({
      queryFn: createCommandQueryFn('listQueueSummaries'),
      providesTags: ['Cases'],
    }),
    claimCases: build.query<ClaimedCase[], CommandInput<'claimCases'>>({
      queryFn: createCommandQueryFn('claimCases'),
      merge: appendNewCases,
      providesTags: ['Cases'],
      // Leaving a queue releases its leases, so its cases must not show again from the cache.
      keepUnusedDataFor: 0,
    }),
    decideCase: build.mutation({ queryFn: createCommandQueryFn('decideCase'), invalidatesTags: ['Cases'] }),
    undoDecision: build.mutation({
      queryFn: createCommandQueryFn('undoDecision'),
      invalidatesTags: ['Cases'],
    }),
    appealPost: build.mutation({ queryFn: createCommandQueryFn('appealPost'), invalidatesTags: ['Posts'] }),

    findUsers: build.query({ queryFn: createCommandQueryFn('findUsers'), providesTags: ['UserRecords'] }),
    getUserRecord: build.query({
      queryFn: createCommandQueryFn('getUserRecord'),
      providesTags: ['UserRecords'],
      keepUnusedDataFor: 0,
    }),
    listUserContent: build.infiniteQuery<
      ContentPage,
      Omit<CommandInput<'listUserContent'>, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      queryFn: createQueryFn(({ queryArg, pageParam: cursor }, { sendCommand }) =>
        sendCommand('listUserContent', { ...queryArg, cursor }),
      ),
      providesTags: ['UserRecords'],
      keepUnusedDataFor: 0,
    }),
    listAuditEntries: build.infiniteQuery<AuditPage, string | null, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      queryFn: createQueryFn(({ queryArg: subjectId, pageParam: cursor }, { sendCommand }) =>
        sendCommand('listAuditEntries', { subjectId, cursor }),
      ),
      providesTags: ['UserRecords'],
      keepUnusedDataFor: 0,
    }),
    removeContent: build.mutation({
      queryFn: createCommandQueryFn('removeContent'),
      invalidatesTags: ['UserRecords'],
    }),
    muteUser: build.mutation({ queryFn: createCommandQueryFn('muteUser'), invalidatesTags: ['UserRecords'] }),
    changeUserStatus: build.mutation({
      queryFn: createQueryFn(({ command, ...request }: StatusChangeRequest, { sendCommand }) =>
        sendCommand(command, request),
      ),
      invalidatesTags: ['UserRecords', 'Cases'],
    }),
    inviteStaff: build.mutation({
      queryFn: createCommandQueryFn('inviteStaff'),
      invalidatesTags: ['UserRecords'],
    }),
  }),
});

export const {
  useListQueueSummariesQuery,
  useClaimCasesQuery,
  useDecideCaseMutation,
  useUndoDecisionMutation,
  useAppealPostMutation,
  useFindUsersQuery,
  useGetUserRecordQuery,
  useListUserContentInfiniteQuery,
  useListAuditEntriesInfiniteQuery,
  useRemoveContentMutation,
  useMuteUserMutation,
  useChangeUserStatusMutation,
  useInviteStaffMutation,
} = moderationApi;
