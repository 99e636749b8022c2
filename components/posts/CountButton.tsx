import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, RADIUS, SIZES, SPACING } from '@/constants/theme';
import { useColors } from '@/context/ThemeContext';

import { AppText } from '../ui/AppText';
import { Touchable, type TouchableProps } from '../ui/Touchable';

interface CountButtonProps extends Omit<TouchableProps, 'style'> {
  count: number;
  color?: ColorName;
  background?: ColorName;
}

/** A pill under a post, with an icon (`children`) and a number. */
export function CountButton({
  count,
  color = 'text',
  background = 'surface',
  children,
  ...touchableProps
}: CountButtonProps): ReactNode {
  return (
    <Touchable style={[styles.button, { backgroundColor: useColors()[background] }]} {...touchableProps}>
      {children}
      <AppText variant="secondaryStrong" color={color}>
        {count}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
  },
});
