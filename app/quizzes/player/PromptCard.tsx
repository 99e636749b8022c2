import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RADIUS, SPACING } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';

interface PromptCardProps {
  quizTitle: string;
  /** Sits on the card's top edge. */
  picture: ReactNode;
  pictureSize: number;
  children: ReactNode;
}

export function PromptCard({ quizTitle, picture, pictureSize, children }: PromptCardProps): ReactNode {
  const styles = useStyles();
  const overhang = pictureSize / 2;
  return (
    <View style={[styles.card, { marginTop: overhang }]}>
      <View style={{ marginTop: -overhang }}>{picture}</View>
      <AppText variant="secondaryStrong" color="secondary" isCentered>
        {quizTitle}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    alignItems: 'center',
    gap: SPACING.xs + 2,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.gutter,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
}));
