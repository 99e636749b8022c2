import { format } from 'date-fns';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { QueryList } from '@/components/lists/QueryList';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { SPACING } from '@/constants/theme';
import type { NamedAuditEntry } from '@/domain/moderation/audit';
import { useListAuditEntriesInfiniteQuery } from '@/store/moderationApi';

import { describeAuditEntry } from './describeAuditEntry';
import { toListSource } from './toListSource';

function AuditRow({ entry }: { entry: NamedAuditEntry }): ReactNode {
  const { title, reason } = describeAuditEntry(entry);
  return (
    <Card accessible style={styles.row}>
      <AppText variant="secondaryStrong">{title}</AppText>
      {reason !== '' && <AppText variant="secondary">{reason}</AppText>}
      <AppText variant="caption" color="textSecondary">
        {format(entry.createdAt, 'MMM d, yyyy · h:mm a')}
      </AppText>
    </Card>
  );
}

/** The staff's actions on one user, or on everyone when `subjectId` is null. */
export function AuditList({
  subjectId,
  header,
}: {
  subjectId: string | null;
  header?: ReactNode;
}): ReactNode {
  return (
    <QueryList
      source={toListSource(useListAuditEntriesInfiniteQuery(subjectId))}
      header={header}
      renderItem={(entry) => <AuditRow entry={entry} />}
      skeleton={<RowsSkeleton />}
      empty={{
        pose: 'sleep',
        title: 'Nothing on record',
        message: 'Decisions, mutes and bans show up here.',
      }}
    />
  );
}

const styles = StyleSheet.create({ row: { gap: SPACING.xs / 2, paddingVertical: SPACING.md } });
