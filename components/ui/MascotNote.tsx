import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Mascot, type MascotPose } from './Mascot';

export interface MascotNoteProps {
  pose: MascotPose;
  title?: string;
  message?: string;
  tint?: ColorName;
}

/** A short message from Ollo, inline or in a toast. */
export function MascotNote({ pose, title, message, tint = 'yellow' }: MascotNoteProps): ReactNode {
  return (
    <View role="alert" accessible style={[styles.note, { backgroundColor: useColors()[tint] }]}>
      <Mascot pose={pose} size={60} />
      <View style={styles.text}>
        {!!title && <AppText variant="bodyStrong">{title}</AppText>}
        {!!message && <AppText variant={title ? 'secondary' : 'body'}>{message}</AppText>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1 },
});
