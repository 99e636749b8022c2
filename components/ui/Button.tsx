import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { SIZES, SPACING } from '@/constants/theme';
import { useColors } from '@/context/ThemeContext';
import type { PictureId } from '@/domain/pictures';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Picture } from './Picture';
import { RaisedTile, TILE_TONES, type TileTone } from './RaisedTile';

interface ButtonProps {
  label: string;
  onPress: () => void;
  tone?: TileTone;
  size?: 'regular' | 'small';
  icon?: IconName;
  pictureId?: PictureId;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  tone = 'primary',
  size = 'regular',
  icon,
  pictureId,
  isLoading = false,
  disabled,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const textColor = TILE_TONES[tone].text;
  return (
    <RaisedTile
      label={label}
      tone={tone}
      onPress={isLoading ? undefined : onPress}
      aria-busy={isLoading}
      disabled={disabled}
      style={style}
      contentStyle={[styles.content, styles[size]]}
    >
      {isLoading && <ActivityIndicator aria-label="Loading" color={colors[textColor]} />}
      {!isLoading && icon && <Icon name={icon} color={textColor} size={20} />}
      {!isLoading && pictureId && <Picture pictureId={pictureId} size={24} />}
      <AppText
        variant={size === 'small' ? 'secondaryStrong' : 'button'}
        color={textColor}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </RaisedTile>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', gap: SPACING.sm, paddingVertical: SPACING.xs },
  regular: { minHeight: SIZES.control - SIZES.edge, paddingHorizontal: SPACING.lg },
  small: { paddingHorizontal: SPACING.md },
  label: { flexShrink: 1 },
});
