import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, SIZES, SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  color?: ColorName;
  disabled?: boolean;
}

export function TextButton({ label, icon, color = 'primaryText', ...props }: TextButtonProps): ReactNode {
  return (
    <Touchable label={label} style={styles.button} {...props}>
      {icon && <Icon name={icon} color={color} size={20} />}
      <AppText variant="bodyStrong" color={color} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  label: { flexShrink: 1 },
});
