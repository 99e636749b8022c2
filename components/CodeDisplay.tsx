import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';

import { AppText } from './ui/AppText';

/** A sign-in or recovery code, large enough to copy by hand. */
export function CodeDisplay({ caption, code }: { caption: string; code: string }): ReactNode {
  return (
    <View style={useStyles().box}>
      <AppText variant="bodyStrong" isCentered>
        {caption}
      </AppText>
      <AppText variant="title" color="primaryText" isCentered selectable>
        {code}
      </AppText>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    gap: SPACING.xs,
    paddingVertical: SPACING.lg,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.primaryTint,
  },
}));
