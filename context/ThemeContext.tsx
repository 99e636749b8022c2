import { colord } from 'colord';
import { StyleSheet } from 'react-native';

import { COLORS, type Colors } from '@/constants/theme';

import { useAccessibility } from './AccessibilityContext';

/** Mixes each channel toward the color's luma, which keeps its brightness and so its contrast. */
function reduceSaturation(color: string): string {
  const { r, g, b, a } = colord(color).toRgb();
  const luma = 0.299 * r + 0.587 * g + 0.114 * b;
  return colord({ r: (r + luma) / 2, g: (g + luma) / 2, b: (b + luma) / 2, a }).toHex();
}

const LOW_SATURATION_COLORS = Object.fromEntries(
  Object.entries(COLORS).map(([name, color]) => [name, reduceSaturation(color)]),
) as Colors;

/** Returns the color tokens, adjusted to the accessibility settings. */
export function useColors(): Colors {
  return useAccessibility().settings.isLowSaturation ? LOW_SATURATION_COLORS : COLORS;
}

/** `StyleSheet.create` for styles that use colors. Returns a hook; each palette's sheet is built once. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const standardStyles = StyleSheet.create(buildStyles(COLORS));
  let lowSaturationStyles: Styles | undefined;
  const getLowSaturationStyles = (): Styles =>
    (lowSaturationStyles ??= StyleSheet.create(buildStyles(LOW_SATURATION_COLORS)));

  return function useStyles() {
    return useAccessibility().settings.isLowSaturation ? getLowSaturationStyles() : standardStyles;
  };
}
