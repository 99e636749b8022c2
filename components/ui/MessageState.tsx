import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Mascot, type MascotPose } from './Mascot';

const MAX_MASCOT_SIZE = 190;

export interface MessageStateProps {
  pose: MascotPose;
  title: string;
  message?: string;
  action?: { label: string; icon?: IconName; onPress: () => void };
  children?: ReactNode;
}

/** Ollo, one line and one action: the empty, error, turned-off and finished states of a screen. */
export function MessageState({ pose, title, message, action, children }: MessageStateProps): ReactNode {
  const styles = useStyles();
  const mascotSize = Math.min(MAX_MASCOT_SIZE, useWindowDimensions().height * 0.19);
  return (
    <View style={styles.container}>
      <View style={styles.halo}>
        <Mascot pose={pose} size={mascotSize} />
      </View>
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      {!!message && (
        <AppText color="textSecondary" isCentered style={styles.message}>
          {message}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  halo: {
    padding: SPACING.lg,
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryTint,
  },
  message: { maxWidth: 320 },
  action: { minWidth: 220, marginTop: SPACING.md },
}));
