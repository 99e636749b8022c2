import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';

interface CardProps extends ViewProps {
  /** Lets pictures and rows reach the card's edges. */
  isFullBleed?: boolean;
}

export function Card({ isFullBleed, style, ...viewProps }: CardProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, isFullBleed ? styles.fullBleed : styles.padded, style]} {...viewProps} />;
}

const useStyles = createStyles((colors) => ({
  card: {
    borderRadius: RADIUS.card,
    borderWidth: SIZES.border,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  fullBleed: { overflow: 'hidden' },
}));
