import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Avatar } from '@/components/Avatar';
import { Wave } from '@/components/ui/Backdrop';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Gutter } from '@/components/ui/Gutter';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Username } from '@/components/Username';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { createStyles, useColors } from '@/context/ThemeContext';
import { AVATAR_TINTS, type AvatarId } from '@/domain/accounts/avatars';
import { BADGE_IDS, type BadgeId, BADGES } from '@/domain/accounts/badges';
import type { Author } from '@/domain/accounts/schema';

const AVATAR_SIZE = 112;
const COVER_HEIGHT = 136;

/** Continues the cover's color behind the status bar. */
export function ProfileFrame({ avatarId, children }: { avatarId: AvatarId; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen isFullWidth background={AVATAR_TINTS[avatarId]}>
      <View style={styles.content}>{children}</View>
      <View style={[styles.bottomInset, { height: bottom }]} />
    </Screen>
  );
}

interface ProfileHeaderProps {
  author: Author;
  badges: BadgeId[];
  hasBackButton: boolean;
  rightAction: ReactNode;
  onOpenBadges: () => void;
  /** Adds the edit button to the avatar. */
  onEditAvatar?: () => void;
  /** Shown between the name and the badges. */
  children: ReactNode;
}

export function ProfileHeader({
  author,
  badges,
  hasBackButton,
  rightAction,
  onOpenBadges,
  onEditAvatar,
  children,
}: ProfileHeaderProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={[styles.cover, { backgroundColor: colors[AVATAR_TINTS[author.avatarId]] }]}>
        <View style={styles.actions}>
          <View>
            {hasBackButton && (
              <IconButton
                label="Back"
                icon="chevron-back"
                background="background"
                onPress={() => navigation.goBack()}
              />
            )}
          </View>
          {rightAction}
        </View>
        <View style={styles.wave}>
          <Wave color="background" height={36} />
        </View>
      </View>
      <View style={styles.avatar}>
        <Avatar avatarId={author.avatarId} isCreator={author.isCreator} size={AVATAR_SIZE} />
        {onEditAvatar && (
          <View style={styles.editButton}>
            <IconButton
              label="Change avatar"
              icon="pencil"
              color="primaryText"
              background="primaryTint"
              onPress={onEditAvatar}
            />
          </View>
        )}
      </View>
      <Gutter style={styles.details}>
        <Username username={author.username} role="heading" variant="title" isCentered />
        {children}
      </Gutter>
      {badges.length > 0 && (
        <ChipRow>
          {BADGE_IDS.filter((badgeId) => badges.includes(badgeId)).map((badgeId) => (
            <Chip
              key={badgeId}
              label={BADGES[badgeId].label}
              pictureId={BADGES[badgeId].pictureId}
              background={BADGES[badgeId].tint}
              onPress={onOpenBadges}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  content: { flex: 1, backgroundColor: colors.background },
  bottomInset: { position: 'absolute', top: '100%', width: '100%', backgroundColor: colors.background },
  header: { gap: SPACING.md, paddingBottom: SPACING.sm },
  cover: { height: COVER_HEIGHT, justifyContent: 'space-between' },
  actions: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.sm,
  },
  wave: { marginBottom: -1 },
  avatar: {
    alignSelf: 'center',
    marginTop: -AVATAR_SIZE,
    marginBottom: -SPACING.sm,
    padding: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.background,
  },
  editButton: {
    position: 'absolute',
    left: -SPACING.md,
    bottom: 0,
    padding: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.background,
  },
  details: { width: '100%', maxWidth: SIZES.maxContentWidth, alignSelf: 'center' },
}));
