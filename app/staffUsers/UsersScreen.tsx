import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TabHeader } from '@/components/ui/Header';
import { MessageState } from '@/components/ui/MessageState';
import { Screen } from '@/components/ui/Screen';
import { TextButton } from '@/components/ui/TextButton';
import { SPACING } from '@/constants/theme';
import { useIsWideWindow } from '@/hooks/useIsWideWindow';

import { UserRecordPane } from './UserRecordPane';
import { UserSearch } from './UserSearch';

const SEARCH_COLUMN_WIDTH = 350;

/** A record opens as a screen on a phone, and beside the list on a tablet. */
export function UsersScreen(): ReactNode {
  const navigation = useNavigation();
  const isWide = useIsWideWindow();
  const [selectedUserId, setSelectedUserId] = useState<string | null>(null);

  function openRecord(userId: string): void {
    if (isWide) setSelectedUserId(userId);
    else navigation.navigate('UserRecord', { userId });
  }

  const header = (
    <TabHeader title="Users">
      <TextButton label="Audit log" icon="receipt" onPress={() => navigation.navigate('AuditLog')} />
    </TabHeader>
  );

  return (
    <Screen background="surface" isFullWidth header={header}>
      <View style={styles.columns}>
        <View style={isWide ? styles.searchColumn : styles.fill}>
          <UserSearch selectedUserId={isWide ? selectedUserId : null} onSelect={openRecord} />
        </View>
        {isWide && (
          <View style={styles.fill}>
            {selectedUserId === null ? (
              <MessageState pose="wave" title="Choose a user" message="Their record opens here." />
            ) : (
              <UserRecordPane key={selectedUserId} userId={selectedUserId} />
            )}
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flex: 1, flexDirection: 'row' },
  // Each column has its own gutters, and one is enough between them.
  searchColumn: { width: SEARCH_COLUMN_WIDTH, marginRight: -SPACING.gutter },
});
