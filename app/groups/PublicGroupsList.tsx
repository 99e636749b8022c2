import type { ReactNode } from 'react';

import { QueryList, type QueryListProps } from '@/components/lists/QueryList';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { useAccount } from '@/context/AccountContext';
import type { Group } from '@/domain/groups/schema';
import { useMyGroups } from '@/hooks/useMyGroups';
import { useUsers } from '@/hooks/useUsers';

import { formatCount } from './formatCount';
import { GroupCard } from './GroupCard';

/** Groups that the user can join, or has joined, without those of blocked owners. */
export function PublicGroupsList({
  source,
  ...listProps
}: Pick<QueryListProps<Group>, 'source' | 'header' | 'empty'>): ReactNode {
  const { friendIds, hiddenUserIds } = useAccount();
  const friends = useUsers(friendIds.filter((id) => source.data?.some(({ ownerId }) => ownerId === id))).data;
  const myGroups = useMyGroups().data;

  const formatDetail = ({ id, memberCount, ownerId, topic }: Group): string => {
    const members = formatCount(memberCount, 'member');
    if (myGroups?.some((group) => group.id === id)) return `${members} · You’re in it`;
    const friend = friends?.find((user) => user.id === ownerId);
    return `${members} · ${friend ? `By ${friend.username}` : topic}`;
  };

  return (
    <QueryList
      source={{
        ...source,
        data: source.data?.filter(({ ownerId }) => !hiddenUserIds.includes(ownerId ?? '')),
      }}
      renderItem={(group) => (
        <GroupCard group={group} summary={group.description} detail={formatDetail(group)} />
      )}
      skeleton={<RowsSkeleton />}
      {...listProps}
    />
  );
}
