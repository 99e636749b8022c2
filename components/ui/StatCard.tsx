import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface StatCardProps {
  value: number;
  label: string;
  onPress?: () => void;
}

/** An outlined statistic. Cards share their row's width equally. */
export function StatCard({ value, label, onPress }: StatCardProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      <AppText variant="heading">{value}</AppText>
      <AppText variant="caption" color="textSecondary" isCentered>
        {label}
      </AppText>
    </>
  );
  return onPress ? (
    <Touchable label={`${value} ${label}`} onPress={onPress} style={styles.card}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.card}>
      {content}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: SIZES.border,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
