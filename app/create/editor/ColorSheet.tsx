import { colord, type HslColor } from 'colord';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';
import { PAINT_COLORS } from '@/domain/artwork/palette';

import { Slider } from './Slider';
import { SwatchGrid } from './Swatch';

const CHANNELS = [
  { channel: 'h', label: 'Color', max: 359 },
  { channel: 's', label: 'Gray to bright', max: 100 },
  { channel: 'l', label: 'Dark to light', max: 100 },
] as const;

interface ColorSheetProps {
  initialColor: string;
  onSelect: (color: string) => void;
  onClose: () => void;
}

function toHex(hsl: HslColor): string {
  return colord(hsl).toHex().toUpperCase();
}

/** On a gray, black or white the hue slider would do nothing, so the mixer starts from a livelier color. */
function getInitialMix(color: string): HslColor {
  const { h, s, l } = colord(color).toHsl();
  return s < 40 || l < 25 || l > 90 ? { h, s: 85, l: 60 } : { h, s, l };
}

export function ColorSheet({ initialColor, onSelect, onClose }: ColorSheetProps): ReactNode {
  const styles = useStyles();
  const [mix, setMix] = useState(() => getInitialMix(initialColor));
  const mixedColor = toHex(mix);
  const selectColor = (color: string): void => {
    onSelect(color);
    onClose();
  };

  return (
    <Sheet isVisible title="Pick a color" onClose={onClose}>
      <SwatchGrid namedColors={PAINT_COLORS} selectedColor={initialColor} onSelect={selectColor} />
      <AppText variant="bodyStrong">Or mix your own</AppText>
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.mixer}>
        <View style={[styles.preview, { backgroundColor: mixedColor }]} />
        <View style={styles.sliders}>
          {CHANNELS.map(({ channel, label, max }) => {
            const getStop = (fraction: number): string => toHex({ ...mix, [channel]: fraction * max });
            return (
              <Slider
                key={channel}
                label={label}
                value={mix[channel] / max}
                color={mixedColor}
                gradient={[
                  getStop(0),
                  getStop(1 / 6),
                  ...[2, 3, 4, 5, 6].map((sixths) => getStop(sixths / 6)),
                ]}
                onChange={(fraction) => setMix({ ...mix, [channel]: fraction * max })}
              />
            );
          })}
        </View>
      </GestureHandlerRootView>
      <Button label="Use my color" onPress={() => selectColor(mixedColor)} />
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  mixer: { flexDirection: 'row', gap: SPACING.lg },
  preview: { width: 72, borderRadius: RADIUS.card, borderWidth: SIZES.border, borderColor: colors.border },
  sliders: { flex: 1 },
}));
