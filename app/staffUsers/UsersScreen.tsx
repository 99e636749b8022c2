import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AuthorRow } from '@/components/AuthorRow';
import { QueryList } from '@/components/lists/QueryList';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Gutter } from '@/components/ui/Gutter';
import { TabHeader } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { TextButton } from '@/components/ui/TextButton';
import { TextField } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { toAuthor } from '@/domain/accounts/schema';
import type { UserSummary } from '@/domain/moderation/userCommands';
import { toAlphanumericKey } from '@/domain/typedInput';
import { useFindUsersQuery } from '@/store/moderationApi';

import { describeStatus, formatMembership } from './describeUser';

function UserRow({ user }: { user: UserSummary }): ReactNode {
  const navigation = useNavigation();
  const detail = user.status === 'active' ? formatMembership(user) : describeStatus(user).label;
  return (
    <Touchable
      label={`${user.username}. ${detail}`}
      onPress={() => navigation.navigate('UserRecord', { userId: user.id })}
    >
      <Card style={[styles.row, styles.card]}>
        <AuthorRow author={toAuthor(user)} detail={detail} />
        <Icon name="chevron-forward" size={20} color="textSecondary" />
      </Card>
    </Touchable>
  );
}

export function UsersScreen(): ReactNode {
  const navigation = useNavigation();
  const [typedName, setTypedName] = useState('');
  const [name, setName] = useState('');
  const { currentData, error, refetch } = useFindUsersQuery({ name }, { refetchOnMountOrArgChange: true });
  const submitSearch = (): void => setName(toAlphanumericKey(typedName));

  function changeName(text: string): void {
    setTypedName(text);
    if (text === '') setName('');
  }

  const header = (
    <>
      <TabHeader title="Users">
        <TextButton label="Audit log" icon="receipt" onPress={() => navigation.navigate('AuditLog')} />
      </TabHeader>
      <Gutter style={styles.row}>
        <View style={styles.fill}>
          <TextField
            label="Username"
            isLabelHidden
            icon="search"
            placeholder="Username"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
            value={typedName}
            onChangeText={changeName}
            onSubmitEditing={submitSearch}
          />
        </View>
        <Button label="Find" size="small" onPress={submitSearch} />
      </Gutter>
    </>
  );

  const staffHeader = (
    <Gutter style={[styles.row, styles.staffHeader]}>
      <AppText role="heading" variant="heading" style={styles.fill}>
        Staff
      </AppText>
      <TextButton label="Invite" icon="person-add" onPress={() => navigation.navigate('InviteStaff')} />
    </Gutter>
  );

  return (
    <Screen header={header}>
      <QueryList
        source={{ data: currentData, error, refetch }}
        header={name === '' ? staffHeader : <View style={styles.staffHeader} />}
        renderItem={(user) => <UserRow user={user} />}
        skeleton={<RowsSkeleton />}
        empty={{
          pose: 'think',
          title: 'No one has that name',
          message: 'Type a child’s whole username, with its number.',
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  card: { paddingVertical: SPACING.md },
  staffHeader: { paddingTop: SPACING.sm },
  fill: { flex: 1 },
});
