import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';
import type { Challenge } from '@/domain/challenges/challenge';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { watchChallenge } from '@/services/challenges';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Mascot } from '../ui/Mascot';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Touchable } from '../ui/Touchable';

import { useTimeLeft } from './useTimeLeft';

const BANNER_HEIGHT = 104;
/** Below this window width, divided by the text scale, the prompt and the mascot are smaller. */
const COMPACT_WIDTH = 370;

function ChallengeBanner({ challenge }: { challenge: Challenge }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const timeLeft = useTimeLeft(challenge.closesAt);
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width / fontScale < COMPACT_WIDTH;
  const mascotSize = isCompact ? 60 : 96;
  const besideMascot = { marginRight: mascotSize };
  return (
    <Touchable
      label={`Daily Challenge: ${challenge.prompt}, ${timeLeft}`}
      onPress={() => navigation.navigate('Challenge')}
      style={[styles.banner, !isCompact && styles.regularBanner]}
    >
      <View style={styles.blob} />
      <View style={[styles.labelRow, !isCompact && besideMascot]}>
        <Icon name="trophy" size={14} color="yellow" />
        <AppText variant="captionStrong" color="yellow" style={styles.label}>
          Daily Challenge · {timeLeft}
        </AppText>
      </View>
      <AppText variant={isCompact ? 'button' : 'heading'} color="textInverse" style={besideMascot}>
        {challenge.prompt}
      </AppText>
      <View style={styles.mascot}>
        <Mascot pose="paint" size={mascotSize} />
      </View>
    </Touchable>
  );
}

/** Today's prompt and countdown. It has no outer margin, and renders nothing when it cannot load. */
export function DailyChallengeBanner(): ReactNode {
  const { data: challenge, error } = useLiveQuery(watchChallenge);
  if (challenge) return <ChallengeBanner challenge={challenge} />;
  if (challenge === null || error) return null;
  return (
    <Skeleton>
      <SkeletonBlock height={BANNER_HEIGHT} borderRadius={RADIUS.card} />
    </Skeleton>
  );
}

const useStyles = createStyles((colors) => ({
  banner: {
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.secondary,
    overflow: 'hidden',
  },
  regularBanner: { minHeight: BANNER_HEIGHT },
  blob: {
    position: 'absolute',
    right: -50,
    bottom: -60,
    width: 170,
    height: 170,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.secondaryShade,
  },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  label: { flexShrink: 1 },
  mascot: { position: 'absolute', right: SPACING.xs, bottom: 0 },
}));
