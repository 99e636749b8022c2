import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CatalogueCardsSkeleton } from '@/components/catalogue/CatalogueCard';
import { CardShelf, ShelfHeader } from '@/components/catalogue/Shelf';
import { ErrorNote } from '@/components/errors';
import { FeedList } from '@/components/posts/FeedList';
import { Gutter } from '@/components/ui/Gutter';
import { TextButton } from '@/components/ui/TextButton';
import { SPACING } from '@/constants/theme';
import { matchesSearch } from '@/domain/catalogue/search';
import { useListCreatorsQuery } from '@/store/usersApi';

import { CATALOGUE_KIND_IDS, CATALOGUE_KINDS } from './catalogueKinds';
import { CreatorRow } from './CreatorRow';
import { useCatalogue } from './useCatalogue';

interface SearchResultsProps {
  /** Catalogue items match all of them; posts match the first. */
  tags: string[];
  onClear: () => void;
}

export function SearchResults({ tags, onClear }: SearchResultsProps): ReactNode {
  const catalogue = useCatalogue(CATALOGUE_KIND_IDS);
  const { data: allCreators = [] } = useListCreatorsQuery();
  const [postTag = ''] = tags;

  const creators = allCreators.filter(({ username }) => matchesSearch({ title: username, tags: [] }, tags));
  const shelves = CATALOGUE_KIND_IDS.map((kind) => ({
    title: CATALOGUE_KINDS[kind].title,
    entries: catalogue[kind].data?.filter((entry) => matchesSearch(entry, tags)) ?? [],
  }));
  const missingSources = Object.values(catalogue).filter(({ data }) => !data);
  const error = missingSources.find((source) => source.error)?.error;
  const hasMatches = creators.length > 0 || shelves.some(({ entries }) => entries.length > 0);

  const header = (
    <View style={styles.header}>
      {shelves.map((shelf) => (
        <CardShelf key={shelf.title} {...shelf} />
      ))}
      <CreatorRow creators={creators} />
      {missingSources.length > 0 && (
        <Gutter>
          {error ? (
            <>
              <ErrorNote error={error} />
              <TextButton
                label="Search again"
                icon="refresh"
                onPress={() => missingSources.forEach(({ refetch }) => refetch())}
              />
            </>
          ) : (
            <CatalogueCardsSkeleton />
          )}
        </Gutter>
      )}
      {hasMatches && <ShelfHeader title="Posts" />}
    </View>
  );

  return (
    <FeedList
      isGrid
      feed={{ kind: 'community', tag: postTag }}
      header={header}
      empty={
        hasMatches
          ? { pose: 'paint', title: `No posts with #${postTag} yet`, message: 'Yours could be the first!' }
          : {
              pose: 'think',
              title: `Nothing for #${postTag} yet`,
              message: 'Try another word, or pick a topic.',
              action: { label: 'Show everything', onPress: onClear },
            }
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm },
});
