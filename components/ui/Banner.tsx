import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, TINT_FOREGROUNDS, type TintName } from '@/constants/theme';
import { useColors } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BannerProps {
  icon: IconName;
  tint: TintName;
  title: string;
  message?: string;
  /** Shown under the text, such as a progress bar. */
  children?: ReactNode;
}

export function Banner({ icon, tint, title, message, children }: BannerProps): ReactNode {
  return (
    <View role="status" style={[styles.banner, { backgroundColor: useColors()[tint] }]}>
      <Icon name={icon} color={TINT_FOREGROUNDS[tint]} />
      <View style={styles.content}>
        <AppText variant="secondary">
          <AppText variant="secondaryStrong">{title}</AppText>
          {!!message && ` ${message}`}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
  },
  content: { flex: 1, gap: SPACING.sm },
});
