import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AuthorRow } from '@/components/AuthorRow';
import { ErrorState } from '@/components/errors';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Gutter } from '@/components/ui/Gutter';
import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { StatusPill } from '@/components/ui/StatusPill';
import type { ScreenProps } from '@/constants/routes';
import { SPACING } from '@/constants/theme';
import { useAccount } from '@/context/AccountContext';
import { toAuthor } from '@/domain/accounts/schema';
import { formatHistory } from '@/domain/moderation/history';
import type { ContentType, UserRecord } from '@/domain/moderation/userCommands';
import { useGetUserRecordQuery } from '@/store/moderationApi';

import { AuditList } from './AuditList';
import { describeStatus, formatMembership } from './describeUser';
import { listUserActions, USER_ACTIONS, type UserAction } from './userActions';
import { UserActionSheet } from './UserActionSheet';
import { UserContentList } from './UserContentList';

type Section = 'history' | ContentType;

const SECTIONS: { id: Section; label: string }[] = [
  { id: 'history', label: 'History' },
  { id: 'post', label: 'Posts' },
  { id: 'comment', label: 'Comments' },
  { id: 'message', label: 'Messages' },
  { id: 'group', label: 'Groups' },
];

function UserCard({
  user,
  onAction,
}: {
  user: UserRecord;
  onAction: (action: UserAction) => void;
}): ReactNode {
  const actions = listUserActions(user, useAccount().id);
  return (
    <Card style={styles.card}>
      <AuthorRow
        author={toAuthor(user)}
        detail={[formatMembership(user), user.staffEmail].filter(Boolean).join('\n')}
      />
      <StatusPill {...describeStatus(user)} />
      {user.role !== 'moderator' && (
        <AppText variant="secondaryStrong">{formatHistory(user.history)}</AppText>
      )}
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button
              key={action}
              label={USER_ACTIONS[action].label}
              icon={USER_ACTIONS[action].icon}
              tone={USER_ACTIONS[action].isDestructive ? 'caution' : 'neutral'}
              size="small"
              style={styles.action}
              onPress={() => onAction(action)}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

function UserDetails({ user }: { user: UserRecord }): ReactNode {
  const [section, setSection] = useState<Section>('history');
  const [action, setAction] = useState<UserAction | null>(null);

  const header = (
    <Gutter style={styles.header}>
      <UserCard user={user} onAction={setAction} />
    </Gutter>
  );

  return (
    <>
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
        <AuditList subjectId={user.id} header={header} />
      ) : (
        <UserContentList userId={user.id} contentType={section} header={header} />
      )}
      {action && <UserActionSheet user={user} action={action} onClose={() => setAction(null)} />}
    </>
  );
}

export function UserRecordScreen({ route }: ScreenProps<'UserRecord'>): ReactNode {
  const { currentData: user, error, refetch } = useGetUserRecordQuery({ userId: route.params.userId });
  return (
    <Screen background="surface" header={<StackHeader title="User" background="surface" />}>
      {user ? (
        <UserDetails user={user} />
      ) : (
        <Gutter style={styles.fill}>
          {error ? <ErrorState error={error} onRetry={refetch} /> : <RowsSkeleton />}
        </Gutter>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  card: { gap: SPACING.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
});
