import * as Haptics from 'expo-haptics';
import type { ReactNode } from 'react';
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type ColorName, DISABLED_OPACITY, RADIUS, SIZES } from '@/constants/theme';
import { useColors } from '@/context/ThemeContext';

import type { TouchableProps } from './Touchable';

export const TILE_TONES = {
  primary: { fill: 'primary', border: 'primary', edge: 'primaryEdge', text: 'text' },
  secondary: { fill: 'secondary', border: 'secondary', edge: 'secondaryEdge', text: 'textInverse' },
  success: { fill: 'success', border: 'success', edge: 'successEdge', text: 'textInverse' },
  danger: { fill: 'danger', border: 'danger', edge: 'dangerEdge', text: 'textInverse' },
  neutral: { fill: 'background', border: 'border', edge: 'borderStrong', text: 'text' },
  caution: { fill: 'background', border: 'border', edge: 'borderStrong', text: 'danger' },
  selected: { fill: 'primaryTint', border: 'primary', edge: 'primary', text: 'text' },
  correct: { fill: 'green', border: 'success', edge: 'success', text: 'text' },
  incorrect: { fill: 'pink', border: 'danger', edge: 'danger', text: 'text' },
} as const satisfies Record<string, Record<'fill' | 'border' | 'edge' | 'text', ColorName>>;

export type TileTone = keyof typeof TILE_TONES;

interface RaisedTileProps extends TouchableProps {
  tone?: TileTone;
  /** Lays out the children; `style` positions the tile itself. */
  contentStyle?: StyleProp<ViewStyle>;
}

/** A control with a bottom edge that presses down: the base of buttons and answer tiles. */
export function RaisedTile({
  label,
  role = 'button',
  tone = 'neutral',
  style,
  contentStyle,
  children,
  ...pressableProps
}: RaisedTileProps): ReactNode {
  const colors = useColors();
  const { fill, border, edge } = TILE_TONES[tone];
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPressIn={() => void Haptics.selectionAsync()}
      // Android otherwise applies the opacity to each child, and the edge shows through the face.
      needsOffscreenAlphaCompositing={pressableProps.disabled === true}
      style={[styles.tile, pressableProps.disabled && styles.disabled, style]}
      {...pressableProps}
    >
      {({ pressed }) => (
        <>
          <View style={[styles.edge, { backgroundColor: colors[edge] }]} />
          <View
            style={[
              styles.face,
              { backgroundColor: colors[fill], borderColor: colors[border] },
              pressed && styles.pressed,
              contentStyle,
            ]}
          >
            {children}
          </View>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: { paddingBottom: SIZES.edge },
  edge: { position: 'absolute', top: SIZES.edge, right: 0, bottom: 0, left: 0, borderRadius: RADIUS.control },
  face: {
    flexGrow: 1,
    minHeight: SIZES.touchTarget - SIZES.edge,
    borderRadius: RADIUS.control,
    borderWidth: SIZES.border,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { transform: [{ translateY: SIZES.edge - 1 }] },
  disabled: { opacity: DISABLED_OPACITY },
});
