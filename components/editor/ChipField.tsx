import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from '../ui/AppText';
import { FieldError } from '../ui/FieldError';

/** A labeled choice between chips. */
export function ChipField({
  label,
  error,
  children,
}: {
  label: string;
  error?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View role="group" aria-label={label} style={styles.field}>
      <AppText variant="secondaryStrong">{label}</AppText>
      <FieldError message={error} />
      <View style={styles.chips}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs + 2 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
