import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AuthorRow } from '@/components/AuthorRow';
import { QueryList } from '@/components/lists/QueryList';
import { OfflineBanner } from '@/components/OfflineBanner';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Gutter } from '@/components/ui/Gutter';
import { StackHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES, SPACING } from '@/constants/theme';
import type { User } from '@/domain/accounts/schema';
import { useFriends } from '@/hooks/useFriends';
import { useUsers } from '@/hooks/useUsers';

import { AddFriendForm } from './AddFriendForm';
import { RequestButtons } from './RequestButtons';
import { useRequesterIds } from './useRequesterIds';
import { UserOptionsSheet } from './UserOptionsSheet';

interface UserRowProps {
  user: User;
  detail: string;
  onOpenOptions?: (user: User) => void;
}

function UserRow({ user, detail, onOpenOptions }: UserRowProps): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <Touchable
        label={user.username}
        accessibilityHint={detail}
        onPress={() => navigation.navigate('Profile', { userId: user.id })}
        style={styles.profileLink}
      >
        <AuthorRow author={user} detail={detail} />
      </Touchable>
      {onOpenOptions && (
        <IconButton
          label={`Options for ${user.username}`}
          icon="ellipsis-horizontal"
          onPress={() => onOpenOptions(user)}
        />
      )}
    </View>
  );
}

function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <AppText role="heading" variant="bodyStrong" style={styles.sectionTitle}>
      {children}
    </AppText>
  );
}

export function FriendsScreen(): ReactNode {
  const friends = useFriends();
  const requesters = useUsers(useRequesterIds().data ?? []).data ?? [];
  const [selectedUser, setSelectedUser] = useState<User | null>(null);

  const header = (
    <Gutter style={styles.header}>
      <OfflineBanner />
      <SectionTitle>Add a friend by name</SectionTitle>
      <AddFriendForm />
      {requesters.length > 0 && <SectionTitle>Requests</SectionTitle>}
      {requesters.map((user) => (
        <Card key={user.id}>
          <UserRow user={user} detail="Wants to be friends" />
          <RequestButtons userId={user.id} />
        </Card>
      ))}
      {!!friends.data?.length && <SectionTitle>Your friends</SectionTitle>}
    </Gutter>
  );

  return (
    <Screen header={<StackHeader title="Friends" />}>
      <QueryList
        source={friends}
        header={header}
        renderItem={(user) => (
          <UserRow
            user={user}
            detail={`${user.postCount} ${user.postCount === 1 ? 'creation' : 'creations'}`}
            onOpenOptions={setSelectedUser}
          />
        )}
        skeleton={<RowsSkeleton />}
        empty={{
          pose: 'wave',
          title: 'No friends yet — add one from a profile',
          message: 'Tap the name on a post you love, or type a name above.',
        }}
      />
      {selectedUser && <UserOptionsSheet user={selectedUser} onClose={() => setSelectedUser(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  sectionTitle: { paddingTop: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  profileLink: { flex: 1, minHeight: SIZES.touchTarget },
});
