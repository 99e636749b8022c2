import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CatalogueCard, CatalogueCardsSkeleton } from '@/components/catalogue/CatalogueCard';
import { QueryList } from '@/components/lists/QueryList';
import { TopicFilter } from '@/components/TopicFilter';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Gradient } from '@/components/ui/Gradient';
import { Gutter } from '@/components/ui/Gutter';
import { StackHeader } from '@/components/ui/Header';
import { Picture } from '@/components/ui/Picture';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/constants/routes';
import { RADIUS, SPACING } from '@/constants/theme';
import { TOPIC_IDS, type TopicId } from '@/domain/topics';
import { useIsWideWindow } from '@/hooks/useIsWideWindow';
import { useAppSelector } from '@/store';

import { CATALOGUE_KINDS } from './catalogueKinds';
import { useCatalogue } from './useCatalogue';

export function CatalogueScreen({ route }: ScreenProps<'Catalogue'>): ReactNode {
  const { kind } = route.params;
  const { title, subtitle, gradient, pictureId, accentPictureId } = CATALOGUE_KINDS[kind];
  const source = useCatalogue([kind])[kind];
  const isWide = useIsWideWindow();
  const columnCount = isWide ? 4 : 2;
  const isOnline = useAppSelector(({ session }) => session.isOnline);
  const [topicId, setTopicId] = useState<TopicId | null>(null);

  const topicIds = TOPIC_IDS.filter((id) => source.data?.some(({ tags }) => tags.includes(id)));
  const entries = source.data?.filter(({ tags }) => topicId === null || tags.includes(topicId));

  const header = (
    <View style={styles.header}>
      <Gutter>
        <Gradient name={gradient} style={styles.hero}>
          <AppText variant={isWide ? 'display' : 'heading'} style={styles.subtitle}>
            {subtitle}
          </AppText>
          <Picture pictureId={accentPictureId} size={isWide ? 48 : 28} style={styles.accent} />
          <Picture pictureId={pictureId} size={isWide ? 120 : 72} />
        </Gradient>
        {!isOnline && kind === 'quizzes' && (
          <Banner
            icon="cloud-offline"
            tint="blue"
            title="You’re offline."
            message="You can still play quizzes that you finished."
          />
        )}
      </Gutter>
      {topicIds.length > 0 && <TopicFilter topicIds={topicIds} selectedId={topicId} onSelect={setTopicId} />}
    </View>
  );

  return (
    <Screen isFullWidth header={<StackHeader title={title} />}>
      <QueryList
        source={{ ...source, data: entries }}
        columnCount={columnCount}
        header={header}
        renderItem={(entry) => <CatalogueCard entry={entry} />}
        skeleton={<CatalogueCardsSkeleton rowCount={2} columnCount={columnCount} />}
        empty={{
          pose: 'sleep',
          title: `No ${kind} yet`,
          message: 'New ones are on the way. Come back soon!',
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.sm },
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
  subtitle: { flex: 1 },
  accent: { alignSelf: 'flex-start', marginHorizontal: -SPACING.sm },
});
