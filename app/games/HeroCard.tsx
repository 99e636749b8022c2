import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';

const MAX_CIRCLE_SIZE = 220;
/** The fraction of the circle that rises above the card. */
const OVERHANG_RATIO = 0.62;

interface HeroCardProps {
  renderPicture: (circleSize: number) => ReactNode;
  children: ReactNode;
}

/** A white card with a round picture breaking out of its top edge. */
export function HeroCard({ renderPicture, children }: HeroCardProps): ReactNode {
  const styles = useStyles();
  const size = Math.min(MAX_CIRCLE_SIZE, Math.round(useWindowDimensions().height * 0.19));
  const overhang = size * OVERHANG_RATIO;
  return (
    <View style={[styles.card, { marginTop: overhang }]}>
      <View style={[styles.circle, { width: size, height: size, marginTop: -overhang }]}>
        {renderPicture(size)}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingTop: 0,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
  circle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: -SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.background,
  },
}));
