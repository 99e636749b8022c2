import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ChipRow } from '@/components/ui/Chip';
import { SPACING } from '@/constants/theme';

/** A row of choices that scrolls to the edges of a padded screen. */
export function ChoiceRow({ label, children }: { label?: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      {label !== undefined && <AppText variant="secondaryStrong">{label}</AppText>}
      <View style={styles.fullBleed}>
        <ChipRow>{children}</ChipRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  fullBleed: { marginHorizontal: -SPACING.gutter },
});
