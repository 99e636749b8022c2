import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { StatusPill } from '@/components/ui/StatusPill';
import { SPACING } from '@/constants/theme';
import type { Group } from '@/domain/groups/schema';

import { formatCount } from './formatCount';
import { GroupIcon } from './GroupIcon';

/** The top of a Group's page. */
export function GroupSummary({ group }: { group: Group }): ReactNode {
  return (
    <View style={styles.summary}>
      <GroupIcon iconId={group.iconId} size={112} />
      <AppText role="heading" variant="title" isCentered>
        {group.name}
      </AppText>
      <View style={styles.pills}>
        <StatusPill label={group.topic} icon="pricetag" tint="violet" />
        <StatusPill label={formatCount(group.memberCount, 'member')} icon="people" tint="blue" />
      </View>
      <AppText color="textSecondary" isCentered>
        {group.description}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.sm, paddingBottom: SPACING.xs },
  pills: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
