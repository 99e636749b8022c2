import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { AuthorRow } from '@/components/AuthorRow';
import { QueryList } from '@/components/lists/QueryList';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Gutter } from '@/components/ui/Gutter';
import { Icon } from '@/components/ui/Icon';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { TextButton } from '@/components/ui/TextButton';
import { TextField } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';
import { toAuthor } from '@/domain/accounts/schema';
import type { UserSummary } from '@/domain/moderation/userCommands';
import { toAlphanumericKey } from '@/domain/typedInput';
import { useFindUsersQuery } from '@/store/moderationApi';

import { describeStatus, formatMembership } from './describeUser';

interface UserRowProps {
  user: UserSummary;
  isSelected: boolean;
  onPress: () => void;
}

function UserRow({ user, isSelected, onPress }: UserRowProps): ReactNode {
  const styles = useStyles();
  const detail = user.status === 'active' ? formatMembership(user) : describeStatus(user).label;
  return (
    <Touchable label={`${user.username}. ${detail}`} onPress={onPress}>
      <Card style={[styles.row, styles.userCard, isSelected && styles.selectedCard]}>
        <AuthorRow author={toAuthor(user)} detail={detail} />
        <Icon name="chevron-forward" size={20} color="textSecondary" />
      </Card>
    </Touchable>
  );
}

interface UserSearchProps {
  selectedUserId: string | null;
  onSelect: (userId: string) => void;
}

/** The staff, or the users that a typed name finds. */
export function UserSearch({ selectedUserId, onSelect }: UserSearchProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const [typedName, setTypedName] = useState('');
  const [name, setName] = useState('');
  const { currentData, error, refetch } = useFindUsersQuery({ name }, { refetchOnMountOrArgChange: true });

  function submitSearch(): void {
    Keyboard.dismiss();
    setName(toAlphanumericKey(typedName));
  }

  function changeName(text: string): void {
    setTypedName(text);
    if (text === '') setName('');
  }

  const staffHeader = (
    <Gutter style={styles.row}>
      <AppText role="heading" variant="heading" style={styles.fill}>
        Staff
      </AppText>
      <TextButton label="Invite" icon="person-add" onPress={() => navigation.navigate('InviteStaff')} />
    </Gutter>
  );

  return (
    <>
      <Gutter style={styles.search}>
        <Card style={[styles.row, styles.searchCard]}>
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
        </Card>
      </Gutter>
      <QueryList
        source={{ data: currentData, error, refetch }}
        header={name === '' && staffHeader}
        renderItem={(user) => (
          <UserRow user={user} isSelected={user.id === selectedUserId} onPress={() => onSelect(user.id)} />
        )}
        skeleton={<RowsSkeleton />}
        empty={{
          pose: 'think',
          title: 'No one has that name',
          message: 'Type a child’s whole username, with its number.',
        }}
      />
    </>
  );
}

const useStyles = createStyles((colors) => ({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  search: { paddingBottom: SPACING.sm },
  searchCard: { padding: SPACING.sm },
  userCard: { padding: SPACING.md },
  selectedCard: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
