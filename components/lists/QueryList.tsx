import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, type Ref, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useColors } from '@/context/ThemeContext';
import type { ListSource } from '@/hooks/listSource';

import { ErrorNote, ErrorState } from '../errors';
import { MessageState, type MessageStateProps } from '../ui/MessageState';
import { TextButton } from '../ui/TextButton';

export interface QueryListProps<Item> {
  source: ListSource<Item>;
  renderItem: (item: Item) => ReactElement;
  /** Shown until the first result, in the shape of the rows. */
  skeleton: ReactNode;
  empty: MessageStateProps;
  /** Scrolls with the list, and reaches the screen's edges. */
  header?: ReactNode;
  columnCount?: number;
  /** Puts each item in the shortest column, for items of different heights. */
  isMasonry?: boolean;
  ref?: Ref<FlashListRef<Item>>;
}

const CELL_PADDING = SPACING.md / 2;
const LIST_PADDING = SPACING.gutter - CELL_PADDING;

function ListFooter<Item>({
  source,
  skeleton,
  empty,
}: Pick<QueryListProps<Item>, 'source' | 'skeleton' | 'empty'>): ReactNode {
  const { data, error, refetch, fetchNextPage } = source;
  const colors = useColors();
  if (!data) return error ? <ErrorState error={error} onRetry={refetch} /> : skeleton;
  if (error && (data.length > 0 || fetchNextPage)) {
    return (
      <>
        <ErrorNote error={error} />
        <TextButton label="Try again" icon="refresh" onPress={() => (fetchNextPage ?? refetch)()} />
      </>
    );
  }
  if (fetchNextPage)
    return <ActivityIndicator aria-label="Loading more" color={colors.primary} style={styles.spinner} />;
  return data.length === 0 ? <MessageState {...empty} /> : null;
}

/** A recycling list with the loading, empty, error, paging and pull-to-refresh behavior of every list. */
export function QueryList<Item extends { id: string }>({
  renderItem,
  header,
  columnCount = 1,
  isMasonry = false,
  ref,
  ...footerProps
}: QueryListProps<Item>): ReactNode {
  const { data, error, refetch, fetchNextPage } = footerProps.source;
  const isFocused = useIsFocused();
  const [isRefreshing, setIsRefreshing] = useState(false);

  // Filtering can empty every loaded page, and a list without rows never reaches its end.
  useEffect(() => {
    if (data?.length === 0 && !error) fetchNextPage?.();
  }, [data, error, fetchNextPage]);

  const refreshList = async (): Promise<void> => {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  };

  return (
    <FlashList
      ref={ref}
      data={data ?? []}
      numColumns={columnCount}
      masonry={isMasonry}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View style={styles.cell}>{renderItem(item)}</View>}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={
        <View style={styles.cell}>
          <ListFooter {...footerProps} />
        </View>
      }
      // A list that another screen covers reads nothing.
      onEndReached={isFocused && !error ? fetchNextPage : undefined}
      onEndReachedThreshold={1.5}
      refreshing={isRefreshing}
      onRefresh={() => void refreshList()}
      // New items belong in view at the top, not above the scroll position.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: LIST_PADDING, paddingBottom: SPACING.xl },
  header: { marginHorizontal: -LIST_PADDING },
  // The cells of a grid row take the height of the tallest.
  cell: { flexGrow: 1, padding: CELL_PADDING },
  spinner: { padding: SPACING.lg },
});
