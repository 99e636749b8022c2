import { colord } from 'colord';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { createStyles, useColors } from '@/context/ThemeContext';
import type { NamedColor } from '@/domain/artwork/palette';

/** A color brighter than this, from 0 to 1, needs a gray edge on a white panel. */
const PALE_BRIGHTNESS = 0.86;
const SWATCHES_PER_ROW = 6;

interface SwatchProps extends NamedColor {
  isSelected: boolean;
  onSelect: (color: string) => void;
}

export function Swatch({ name, color, isSelected, onSelect }: SwatchProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isPale = colord(color).brightness() > PALE_BRIGHTNESS;
  return (
    <Touchable
      label={name}
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect(color)}
      style={[styles.ring, isSelected && { borderColor: isPale ? colors.textSecondary : color }]}
    >
      <View
        style={[styles.disc, { backgroundColor: color, borderColor: isPale ? colors.borderStrong : color }]}
      />
    </Touchable>
  );
}

interface SwatchGridProps {
  namedColors: NamedColor[];
  selectedColor: string | null;
  onSelect: (color: string) => void;
}

export function SwatchGrid({ namedColors, selectedColor, onSelect }: SwatchGridProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.grid}>
      {namedColors.map((namedColor) => (
        <View key={namedColor.color} style={styles.cell}>
          <Swatch {...namedColor} isSelected={namedColor.color === selectedColor} onSelect={onSelect} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  ring: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    padding: 2,
    borderRadius: RADIUS.pill,
    borderWidth: 2.5,
    borderColor: colors.transparent,
  },
  disc: { flex: 1, borderRadius: RADIUS.pill, borderWidth: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xs },
  cell: { width: `${Math.floor(1000 / SWATCHES_PER_ROW) / 10}%`, alignItems: 'center' },
}));
