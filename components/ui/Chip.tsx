import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { type ColorName, RADIUS, SIZES, SPACING } from '@/constants/theme';
import { createStyles, useColors } from '@/context/ThemeContext';
import type { PictureId } from '@/domain/pictures';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Picture } from './Picture';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip a checkbox; omitted for a chip that only performs an action. */
  isSelected?: boolean;
  pictureId?: PictureId;
  icon?: IconName;
  background?: ColorName;
}

export function Chip({
  label,
  onPress,
  isSelected,
  pictureId,
  icon,
  background = 'surface',
}: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: useColors()[background] }, isSelected && styles.selected]}
    >
      {pictureId && <Picture pictureId={pictureId} size={22} />}
      {icon && <Icon name={icon} size={18} />}
      <AppText variant="secondaryStrong">{label}</AppText>
    </Touchable>
  );
}

/** A row of chips that scrolls to the screen's edges. Its parent has no horizontal padding. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  chip: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: SIZES.border,
    borderColor: colors.transparent,
  },
  selected: { backgroundColor: colors.primaryTint, borderColor: colors.primary },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
}));
