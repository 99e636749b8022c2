import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ErrorNote, ErrorState } from '@/components/errors';
import { StackHeader } from '@/components/ui/Header';
import { MessageState } from '@/components/ui/MessageState';
import { ScrollScreen } from '@/components/ui/Screen';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { TextButton } from '@/components/ui/TextButton';
import { useAccount } from '@/context/AccountContext';
import type { Group } from '@/domain/groups/schema';
import { REJECT_REASONS } from '@/domain/moderation/rejectReasons';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { watchGroup, watchMembership } from '@/services/groups';
import { useLeaveGroupMutation } from '@/store/groupsApi';

import { JoinGroupPage } from './JoinGroupPage';

/** What the owner sees of a `pending` or `rejected` Group. */
function UnpublishedGroup({ group }: { group: Group }): ReactNode {
  const navigation = useNavigation();
  const [leaveGroup, { isLoading, error }] = useLeaveGroupMutation();
  const removeGroup = async (): Promise<void> => {
    const result = await leaveGroup({ groupId: group.id });
    if (!result.error) navigation.goBack();
  };

  return (
    <MessageState
      {...(group.rejectReason
        ? {
            pose: 'oops',
            title: 'We couldn’t open your Group',
            message: REJECT_REASONS[group.rejectReason].explanation,
          }
        : {
            pose: 'think',
            title: 'Your Group is being checked',
            message: 'Only you can see it until a moderator says yes.',
          })}
    >
      <ErrorNote error={error} />
      <TextButton
        label="Remove this Group"
        icon="trash"
        color="danger"
        disabled={isLoading}
        onPress={() => void removeGroup()}
      />
    </MessageState>
  );
}

interface GroupLoaderProps {
  groupId: string;
  /** Renders the screen for a member of an active Group. */
  children: (group: Group) => ReactNode;
}

/** Follows a Group and the user's membership, and shows every state but an active Group's member view. */
export function GroupLoader({ groupId, children }: GroupLoaderProps): ReactNode {
  const navigation = useNavigation();
  const groupQuery = useLiveQuery(watchGroup, groupId);
  const membershipQuery = useLiveQuery(watchMembership, groupId, useAccount().id);
  const group = groupQuery.data;
  const membership = membershipQuery.data;

  if (group?.state === 'active' && membership !== undefined) {
    return membership ? children(group) : <JoinGroupPage group={group} />;
  }

  const renderState = (): ReactNode => {
    if (group === null) {
      const action = { label: 'Go back', onPress: () => navigation.goBack() };
      return (
        <MessageState
          pose="sleep"
          title="This Group is closed"
          message="There are lots more to find!"
          action={action}
        />
      );
    }
    if (group && group.state !== 'active') return <UnpublishedGroup group={group} />;
    const error = groupQuery.error ?? membershipQuery.error;
    const refetchQueries = (): void => [groupQuery, membershipQuery].forEach(({ refetch }) => refetch());
    return error ? <ErrorState error={error} onRetry={refetchQueries} /> : <RowsSkeleton />;
  };
  return <ScrollScreen header={<StackHeader title={group?.name} />}>{renderState()}</ScrollScreen>;
}
