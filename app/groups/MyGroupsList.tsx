import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { formatTimeAgo } from '@/components/formatTimeAgo';
import { QueryList } from '@/components/lists/QueryList';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import type { StatusPillProps } from '@/components/ui/StatusPill';
import { useAccount } from '@/context/AccountContext';
import { getFeatureDenial } from '@/domain/accounts/permissions';
import type { Group } from '@/domain/groups/schema';
import { formatMessageContent, type Message } from '@/domain/messages/schema';
import type { ListSource } from '@/hooks/listSource';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useMyGroups } from '@/hooks/useMyGroups';
import { watchLatestMessages } from '@/services/messages';
import { useGetChatReadTimesQuery } from '@/store/groupsApi';

import { formatCount } from './formatCount';
import { GroupCard } from './GroupCard';

const STATUS_PILLS: Partial<Record<Group['state'], StatusPillProps>> = {
  pending: { label: 'Being checked', icon: 'time', tint: 'yellow' },
  rejected: { label: 'Not allowed', icon: 'close-circle', tint: 'pink' },
};

interface GroupActivity extends Group {
  latestMessage: Message | undefined;
  isUnread: boolean;
}

function getActivityTime({ latestMessage, createdAt }: GroupActivity): number {
  return latestMessage?.sentAt ?? createdAt;
}

/** The user's Groups, the most recently active first. With chat off, no message is read. */
function useGroupActivity(): ListSource<GroupActivity> {
  const account = useAccount();
  const myGroups = useMyGroups();
  const canReadChat = getFeatureDenial(account, 'readingChat') === null;
  const groupIds = canReadChat ? (myGroups.data?.map(({ id }) => id) ?? []) : [];
  const latestMessages = useLiveQuery(watchLatestMessages, groupIds).data?.flat();
  const readTimes = useGetChatReadTimesQuery().data;

  const data = myGroups.data?.map((group) => {
    const latestMessage = latestMessages?.find(
      ({ groupId, authorId }) => groupId === group.id && !account.hiddenUserIds.includes(authorId),
    );
    const isFromOther = latestMessage !== undefined && latestMessage.authorId !== account.id;
    const isUnread =
      isFromOther && readTimes !== undefined && latestMessage.sentAt > (readTimes[group.id] ?? 0);
    return { ...group, latestMessage, isUnread };
  });
  return { ...myGroups, data: data?.sort((a, b) => getActivityTime(b) - getActivityTime(a)) };
}

function MyGroupCard({ group }: { group: GroupActivity }): ReactNode {
  const { id: userId } = useAccount();
  const { latestMessage: message, memberCount, description, state, isUnread } = group;
  const authorName = message?.authorId === userId ? 'You' : message?.author?.username;
  return (
    <GroupCard
      group={group}
      summary={message ? `${authorName}: ${formatMessageContent(message)}` : description}
      detail={`${formatCount(memberCount, 'member')} · ${message ? formatTimeAgo(message.sentAt) : group.topic}`}
      status={STATUS_PILLS[state]}
      isUnread={isUnread}
    />
  );
}

export function MyGroupsList({ header }: { header: ReactNode }): ReactNode {
  const navigation = useNavigation();
  return (
    <QueryList
      source={useGroupActivity()}
      header={header}
      renderItem={(group) => <MyGroupCard group={group} />}
      skeleton={<RowsSkeleton />}
      empty={{
        pose: 'wave',
        title: 'No groups yet — create one',
        message: 'Dragons? Soccer? Slime? Pick anything you love.',
        action: { label: 'Create a Group', icon: 'add', onPress: () => navigation.navigate('CreateGroup') },
      }}
    />
  );
}
