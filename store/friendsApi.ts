import { setFollow } from '@/services/follows';

import { createCommandQueryFn, createQueryFn } from './api';
import { requireConnection } from './requireConnection';
import { usersApi } from './usersApi';

const friendsApi = usersApi.injectEndpoints({
  endpoints: (build) => ({
    sendFriendRequest: build.mutation({ queryFn: createCommandQueryFn('sendFriendRequest') }),
    acceptFriendRequest: build.mutation({ queryFn: createCommandQueryFn('acceptFriendRequest') }),
    declineFriendRequest: build.mutation({ queryFn: createCommandQueryFn('declineFriendRequest') }),
    removeFriend: build.mutation({ queryFn: createCommandQueryFn('removeFriend') }),
    blockUser: build.mutation({ queryFn: createCommandQueryFn('blockUser'), invalidatesTags: ['Creators'] }),
    unblockUser: build.mutation({
      queryFn: createCommandQueryFn('unblockUser'),
      invalidatesTags: ['Creators'],
    }),
    setFollow: build.mutation({
      queryFn: requireConnection(
        createQueryFn(
          (
            { creatorId, isFollowing }: { creatorId: string; isFollowing: boolean },
            { firestore, getAccount },
          ) => setFollow(firestore, getAccount().id, creatorId, isFollowing),
        ),
      ),
    }),
  }),
});

export const {
  useSendFriendRequestMutation,
  useAcceptFriendRequestMutation,
  useDeclineFriendRequestMutation,
  useRemoveFriendMutation,
  useBlockUserMutation,
  useUnblockUserMutation,
  useSetFollowMutation,
} = friendsApi;
