import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryList } from '@/components/lists/QueryList';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Gutter } from '@/components/ui/Gutter';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/theme';
import { matchesSearch, parseSearchTags } from '@/domain/catalogue/search';
import type { ListSource } from '@/hooks/listSource';
import { useIsWideWindow } from '@/hooks/useIsWideWindow';

import { type ContentEntry, ContentRow } from './ContentRow';

interface ContentListProps {
  source: ListSource<ContentEntry>;
  /** In lower case, such as `quizzes`. */
  pluralNoun: string;
  emptyMessage: string;
  onSelect: (id: string) => void;
}

/** One kind of content in title order, with a search by title, topic or tag and a filter by state. */
export function ContentList({ source, pluralNoun, emptyMessage, onSelect }: ContentListProps): ReactNode {
  const isWide = useIsWideWindow();
  const [searchText, setSearchText] = useState('');
  const [isUnpublishedOnly, setIsUnpublishedOnly] = useState(false);
  const searchTags = parseSearchTags(searchText);
  const entries = source.data
    ?.filter((entry) => matchesSearch(entry, searchTags))
    .filter(({ state }) => !isUnpublishedOnly || state !== 'published')
    .sort((first, second) => first.title.localeCompare(second.title));
  const totalCount = source.data?.length ?? 0;
  const publishedCount = source.data?.filter(({ state }) => state === 'published').length ?? 0;

  const header = (
    <Gutter style={styles.header}>
      <Card style={[styles.filters, isWide && styles.row]}>
        <View style={isWide && styles.fill}>
          <TextField
            label={`Search ${pluralNoun}`}
            isLabelHidden
            icon="search"
            placeholder="Title, topic or tag"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
        {totalCount > 0 && (
          <View style={[styles.row, isWide && styles.fill]}>
            <AppText variant="secondary" color="textSecondary" style={styles.count}>
              {publishedCount} of {totalCount} published
            </AppText>
            <Chip
              label="Not published"
              isSelected={isUnpublishedOnly}
              onPress={() => setIsUnpublishedOnly(!isUnpublishedOnly)}
            />
          </View>
        )}
      </Card>
    </Gutter>
  );

  return (
    <QueryList
      source={{ ...source, data: entries }}
      header={header}
      columnCount={isWide ? 2 : 1}
      renderItem={(entry) => <ContentRow entry={entry} onPress={() => onSelect(entry.id)} />}
      skeleton={<RowsSkeleton />}
      empty={
        totalCount === 0
          ? { pose: 'think', title: `No ${pluralNoun} yet`, message: emptyMessage }
          : { pose: 'think', title: `No ${pluralNoun} match`, message: 'Change the search or the filter.' }
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  filters: { gap: SPACING.sm, padding: SPACING.sm },
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  count: { flex: 1, paddingLeft: SPACING.sm },
});
