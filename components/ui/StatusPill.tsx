import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, TINT_FOREGROUNDS, type TintName } from '@/constants/theme';
import { useColors } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface StatusPillProps {
  label: string;
  icon: IconName;
  tint: TintName;
  isCentered?: boolean;
}

/** A short, read-only status such as "Being checked". */
export function StatusPill({ label, icon, tint, isCentered }: StatusPillProps): ReactNode {
  return (
    <View style={[styles.pill, isCentered && styles.centered, { backgroundColor: useColors()[tint] }]}>
      <Icon name={icon} size={15} color={TINT_FOREGROUNDS[tint]} />
      <AppText variant="captionStrong" color={TINT_FOREGROUNDS[tint]} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: SPACING.xs + 2,
    borderRadius: RADIUS.pill,
  },
  centered: { alignSelf: 'center' },
  label: { flexShrink: 1 },
});
