import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryList } from '@/components/lists/QueryList';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import type { ScreenProps } from '@/constants/routes';
import { SPACING } from '@/constants/theme';
import { type ActivityItem, type ActivitySection, activitySectionSchema } from '@/domain/parents/activity';
import type { ListSource } from '@/hooks/listSource';
import { useListChildActivityInfiniteQuery } from '@/store/parentApi';

import { ActivityRow } from './ActivityRow';
import { RemoveItemSheet } from './RemoveItemSheet';
import { SECTION_LABELS } from './sections';

function useChildActivity(childId: string, section: ActivitySection): ListSource<ActivityItem> {
  const { currentData, error, hasNextPage, isFetching, fetchNextPage, refetch } =
    useListChildActivityInfiniteQuery({ childId, section });
  return {
    data: currentData?.pages.flatMap(({ items }) => items),
    error: isFetching ? undefined : error,
    refetch,
    fetchNextPage: hasNextPage ? () => !isFetching && fetchNextPage() : undefined,
  };
}

export function ChildActivityScreen({ route }: ScreenProps<'ChildActivity'>): ReactNode {
  const { childId, username } = route.params;
  const [section, setSection] = useState<ActivitySection>('posts');
  const [itemToRemove, setItemToRemove] = useState<ActivityItem | null>(null);
  const source = useChildActivity(childId, section);
  const { emptyTitle, emptyMessage } = SECTION_LABELS[section];
  const canRemove = section === 'posts' || section === 'friends';

  const header = (
    <View style={styles.header}>
      <StackHeader title={username} background="surface" />
      <ChipRow>
        {activitySectionSchema.options.map((option) => (
          <Chip
            key={option}
            label={SECTION_LABELS[option].label}
            icon={SECTION_LABELS[option].icon}
            background="background"
            isSelected={option === section}
            onPress={() => setSection(option)}
          />
        ))}
      </ChipRow>
    </View>
  );

  return (
    <Screen background="surface" header={header}>
      <QueryList
        key={section}
        source={source}
        skeleton={<RowsSkeleton />}
        empty={{
          pose: section === 'sanctions' ? 'cheer' : 'paint',
          title: emptyTitle,
          message: emptyMessage,
        }}
        renderItem={(item) => (
          <ActivityRow item={item} onRemove={canRemove ? () => setItemToRemove(item) : undefined} />
        )}
      />
      {itemToRemove && (
        <RemoveItemSheet
          childId={childId}
          item={itemToRemove}
          isFriend={section === 'friends'}
          onClose={() => setItemToRemove(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm },
});
