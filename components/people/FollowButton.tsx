import type { ReactNode } from 'react';

import { useAccount } from '@/context/AccountContext';
import { useFollowedCreatorIds } from '@/hooks/useFollowedCreatorIds';
import { useSetFollowMutation } from '@/store/friendsApi';

import { showErrorToast } from '../errors';
import { Button } from '../ui/Button';

interface FollowButtonProps {
  creatorId: string;
  size?: 'regular' | 'small';
}

/** Renders nothing for the creator themself. */
export function FollowButton({ creatorId, size = 'small' }: FollowButtonProps): ReactNode {
  const account = useAccount();
  const followedCreatorIds = useFollowedCreatorIds();
  const [setFollow] = useSetFollowMutation();
  if (creatorId === account.id) return null;

  const isFollowing = followedCreatorIds?.includes(creatorId) ?? false;
  return (
    <Button
      label={isFollowing ? 'Following' : 'Follow'}
      icon={isFollowing ? 'checkmark' : 'add'}
      tone={isFollowing ? 'neutral' : 'primary'}
      size={size}
      disabled={followedCreatorIds === undefined}
      onPress={() => void setFollow({ creatorId, isFollowing: !isFollowing }).unwrap().catch(showErrorToast)}
    />
  );
}
