import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ContentStatePill } from '@/components/catalogue/ContentStatePill';
import type { CatalogueEntry } from '@/components/catalogue/entries';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Picture } from '@/components/ui/Picture';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { createStyles, useColors } from '@/context/ThemeContext';
import type { Quiz } from '@/domain/quizzes/quiz';

const COVER_SIZE = 48;

export interface ContentEntry extends CatalogueEntry {
  state: Quiz['state'];
}

export function ContentRow({ entry, onPress }: { entry: ContentEntry; onPress: () => void }): ReactNode {
  const styles = useStyles();
  const { id, title, detail, cover, gradient, state } = entry;
  return (
    <Touchable label={`${title}, ${state}`} accessibilityHint={detail} onPress={onPress} style={styles.row}>
      <View style={[styles.cover, { backgroundColor: useColors()[gradient] }]}>
        {'pictureId' in cover && <Picture pictureId={cover.pictureId} size={34} />}
        {/* The poster of a withdrawn video is not served. */}
        {'posterUrl' in cover &&
          (state === 'published' ? (
            <Image
              source={cover.posterUrl}
              recyclingKey={id}
              accessibilityLabel=""
              style={StyleSheet.absoluteFill}
            />
          ) : (
            <Icon name="videocam-off" color="textSecondary" />
          ))}
      </View>
      <View style={styles.text}>
        <AppText variant="secondaryStrong" numberOfLines={2}>
          {title}
        </AppText>
        <View style={styles.details}>
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
          <ContentStatePill state={state} />
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginVertical: -SPACING.xs / 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.background,
  },
  cover: {
    width: COVER_SIZE,
    height: COVER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: SPACING.md,
  },
  text: { flex: 1 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
}));
