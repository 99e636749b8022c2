import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PictureCircle } from '@/components/ui/PictureCircle';
import { Sheet } from '@/components/ui/Sheet';
import { DISABLED_OPACITY, SPACING } from '@/constants/theme';
import { BADGE_IDS, type BadgeId, BADGES } from '@/domain/accounts/badges';

const BADGE_GOALS: Record<BadgeId, string> = {
  challengeWinner: 'Win a challenge',
  tenPosts: 'Share 10 creations',
  firstPost: 'Share a creation',
  firstChallenge: 'Enter a challenge',
  firstQuiz: 'Finish a quiz',
  firstGame: 'Finish a game or a puzzle',
  firstGroup: 'Start a Group',
  firstComment: 'Write a comment',
};

function BadgeRow({ badgeId, isEarned }: { badgeId: BadgeId; isEarned: boolean }): ReactNode {
  const { label, pictureId, tint } = BADGES[badgeId];
  return (
    <View accessible style={styles.row}>
      <View style={!isEarned && styles.unearned}>
        <PictureCircle pictureId={pictureId} tint={tint} size={52} />
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {BADGE_GOALS[badgeId]}
        </AppText>
      </View>
      <View role="img" aria-label={isEarned ? 'Earned' : 'Not earned yet'}>
        <Icon
          name={isEarned ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={isEarned ? 'success' : 'borderStrong'}
        />
      </View>
    </View>
  );
}

interface BadgesSheetProps {
  earnedIds: BadgeId[];
  /** Also lists the badges that are still to earn. */
  showsUnearned: boolean;
  onClose: () => void;
}

export function BadgesSheet({ earnedIds, showsUnearned, onClose }: BadgesSheetProps): ReactNode {
  const unearnedIds = showsUnearned ? BADGE_IDS.filter((badgeId) => !earnedIds.includes(badgeId)) : [];
  return (
    <Sheet isVisible title="Badges" onClose={onClose}>
      {[...earnedIds, ...unearnedIds].map((badgeId) => (
        <BadgeRow key={badgeId} badgeId={badgeId} isEarned={earnedIds.includes(badgeId)} />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  unearned: { opacity: DISABLED_OPACITY },
});
