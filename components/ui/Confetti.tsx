import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import type { ColorName } from '@/constants/theme';
import { useColors } from '@/context/ThemeContext';

const PIECE_COLORS: ColorName[] = ['highlight', 'blueGradientEnd', 'greenGradientEnd', 'pink', 'like'];
const PIECES_PER_COLOR = 7;

// Steps that share no factor with their modulus scatter the pieces evenly, with no random state.
const PIECES = PIECE_COLORS.flatMap((color) => Array<ColorName>(PIECES_PER_COLOR).fill(color)).map(
  (color, index) => ({
    color,
    left: `${(index * 37) % 100}%` as const,
    driftX: ((index * 53) % 120) - 60,
    rotation: `${((index * 211) % 1080) - 540}deg`,
    delayMs: (index * 173) % 700,
    durationMs: 1700 + ((index * 389) % 1100),
  }),
);

/** Falls once over its parent when it mounts. It takes no touches, and respects reduced motion. */
export function Confetti(): ReactNode {
  const colors = useColors();
  const { height } = useWindowDimensions();
  if (useReducedMotion()) return null;

  return (
    <View aria-hidden style={styles.overlay}>
      {PIECES.map(({ color, left, driftX, rotation, delayMs, durationMs }, index) => (
        <Animated.View
          key={index}
          style={[
            styles.piece,
            {
              left,
              backgroundColor: colors[color],
              animationName: {
                from: { transform: [{ translateX: 0 }, { translateY: 0 }, { rotate: '0deg' }] },
                to: {
                  transform: [{ translateX: driftX }, { translateY: height * 1.1 }, { rotate: rotation }],
                },
              },
              animationDelay: delayMs,
              animationDuration: durationMs,
              animationTimingFunction: 'ease-in',
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  piece: { position: 'absolute', top: -20, width: 9, height: 15, borderRadius: 3 },
});
