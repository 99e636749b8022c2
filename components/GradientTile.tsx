import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type GradientName, RADIUS, SPACING } from '@/constants/theme';
import type { PictureId } from '@/domain/pictures';

import { AppText } from './ui/AppText';
import { Gradient } from './ui/Gradient';
import { Picture } from './ui/Picture';
import { Touchable } from './ui/Touchable';

/** At a larger scale, a one-word title breaks in two on a 320 pt screen. */
const MAX_TITLE_SCALE = 1.3;

interface GradientTileProps {
  title: string;
  subtitle: string;
  gradient: GradientName;
  accentId: PictureId;
  picture: ReactNode;
  /** Takes a whole row, with the picture beside the text. */
  isFullRow?: boolean;
  /** Uses the type and accent sizes of a full-row tile, for a tablet. */
  isLarge?: boolean;
  onPress: () => void;
}

/** An illustrated tile. In a wrapping row, two share a line. */
export function GradientTile({
  title,
  subtitle,
  gradient,
  accentId,
  picture,
  isFullRow,
  isLarge = isFullRow,
  onPress,
}: GradientTileProps): ReactNode {
  return (
    <Touchable
      label={title}
      accessibilityHint={subtitle}
      onPress={onPress}
      style={isFullRow ? styles.fullRowTile : styles.tile}
    >
      <Gradient name={gradient} style={[styles.content, isFullRow && styles.fullRowContent]}>
        <Picture pictureId={accentId} size={isLarge ? 52 : 36} style={styles.accent} />
        <View style={styles.picture}>{picture}</View>
        <View style={isFullRow ? styles.fullRowText : styles.text}>
          <AppText variant={isLarge ? 'title' : 'heading'} maxFontSizeMultiplier={MAX_TITLE_SCALE}>
            {title}
          </AppText>
          <AppText variant={isLarge ? 'secondary' : 'caption'}>{subtitle}</AppText>
        </View>
      </Gradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%' },
  fullRowTile: { width: '100%' },
  content: { flexGrow: 1, gap: SPACING.xs, padding: SPACING.lg, borderRadius: RADIUS.card },
  fullRowContent: { flexDirection: 'row-reverse', alignItems: 'flex-end' },
  text: { marginRight: -SPACING.md },
  fullRowText: { flex: 1, paddingTop: 56 },
  accent: { position: 'absolute', top: SPACING.lg, left: SPACING.md, transform: [{ rotate: '-10deg' }] },
  picture: { alignSelf: 'flex-end', marginTop: -SPACING.xs, marginRight: -SPACING.xs },
});
