import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';

import { AppText } from '../ui/AppText';
import { Gradient } from '../ui/Gradient';
import { Icon } from '../ui/Icon';
import { Picture } from '../ui/Picture';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Touchable } from '../ui/Touchable';

import type { CatalogueEntry } from './entries';

function Cover({ entry: { cover, gradient, isFinished } }: { entry: CatalogueEntry }): ReactNode {
  const styles = useStyles();
  if ('posterUrl' in cover) {
    return (
      <Gradient name={gradient} style={styles.poster}>
        <Image
          source={cover.posterUrl}
          recyclingKey={cover.posterUrl}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.playBadge}>
          <Icon name="play" size={18} />
        </View>
      </Gradient>
    );
  }
  return (
    <Gradient name={gradient} style={styles.cover}>
      <View style={styles.halo} />
      <Picture pictureId={cover.pictureId} size={76} />
      {isFinished && (
        <View style={styles.status}>
          <Icon name="checkmark-circle" color="success" size={26} />
        </View>
      )}
    </Gradient>
  );
}

/** It takes the width of its parent, and the height of the tallest card in its row. */
export function CatalogueCard({ entry }: { entry: CatalogueEntry }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      label={`${entry.title}, ${entry.detail}${entry.isFinished ? ', done' : ''}`}
      onPress={() => entry.openTarget(navigation)}
      style={styles.card}
    >
      <Cover entry={entry} />
      <View style={styles.text}>
        <AppText variant="secondaryStrong">{entry.title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {entry.detail}
        </AppText>
      </View>
    </Touchable>
  );
}

export function CatalogueCardsSkeleton({
  rowCount = 1,
  columnCount = 2,
}: {
  rowCount?: number;
  columnCount?: number;
}): ReactNode {
  const styles = useStyles();
  return (
    <Skeleton style={styles.skeleton}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.skeletonRow}>
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <SkeletonBlock key={columnIndex} flex={1} height={190} borderRadius={RADIUS.card} />
          ))}
        </View>
      ))}
    </Skeleton>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: SIZES.border,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  cover: { height: 116, alignItems: 'center', justifyContent: 'center' },
  halo: {
    position: 'absolute',
    width: 96,
    height: 96,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.background,
    opacity: 0.45,
  },
  status: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.background,
  },
  poster: { aspectRatio: 1, alignItems: 'flex-end', justifyContent: 'flex-end', padding: SPACING.sm },
  playBadge: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
  text: { flexGrow: 1, justifyContent: 'space-between', gap: SPACING.xs, padding: SPACING.md },
  skeleton: { gap: SPACING.md },
  skeletonRow: { flexDirection: 'row', gap: SPACING.md },
}));
