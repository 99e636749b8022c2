import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryList } from '@/components/lists/QueryList';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING, TINT_FOREGROUNDS } from '@/constants/theme';
import { useColors } from '@/context/ThemeContext';
import type { NamedAuditEntry } from '@/domain/moderation/audit';
import { useListAuditEntriesInfiniteQuery } from '@/store/moderationApi';

import { describeAuditEntry } from './describeAuditEntry';
import { toListSource } from './toListSource';

const SYMBOL_SIZE = 36;
const TIME_COLUMN_WIDTH = 170;

interface AuditRowProps {
  entry: NamedAuditEntry;
  hasTimeColumn: boolean;
  /** The user whose record a press opens. */
  linkedUserId: string | null;
}

function AuditRow({ entry, hasTimeColumn, linkedUserId }: AuditRowProps): ReactNode {
  const navigation = useNavigation();
  const { icon, tint, title, reason } = describeAuditEntry(entry);
  const time = format(entry.createdAt, 'MMM d, yyyy · h:mm a');
  const timeText = (
    <AppText variant="caption" color="textSecondary" style={hasTimeColumn && styles.timeColumn}>
      {time}
    </AppText>
  );
  const card = (
    <Card style={styles.row}>
      {hasTimeColumn && timeText}
      <View style={[styles.symbol, { backgroundColor: useColors()[tint] }]}>
        <Icon name={icon} size={20} color={TINT_FOREGROUNDS[tint]} />
      </View>
      <View style={styles.text}>
        <AppText variant="secondaryStrong">{title}</AppText>
        {reason !== '' && <AppText variant="secondary">{reason}</AppText>}
        {!hasTimeColumn && timeText}
      </View>
      {linkedUserId !== null && <Icon name="chevron-forward" size={20} color="textSecondary" />}
    </Card>
  );

  return linkedUserId === null ? (
    // A keyboard scrolls the list by moving through its rows.
    <View accessible tabIndex={0}>
      {card}
    </View>
  ) : (
    <Touchable
      label={[title, reason, time].filter(Boolean).join('. ')}
      onPress={() => navigation.navigate('UserRecord', { userId: linkedUserId })}
    >
      {card}
    </Touchable>
  );
}

interface AuditListProps {
  subjectId: string | null;
  header?: ReactNode;
  hasTimeColumn?: boolean;
}

/** The staff's actions on one user, or on everyone when `subjectId` is null. */
export function AuditList({ subjectId, header, hasTimeColumn = false }: AuditListProps): ReactNode {
  return (
    <QueryList
      source={toListSource(useListAuditEntriesInfiniteQuery(subjectId))}
      header={header}
      renderItem={(entry) => (
        <AuditRow
          entry={entry}
          hasTimeColumn={hasTimeColumn}
          linkedUserId={subjectId === null && entry.subjectName !== null ? entry.subjectId : null}
        />
      )}
      skeleton={<RowsSkeleton />}
      empty={{
        pose: 'sleep',
        title: 'Nothing on record',
        message: 'Decisions, mutes and bans show up here.',
      }}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
  symbol: {
    width: SYMBOL_SIZE,
    height: SYMBOL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  text: { flex: 1, gap: SPACING.xs / 2 },
  timeColumn: { width: TIME_COLUMN_WIDTH, paddingLeft: SPACING.xs },
});
