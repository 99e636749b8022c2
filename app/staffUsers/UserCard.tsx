import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AuthorRow } from '@/components/AuthorRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { StatCard } from '@/components/ui/StatCard';
import { StatusPill } from '@/components/ui/StatusPill';
import { SPACING } from '@/constants/theme';
import { useAccount } from '@/context/AccountContext';
import { toAuthor } from '@/domain/accounts/schema';
import type { UserRecord } from '@/domain/moderation/userCommands';

import { describeStatus, formatMembership } from './describeUser';
import { listUserActions, USER_ACTIONS, type UserAction } from './userActions';

interface UserCardProps {
  user: UserRecord;
  onAction: (action: UserAction) => void;
}

export function UserCard({ user, onAction }: UserCardProps): ReactNode {
  const actions = listUserActions(user, useAccount().id);
  const { approvedCount, rejectedCount, muteCount } = user.history;
  return (
    <Card>
      <AuthorRow
        author={toAuthor(user)}
        detail={[formatMembership(user), user.staffEmail].filter(Boolean).join('\n')}
      />
      <StatusPill {...describeStatus(user)} />
      {user.role !== 'moderator' && (
        <View style={styles.stats}>
          <StatCard value={approvedCount} label="Approved" />
          <StatCard value={rejectedCount} label="Rejected" />
          <StatCard value={muteCount} label={muteCount === 1 ? 'Mute' : 'Mutes'} />
        </View>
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

const styles = StyleSheet.create({
  stats: { flexDirection: 'row', gap: SPACING.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
});
