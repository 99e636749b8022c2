import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { type ColorName, RADIUS } from '@/constants/theme';
import { useColors } from '@/context/ThemeContext';

/** A wave that fills its parent's width, with its flat side at the bottom. */
export function Wave({ color, height }: { color: ColorName; height: number }): ReactNode {
  return (
    <Svg width="100%" height={height} viewBox="0 0 390 60" preserveAspectRatio="none" aria-hidden>
      <Path
        d="M0 22C45 52 95 52 150 28C205 4 250 6 295 22C335 36 365 30 390 14V61H0Z"
        fill={useColors()[color]}
      />
    </Svg>
  );
}

/** The corner blobs and bottom wave of a full-color screen. */
export function Backdrop({ color }: { color: ColorName }): ReactNode {
  const fill = { backgroundColor: useColors()[color] };
  return (
    <View style={styles.backdrop}>
      <View style={[styles.topBlob, fill]} />
      <View style={[styles.sideBlob, fill]} />
      <Wave color={color} height={56} />
      <View style={[styles.base, fill]} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  topBlob: { position: 'absolute', top: -70, right: -70, width: 260, height: 260, borderRadius: RADIUS.pill },
  sideBlob: {
    position: 'absolute',
    top: '42%',
    left: -70,
    width: 120,
    height: 120,
    borderRadius: RADIUS.pill,
  },
  base: { height: 110, marginTop: -1 },
});
