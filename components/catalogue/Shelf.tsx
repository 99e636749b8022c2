import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '@/constants/theme';

import { AppText } from '../ui/AppText';
import { TextButton } from '../ui/TextButton';

import { CatalogueCard } from './CatalogueCard';
import type { CatalogueEntry } from './entries';

const CARD_WIDTH = 156;

export function ShelfHeader({ title, onSeeAll }: { title: string; onSeeAll?: () => void }): ReactNode {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {onSeeAll && <TextButton label="See all" onPress={onSeeAll} />}
    </View>
  );
}

interface ShelfProps<Item> {
  title: string;
  items: Item[];
  renderItem: (item: Item) => ReactElement;
  onSeeAll?: () => void;
}

/** A titled row that scrolls to the screen's edges. Renders nothing without items. */
export function Shelf<Item extends { id: string }>({
  items,
  renderItem,
  ...headerProps
}: ShelfProps<Item>): ReactNode {
  if (items.length === 0) return null;
  return (
    <View style={styles.shelf}>
      <ShelfHeader {...headerProps} />
      <FlatList
        horizontal
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderItem(item)}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      />
    </View>
  );
}

export function CardShelf({ title, entries }: { title: string; entries: CatalogueEntry[] }): ReactNode {
  return (
    <Shelf
      title={title}
      items={entries}
      renderItem={(entry) => (
        <View style={styles.card}>
          <CatalogueCard entry={entry} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  shelf: { alignSelf: 'stretch' },
  header: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
  },
  title: { flex: 1 },
  row: { gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.xs },
  card: { width: CARD_WIDTH },
});
