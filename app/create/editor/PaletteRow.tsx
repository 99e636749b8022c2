import { colord } from 'colord';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Touchable } from '@/components/ui/Touchable';
import { SIZES } from '@/constants/theme';
import { useColors } from '@/context/ThemeContext';
import { PAINT_COLORS } from '@/domain/artwork/palette';

import { Swatch } from './Swatch';

const WHEEL_SIZE = 36;
const WHEEL_HUES = Array.from({ length: 24 }, (_, index) => index * 15);

interface PaletteRowProps {
  /** Null while the tool has no color. */
  selectedColor: string | null;
  onSelect: (color: string) => void;
  onOpenPicker: () => void;
}

function ColorWheel({ centerColor }: { centerColor: string | null }): ReactNode {
  const colors = useColors();
  return (
    <Svg width={WHEEL_SIZE} height={WHEEL_SIZE} viewBox="-50 -50 100 100">
      {WHEEL_HUES.map((hue) => (
        <Path
          key={hue}
          d="M0 0V-50A50 50 0 0 1 14 -48Z"
          transform={`rotate(${hue})`}
          fill={colord({ h: hue, s: 95, l: 58 }).toHex()}
        />
      ))}
      {centerColor && <Circle r={31} fill={centerColor} stroke={colors.background} strokeWidth={8} />}
    </Svg>
  );
}

/** As many swatches as fit, then the picker's button, which shows a selected color that the row lacks. */
export function PaletteRow({ selectedColor, onSelect, onOpenPicker }: PaletteRowProps): ReactNode {
  const [swatchCount, setSwatchCount] = useState(7);
  const namedColors = PAINT_COLORS.slice(0, swatchCount);
  const isSelectionInRow = namedColors.some(({ color }) => color === selectedColor);
  return (
    <View
      style={styles.row}
      onLayout={({ nativeEvent }) =>
        setSwatchCount(Math.floor(nativeEvent.layout.width / SIZES.touchTarget) - 1)
      }
    >
      {namedColors.map((namedColor) => (
        <Swatch
          key={namedColor.color}
          {...namedColor}
          isSelected={namedColor.color === selectedColor}
          onSelect={onSelect}
        />
      ))}
      <Touchable label="More colors" onPress={onOpenPicker} style={styles.pickerButton}>
        <ColorWheel centerColor={isSelectionInRow ? null : selectedColor} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  pickerButton: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
