import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { AppText } from '@/components/ui/AppText';
import { Picture } from '@/components/ui/Picture';
import { StatusPill, type StatusPillProps } from '@/components/ui/StatusPill';
import { RADIUS, SPACING } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';
import type { Challenge } from '@/domain/challenges/challenge';
import { useIsWideWindow } from '@/hooks/useIsWideWindow';

interface ChallengeHeroProps extends Pick<Challenge, 'prompt' | 'pictureId' | 'author'> {
  status: StatusPillProps;
}

/** The prompt as children see it. The editor shows the same card as its preview. */
export function ChallengeHero({ prompt, pictureId, author, status }: ChallengeHeroProps): ReactNode {
  const styles = useStyles();
  const isWide = useIsWideWindow();
  return (
    <View style={styles.hero}>
      <View style={[styles.blob, styles.topBlob]} />
      <View style={[styles.blob, styles.bottomBlob]} />
      <Picture pictureId="sparkles" size={32} style={styles.sparkles} />
      <Picture pictureId={pictureId} size={isWide ? 128 : 84} />
      <AppText role="heading" variant={isWide ? 'display' : 'title'} color="textInverse" isCentered>
        {prompt}
      </AppText>
      {author && (
        <View style={styles.author}>
          <Avatar avatarId={author.avatarId} isCreator size={32} />
          <AppText variant="secondaryStrong" color="textInverse" style={styles.authorName}>
            From {author.username}
          </AppText>
        </View>
      )}
      <StatusPill isCentered {...status} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.gutter,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.secondary,
    overflow: 'hidden',
  },
  blob: { position: 'absolute', backgroundColor: colors.secondaryShade },
  topBlob: { top: 0, right: 0, width: 130, height: 130, borderBottomLeftRadius: 130 },
  bottomBlob: { bottom: 0, left: 0, width: 84, height: 84, borderTopRightRadius: 84 },
  sparkles: { position: 'absolute', top: SPACING.xl, left: '20%' },
  author: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  authorName: { flexShrink: 1 },
}));
