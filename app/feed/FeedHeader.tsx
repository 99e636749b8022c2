import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

/** Stacks what scrolls above a feed's first card. */
export function FeedHeader({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.header}>{children}</View>;
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingVertical: SPACING.xs + 2 },
});
