import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { QueryList } from '@/components/lists/QueryList';
import { Gutter } from '@/components/ui/Gutter';
import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { SPACING } from '@/constants/theme';
import type { UpcomingDay } from '@/domain/challenges/commands';
import { useIsWideWindow } from '@/hooks/useIsWideWindow';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { watchJudgingChallenges } from '@/services/challenges';
import { useListUpcomingChallengesQuery } from '@/store/challengesApi';

import { ChallengeRow } from './ChallengeRow';
import { formatChallengeDate } from './formatChallengeDate';
import { ScheduleSheet } from './ScheduleSheet';

const SEGMENTS = [
  { value: 'judging', label: 'To judge' },
  { value: 'schedule', label: 'Coming days' },
] as const;

function JudgingList({ columnCount }: { columnCount: number }): ReactNode {
  const navigation = useNavigation();
  return (
    <QueryList
      columnCount={columnCount}
      source={useLiveQuery(watchJudgingChallenges)}
      skeleton={<RowsSkeleton />}
      empty={{ pose: 'cheer', title: 'Nothing to judge', message: 'A challenge appears here when it ends.' }}
      renderItem={({ id, prompt, pictureId, date, author }) => (
        <ChallengeRow
          prompt={prompt}
          pictureId={pictureId}
          detail={`${author?.username ?? 'Daily Challenge'} · ${formatChallengeDate(date)}`}
          onPress={() => navigation.navigate('ChallengeJudging', { challengeId: id })}
        />
      )}
    />
  );
}

function ScheduleList({ columnCount }: { columnCount: number }): ReactNode {
  const { data, error, refetch } = useListUpcomingChallengesQuery(null, { refetchOnMountOrArgChange: true });
  const [selectedDay, setSelectedDay] = useState<UpcomingDay | null>(null);
  return (
    <>
      <QueryList
        columnCount={columnCount}
        source={{ data: data?.map((day) => ({ ...day, id: day.date })), error, refetch }}
        skeleton={<RowsSkeleton />}
        empty={{ pose: 'think', title: 'No days to schedule' }}
        renderItem={(day) => (
          <ChallengeRow
            prompt={day.prompt}
            pictureId={day.pictureId}
            detail={`${formatChallengeDate(day.date)}${day.isScheduled ? '' : ' · Automatic'}`}
            status={day.isScheduled ? { label: 'Scheduled', icon: 'calendar', tint: 'blue' } : undefined}
            onPress={() => setSelectedDay(day)}
          />
        )}
      />
      {selectedDay && <ScheduleSheet day={selectedDay} onClose={() => setSelectedDay(null)} />}
    </>
  );
}

/** The moderator's Challenges tab. */
export function ManageChallengesScreen(): ReactNode {
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]['value']>('judging');
  const columnCount = useIsWideWindow() ? 2 : 1;
  return (
    <Screen isFullWidth background="surface" header={<TabHeader title="Challenges" />}>
      <Gutter style={styles.segments}>
        <SegmentedControl segments={SEGMENTS} selectedValue={segment} onSelect={setSegment} />
      </Gutter>
      {segment === 'judging' ? (
        <JudgingList columnCount={columnCount} />
      ) : (
        <ScheduleList columnCount={columnCount} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingBottom: SPACING.sm },
});
