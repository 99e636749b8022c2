import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DraftPreview } from '@/components/drafts/DraftPreview';
import { Picture } from '@/components/ui/Picture';
import { RADIUS, SPACING } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';
import type { Draft } from '@/domain/drafts/schema';

/** The draft on a mat, as the Publish screens show it. */
export function FramedPreview({ draft }: { draft: Draft }): ReactNode {
  const styles = useStyles();
  return (
    <View role="img" accessible aria-label="Preview" style={styles.mat}>
      <Picture pictureId="sparkles" size={40} style={styles.sparkles} />
      <Picture pictureId="palette" size={44} style={styles.palette} />
      <View style={styles.picture}>
        <DraftPreview draft={draft} detail="artwork" />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  mat: {
    alignItems: 'center',
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.peach,
  },
  picture: {
    width: '66%',
    borderRadius: RADIUS.control,
    backgroundColor: colors.background,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  sparkles: { position: 'absolute', top: SPACING.lg, right: SPACING.md },
  palette: { position: 'absolute', bottom: SPACING.lg, left: SPACING.md },
}));
