import type { CommandInput } from '@/domain/commands';
import type { ActivityPage } from '@/domain/parents/activity';

import { api, createCommandQueryFn, createQueryFn } from './api';

type ActivityQuery = Omit<CommandInput<'listChildActivity'>, 'cursor'>;

const childrenApi = api.enhanceEndpoints({ addTagTypes: ['Children', 'ChildActivity'] }).injectEndpoints({
  endpoints: (build) => ({
    listChildren: build.query({ queryFn: createCommandQueryFn('listChildren'), providesTags: ['Children'] }),
  }),
});

const parentApi = childrenApi.injectEndpoints({
  endpoints: (build) => ({
    setChildToggles: build.mutation<null, CommandInput<'setChildToggles'>>({
      queryFn: createCommandQueryFn('setChildToggles'),
      onQueryStarted: async ({ childId, toggles }, { dispatch, queryFulfilled }) => {
        const patch = dispatch(
          childrenApi.util.updateQueryData('listChildren', null, (children) => {
            const child = children.find(({ id }) => id === childId);
            if (child) Object.assign(child.toggles, toggles);
          }),
        );
        await queryFulfilled.catch(patch.undo);
      },
      invalidatesTags: ['Children'],
    }),
    setQuietHours: build.mutation({
      queryFn: createCommandQueryFn('setQuietHours'),
      invalidatesTags: ['Children'],
    }),
    createChildSignInCode: build.mutation({ queryFn: createCommandQueryFn('createChildSignInCode') }),
    signOutChildEverywhere: build.mutation({ queryFn: createCommandQueryFn('signOutChildEverywhere') }),

    getChildWeek: build.query({
      queryFn: createCommandQueryFn('getChildWeek'),
      providesTags: ['ChildActivity'],
    }),
    listChildActivity: build.infiniteQuery<ActivityPage, ActivityQuery, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      queryFn: createQueryFn(({ queryArg, pageParam: cursor }, { sendCommand }) =>
        sendCommand('listChildActivity', { ...queryArg, cursor }),
      ),
      providesTags: ['ChildActivity'],
    }),
    removeChildPost: build.mutation({
      queryFn: createCommandQueryFn('removeChildPost'),
      invalidatesTags: ['ChildActivity'],
    }),
    removeChildFriend: build.mutation({
      queryFn: createCommandQueryFn('removeChildFriend'),
      invalidatesTags: ['ChildActivity'],
    }),

    emailSelfieForm: build.mutation({ queryFn: createCommandQueryFn('emailSelfieForm') }),
    submitSelfieForm: build.mutation({
      queryFn: createCommandQueryFn('submitSelfieForm'),
      invalidatesTags: ['Children'],
    }),
    withdrawSelfieConsent: build.mutation({
      queryFn: createCommandQueryFn('withdrawSelfieConsent'),
      invalidatesTags: ['Children', 'ChildActivity'],
    }),

    inviteParent: build.mutation({ queryFn: createCommandQueryFn('inviteParent') }),
    getOperator: build.query({ queryFn: createCommandQueryFn('getOperator') }),
  }),
});

export const {
  useListChildrenQuery,
  useSetChildTogglesMutation,
  useSetQuietHoursMutation,
  useCreateChildSignInCodeMutation,
  useSignOutChildEverywhereMutation,
  useGetChildWeekQuery,
  useListChildActivityInfiniteQuery,
  useRemoveChildPostMutation,
  useRemoveChildFriendMutation,
  useEmailSelfieFormMutation,
  useSubmitSelfieFormMutation,
  useWithdrawSelfieConsentMutation,
  useInviteParentMutation,
  useGetOperatorQuery,
} = parentApi;
