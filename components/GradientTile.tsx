import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type GradientName, RADIUS, SPACING } from '@/constants/theme';
import type { PictureId } from '@/domain/pictures';

import { AppText } from './ui/AppText';
import { Gradient } from './ui/Gradient';
import { Picture } from './ui/Picture';
import { Touchable } from './ui/Touchable';

interface GradientTileProps {
  title: string;
  subtitle: string;
  gradient: GradientName;
  accentId: PictureId;
  picture: ReactNode;
  /** Takes a whole row, with the picture beside the text. */
  isWide?: boolean;
  onPress: () => void;
}

/** An illustrated tile. In a wrapping row, two share a line. */
export function GradientTile({
  title,
  subtitle,
  gradient,
  accentId,
  picture,
  isWide,
  onPress,
}: GradientTileProps): ReactNode {
  return (
    <Touchable
      label={title}
      accessibilityHint={subtitle}
      onPress={onPress}
      style={isWide ? styles.wideTile : styles.tile}
    >
      <Gradient name={gradient} style={[styles.content, isWide && styles.wideContent]}>
        <Picture pictureId={accentId} size={isWide ? 52 : 36} style={styles.accent} />
        <View style={styles.picture}>{picture}</View>
        <View style={isWide && styles.wideText}>
          <AppText variant={isWide ? 'title' : 'heading'}>{title}</AppText>
          <AppText variant={isWide ? 'secondary' : 'caption'}>{subtitle}</AppText>
        </View>
      </Gradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%' },
  wideTile: { width: '100%' },
  content: { flexGrow: 1, gap: SPACING.xs, padding: SPACING.lg, borderRadius: RADIUS.card },
  wideContent: { flexDirection: 'row-reverse', alignItems: 'flex-end' },
  wideText: { flex: 1, paddingTop: 56 },
  accent: { position: 'absolute', top: SPACING.lg, left: SPACING.md, transform: [{ rotate: '-10deg' }] },
  picture: { alignSelf: 'flex-end', marginTop: -SPACING.xs, marginRight: -SPACING.xs },
});
