import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './ui/AppText';
import { Button } from './ui/Button';
import { PictureCircle } from './ui/PictureCircle';
import { Sheet } from './ui/Sheet';

const SAFETY_RULES = [
  { pictureId: 'heartHands', tint: 'pink', title: 'Be kind', detail: 'Say things you’d like to hear.' },
  {
    pictureId: 'lock',
    tint: 'blue',
    title: 'Keep private things private',
    detail: 'No real names, schools, addresses or phone numbers.',
  },
  {
    pictureId: 'shield',
    tint: 'green',
    title: 'Tell a grown-up',
    detail: 'If something feels wrong, report it and tell someone you trust.',
  },
] as const;

interface SafetyReminderSheetProps {
  onConfirm: () => void;
  onClose: () => void;
}

export function SafetyReminderSheet({ onConfirm, onClose }: SafetyReminderSheetProps): ReactNode {
  return (
    <Sheet isVisible title="Before you share" onClose={onClose}>
      {SAFETY_RULES.map(({ pictureId, tint, title, detail }) => (
        <View key={title} accessible style={styles.rule}>
          <PictureCircle pictureId={pictureId} tint={tint} size={56} />
          <View style={styles.text}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="secondary" color="textSecondary">
              {detail}
            </AppText>
          </View>
        </View>
      ))}
      <Button label="Got it!" onPress={onConfirm} style={styles.button} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rule: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  button: { marginTop: SPACING.sm },
});
