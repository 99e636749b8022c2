import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '@/components/errors';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Gutter } from '@/components/ui/Gutter';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { SPACING } from '@/constants/theme';
import type { ContentType } from '@/domain/moderation/userCommands';
import { useGetUserRecordQuery } from '@/store/moderationApi';

import { AuditList } from './AuditList';
import type { UserAction } from './userActions';
import { UserActionSheet } from './UserActionSheet';
import { UserCard } from './UserCard';
import { UserContentList } from './UserContentList';

type Section = 'history' | ContentType;

const SECTIONS: { id: Section; label: string }[] = [
  { id: 'history', label: 'History' },
  { id: 'post', label: 'Posts' },
  { id: 'comment', label: 'Comments' },
  { id: 'message', label: 'Messages' },
  { id: 'group', label: 'Groups' },
];

const CARD_COLUMN_WIDTH = 330;

interface UserRecordPaneProps {
  userId: string;
  /** Puts the user's card beside the list, instead of at its top. */
  hasTwoColumns?: boolean;
}

/** A user's card, with their history or one kind of their content. */
export function UserRecordPane({ userId, hasTwoColumns = false }: UserRecordPaneProps): ReactNode {
  const { currentData: user, error, refetch } = useGetUserRecordQuery({ userId });
  const [section, setSection] = useState<Section>('history');
  const [action, setAction] = useState<UserAction | null>(null);
  if (!user) {
    return (
      <Gutter style={styles.fill}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <RowsSkeleton />}
      </Gutter>
    );
  }

  const card = <UserCard user={user} onAction={setAction} />;
  const listHeader = !hasTwoColumns && <Gutter style={styles.listHeader}>{card}</Gutter>;
  return (
    <View style={styles.columns}>
      {hasTwoColumns && <View style={styles.cardColumn}>{card}</View>}
      <View style={styles.listColumn}>
        {user.role !== 'moderator' && (
          <ChipRow>
            {SECTIONS.map(({ id, label }) => (
              <Chip
                key={id}
                label={label}
                background="background"
                isSelected={id === section}
                onPress={() => setSection(id)}
              />
            ))}
          </ChipRow>
        )}
        {section === 'history' ? (
          <AuditList subjectId={userId} header={listHeader} />
        ) : (
          <UserContentList userId={userId} contentType={section} header={listHeader} />
        )}
      </View>
      {action && <UserActionSheet user={user} action={action} onClose={() => setAction(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flex: 1, flexDirection: 'row' },
  cardColumn: { width: CARD_COLUMN_WIDTH, paddingLeft: SPACING.gutter },
  listColumn: { flex: 1, gap: SPACING.xs },
  listHeader: { paddingVertical: SPACING.sm },
});
