import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { SPACING } from '@/constants/theme';
import { COMMENT_PRESETS } from '@/domain/comments/presets';
import { useIsWideWindow } from '@/hooks/useIsWideWindow';

/** Scrolls on a phone. It wraps on a tablet, where scrolling would cut a chip at the column's edge. */
export function CommentPresets({ onSelect }: { onSelect: (text: string) => void }): ReactNode {
  const isWide = useIsWideWindow();
  const chips = COMMENT_PRESETS.map(({ text, pictureId }) => (
    <Chip key={text} label={text} pictureId={pictureId} background="yellow" onPress={() => onSelect(text)} />
  ));
  if (isWide) return <View style={styles.wrapped}>{chips}</View>;
  return (
    <View style={styles.fullBleed}>
      <ChipRow>{chips}</ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  fullBleed: { marginHorizontal: -SPACING.gutter },
});
