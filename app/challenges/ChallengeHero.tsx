import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { useTimeLeft } from '@/components/challenges/useTimeLeft';
import { AppText } from '@/components/ui/AppText';
import { Picture } from '@/components/ui/Picture';
import { StatusPill, type StatusPillProps } from '@/components/ui/StatusPill';
import { RADIUS, SPACING } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';
import type { Challenge } from '@/domain/challenges/challenge';

const STATE_PILLS: Record<Exclude<Challenge['state'], 'open'>, StatusPillProps> = {
  scheduled: { label: 'Scheduled', icon: 'calendar', tint: 'blue' },
  pending: { label: 'Being checked', icon: 'time', tint: 'yellow' },
  rejected: { label: 'Not shared', icon: 'close-circle', tint: 'pink' },
  judging: { label: 'Picking a winner', icon: 'eye', tint: 'blue' },
  closed: { label: 'Finished', icon: 'flag', tint: 'green' },
};

function Countdown({ closesAt }: Pick<Challenge, 'closesAt'>): ReactNode {
  return (
    <View role="timer">
      <StatusPill label={useTimeLeft(closesAt)} icon="hourglass" tint="yellow" />
    </View>
  );
}

/** The live countdown of an open challenge, or else its state. */
export function ChallengeStatus({ challenge: { state, closesAt } }: { challenge: Challenge }): ReactNode {
  return state === 'open' ? <Countdown closesAt={closesAt} /> : <StatusPill {...STATE_PILLS[state]} />;
}

interface ChallengeHeroProps extends Pick<Challenge, 'prompt' | 'pictureId' | 'author'> {
  status: ReactNode;
}

/** The prompt as children see it. The editor shows the same card as its preview. */
export function ChallengeHero({ prompt, pictureId, author, status }: ChallengeHeroProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.hero}>
      <View style={[styles.blob, styles.topBlob]} />
      <View style={[styles.blob, styles.bottomBlob]} />
      <Picture pictureId="sparkles" size={32} style={styles.sparkles} />
      <Picture pictureId={pictureId} size={84} />
      <AppText role="heading" variant="title" color="textInverse" isCentered>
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
      <View>{status}</View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  hero: {
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.gutter,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.secondary,
    overflow: 'hidden',
  },
  blob: { position: 'absolute', borderRadius: RADIUS.pill, backgroundColor: colors.secondaryShade },
  topBlob: { top: -70, right: -50, width: 190, height: 190 },
  bottomBlob: { bottom: -50, left: -40, width: 130, height: 130 },
  sparkles: { position: 'absolute', top: SPACING.xl, left: '20%' },
  author: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  authorName: { flexShrink: 1 },
}));
