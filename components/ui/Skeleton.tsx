import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { RADIUS, SPACING } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** Pulses the `SkeletonBlock`s inside it, and announces them as one loading indicator. */
export function Skeleton({
  style,
  children,
}: {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactNode {
  return (
    <Animated.View
      role="progressbar"
      aria-label="Loading"
      accessible
      style={[style, !useReducedMotion() && PULSE_ANIMATION]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock(style: ViewStyle): ReactNode {
  return <View style={[useStyles().block, style]} />;
}

/** The shape of a list of rows, each with a round picture and two lines. */
export function RowsSkeleton({ rowCount = 6 }: { rowCount?: number }): ReactNode {
  const styles = useStyles();
  return (
    <Skeleton style={styles.rows}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={48} height={48} borderRadius={RADIUS.pill} />
          <View style={styles.lines}>
            <SkeletonBlock width="70%" height={14} />
            <SkeletonBlock width="40%" height={12} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const useStyles = createStyles((colors) => ({
  block: { borderRadius: RADIUS.small, backgroundColor: colors.border },
  rows: { gap: SPACING.gutter, paddingVertical: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  lines: { flex: 1, gap: SPACING.sm },
}));
