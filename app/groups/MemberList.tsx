import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AuthorRow } from '@/components/AuthorRow';
import { QueryList } from '@/components/lists/QueryList';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { StatusPill } from '@/components/ui/StatusPill';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES, SPACING } from '@/constants/theme';
import { useAccount } from '@/context/AccountContext';
import type { GroupMember } from '@/domain/groups/schema';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { watchMembers } from '@/services/groups';

function MemberRow({ member: { userId, user, role } }: { member: GroupMember }): ReactNode {
  const navigation = useNavigation();
  const account = useAccount();
  const friendLabel = account.friendIds.includes(userId) ? 'Your friend' : undefined;
  return (
    <Touchable
      label={role === 'owner' ? `${user.username}, leader` : user.username}
      onPress={() => navigation.navigate('Profile', { userId })}
      style={styles.row}
    >
      <AuthorRow author={user} detail={userId === account.id ? 'You' : friendLabel} />
      {role === 'owner' && <StatusPill label="Leader" icon="star" tint="yellow" isCentered />}
    </Touchable>
  );
}

export function MemberList({ groupId, header }: { groupId: string; header: ReactNode }): ReactNode {
  const { hiddenUserIds } = useAccount();
  const members = useLiveQuery(watchMembers, groupId);
  return (
    <QueryList
      source={{ ...members, data: members.data?.filter(({ userId }) => !hiddenUserIds.includes(userId)) }}
      header={header}
      renderItem={(member) => <MemberRow member={member} />}
      skeleton={<RowsSkeleton />}
      empty={{ pose: 'sleep', title: 'No members to show' }}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.touchTarget, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
