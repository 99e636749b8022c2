import type { ReactNode } from 'react';

import { showErrorToast } from '@/components/errors';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useAccount } from '@/context/AccountContext';
import type { User } from '@/domain/accounts/schema';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { watchSentRequests } from '@/services/friends';
import { useSendFriendRequestMutation } from '@/store/friendsApi';

import { RequestButtons } from './RequestButtons';
import { useRequesterIds } from './useRequesterIds';

/** The state of the friendship with another child, and its next step. */
export function FriendshipControl({ user }: { user: User }): ReactNode {
  const account = useAccount();
  const requesterIds = useRequesterIds().data;
  const sentRequests = useLiveQuery(watchSentRequests, account.id, user.id).data;
  const [sendRequest, { isLoading }] = useSendFriendRequestMutation();

  if (account.friendIds.includes(user.id))
    return <Banner icon="heart" tint="green" title="You’re friends!" />;
  if (requesterIds?.includes(user.id)) {
    return (
      <>
        <Banner icon="person-add" tint="peach" title={`${user.username} wants to be friends.`} />
        <RequestButtons userId={user.id} />
      </>
    );
  }
  // A declined request looks the same as one that waits.
  if (sentRequests?.length) {
    return <Banner icon="paper-plane" tint="blue" title="Request sent." message="Now it’s up to them." />;
  }
  return (
    <Button
      label="Add friend"
      icon="person-add"
      isLoading={isLoading}
      disabled={!requesterIds || !sentRequests}
      onPress={() => void sendRequest({ username: user.username }).unwrap().catch(showErrorToast)}
    />
  );
}
