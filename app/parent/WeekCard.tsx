import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorNote } from '@/components/errors';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { TextButton } from '@/components/ui/TextButton';
import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/context/ThemeContext';
import type { WeekSummary } from '@/domain/parents/activity';
import type { ChildSummary } from '@/domain/parents/commands';
import { useGetChildWeekQuery } from '@/store/parentApi';

import { getDeviceTimeZone } from './getDeviceTimeZone';

const MIN_BAR_HEIGHT = 6;
const MAX_BAR_HEIGHT = 64;
const CHART_HEIGHT = 104;

function formatSummary({ postCount, commentCount, messageCount, newFriendCount }: WeekSummary): string {
  const counts = {
    post: postCount,
    comment: commentCount,
    message: messageCount,
    'new friend': newFriendCount,
  };
  const parts = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => `${count} ${noun}${count === 1 ? '' : 's'}`);
  return parts.join(' · ') || 'Nothing shared in the last 7 days';
}

function WeekChart({ days }: Pick<WeekSummary, 'days'>): ReactNode {
  const colors = useColors();
  const maxCount = Math.max(1, ...days.map(({ count }) => count));
  return (
    <View style={styles.chart}>
      {days.map(({ weekday, count }, index) => {
        const isToday = index === days.length - 1;
        const activeColor = isToday ? colors.primary : colors.peachShade;
        const barStyle = {
          height: Math.max(MIN_BAR_HEIGHT, (count / maxCount) * MAX_BAR_HEIGHT),
          backgroundColor: count === 0 ? colors.border : activeColor,
        };
        return (
          <View
            key={weekday}
            accessible
            role="img"
            aria-label={`${weekday}: ${count} shared`}
            style={styles.day}
          >
            {count > 0 && (
              <AppText variant="captionStrong" color="textSecondary">
                {count}
              </AppText>
            )}
            <View style={[styles.bar, barStyle]} />
            <AppText
              variant={isToday ? 'secondaryStrong' : 'secondary'}
              color={isToday ? 'text' : 'textSecondary'}
            >
              {weekday[0]}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

export function WeekCard({ child }: { child: ChildSummary }): ReactNode {
  const navigation = useNavigation();
  const {
    data: week,
    error,
    refetch,
  } = useGetChildWeekQuery({ childId: child.id, timeZone: getDeviceTimeZone() });

  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="bodyStrong">
          This week
        </AppText>
        <TextButton
          label="See activity"
          onPress={() =>
            navigation.navigate('ChildActivity', { childId: child.id, username: child.username })
          }
        />
      </View>
      {week && (
        <>
          <AppText variant="caption" color="textSecondary">
            {formatSummary(week)}
          </AppText>
          <WeekChart days={week.days} />
        </>
      )}
      {!week && error && (
        <>
          <ErrorNote error={error} />
          <TextButton label="Try again" icon="refresh" onPress={() => void refetch()} />
        </>
      )}
      {!week && !error && (
        <Skeleton>
          <SkeletonBlock height={CHART_HEIGHT + SPACING.xl} borderRadius={RADIUS.small} />
        </Skeleton>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.xs },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  chart: { flexDirection: 'row', alignItems: 'flex-end', marginTop: SPACING.sm },
  day: { flex: 1, alignItems: 'center', gap: 2 },
  bar: { width: '64%', maxWidth: 40, borderRadius: SPACING.sm },
});
