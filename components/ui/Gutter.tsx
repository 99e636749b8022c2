import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/theme';

/** Stacks its children inside the screen's side margins. */
export function Gutter({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[styles.gutter, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  gutter: { gap: SPACING.md, paddingHorizontal: SPACING.gutter },
});
