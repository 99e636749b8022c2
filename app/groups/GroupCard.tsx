import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { StatusPill, type StatusPillProps } from '@/components/ui/StatusPill';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';
import type { Group } from '@/domain/groups/schema';

import { GroupIcon } from './GroupIcon';

interface GroupCardProps {
  group: Group;
  summary: string;
  detail: string;
  /** Shown in place of `detail`. */
  status?: StatusPillProps;
  isUnread?: boolean;
}

export function GroupCard({ group, summary, detail, status, isUnread }: GroupCardProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      label={[group.name, isUnread && 'new messages', status?.label].filter(Boolean).join(', ')}
      accessibilityHint={`${summary}. ${detail}`}
      onPress={() => navigation.navigate('Group', { groupId: group.id })}
    >
      <Card style={[styles.card, isUnread && styles.unreadCard]}>
        <GroupIcon iconId={group.iconId} size={60} />
        <View style={styles.text}>
          <AppText variant="button" numberOfLines={2}>
            {group.name}
          </AppText>
          <AppText variant={isUnread ? 'secondaryStrong' : 'secondary'} numberOfLines={2}>
            {summary}
          </AppText>
          {status ? (
            <StatusPill {...status} />
          ) : (
            <AppText variant="caption" color="textSecondary">
              {detail}
            </AppText>
          )}
        </View>
        {isUnread ? (
          <View style={styles.unreadDot} />
        ) : (
          <Icon name="chevron-forward" size={20} color="textSecondary" />
        )}
      </Card>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
  unreadCard: { borderColor: colors.peachShade, backgroundColor: colors.warm },
  text: { flex: 1, gap: 2 },
  unreadDot: {
    width: 14,
    height: 14,
    margin: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryTitle,
  },
}));
