import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';
import { AVATAR_TINTS, type AvatarId } from '@/domain/accounts/avatars';

import { Icon } from './ui/Icon';
import { PictureCircle } from './ui/PictureCircle';

interface AvatarProps {
  avatarId: AvatarId;
  size: number;
  /** Adds the verified badge. */
  isCreator?: boolean;
}

export function Avatar({ avatarId, size, isCreator }: AvatarProps): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <PictureCircle pictureId={avatarId} tint={AVATAR_TINTS[avatarId]} size={size} />
      {isCreator && (
        <View role="img" aria-label="Verified creator" style={styles.badge}>
          <Icon name="checkmark-circle" color="info" size={Math.max(18, size * 0.3)} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    position: 'absolute',
    right: -3,
    bottom: -3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.background,
  },
}));
