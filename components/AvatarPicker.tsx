import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';
import { AVATAR_IDS, type AvatarId } from '@/domain/accounts/avatars';
import { getPictureLabel } from '@/domain/pictures';

import { Avatar } from './Avatar';
import { Touchable } from './ui/Touchable';

interface AvatarPickerProps {
  selectedId: AvatarId;
  onSelect: (avatarId: AvatarId) => void;
  /** One row, for a parent that scrolls horizontally. */
  isSingleRow?: boolean;
}

export function AvatarPicker({ selectedId, onSelect, isSingleRow }: AvatarPickerProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Avatar" style={[styles.options, !isSingleRow && styles.wrapped]}>
      {AVATAR_IDS.map((avatarId) => (
        <Touchable
          key={avatarId}
          label={getPictureLabel(avatarId)}
          role="radio"
          aria-checked={avatarId === selectedId}
          onPress={() => onSelect(avatarId)}
          style={[styles.option, avatarId === selectedId && styles.selected]}
        >
          <Avatar avatarId={avatarId} size={48} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  options: { flexDirection: 'row', gap: SPACING.xs },
  wrapped: { flexWrap: 'wrap', justifyContent: 'center' },
  option: { padding: 2, borderRadius: RADIUS.pill, borderWidth: 3, borderColor: colors.transparent },
  selected: { borderColor: colors.primary },
}));
