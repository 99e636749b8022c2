import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { type ColorName, MAX_FONT_SCALE, type TextVariant, TYPOGRAPHY } from '@/constants/theme';
import { useAccessibility } from '@/context/AccessibilityContext';
import { useColors } from '@/context/ThemeContext';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

/** The only text component: it applies the font, the palette and the uppercase setting. */
export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();
  const { isUppercase } = useAccessibility().settings;
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isUppercase && styles.uppercase,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  uppercase: { textTransform: 'uppercase' },
});
