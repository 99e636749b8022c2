import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';
import { GROUP_ICON_IDS, type GroupIconId } from '@/domain/groups/icons';
import { getPictureLabel } from '@/domain/pictures';

import { GroupIcon } from './GroupIcon';

interface GroupIconPickerProps {
  selectedId: GroupIconId;
  onSelect: (iconId: GroupIconId) => void;
}

/** A row that scrolls to the screen's edges. Its parent has no horizontal padding. */
export function GroupIconPicker({ selectedId, onSelect }: GroupIconPickerProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Group picture"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.row}
    >
      {GROUP_ICON_IDS.map((iconId) => (
        <Touchable
          key={iconId}
          role="radio"
          label={getPictureLabel(iconId)}
          aria-checked={iconId === selectedId}
          style={[styles.ring, iconId === selectedId && styles.selectedRing]}
          onPress={() => onSelect(iconId)}
        >
          <GroupIcon iconId={iconId} size={57} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  row: { paddingHorizontal: SPACING.gutter },
  ring: { padding: 2, borderWidth: 3, borderColor: colors.transparent, borderRadius: RADIUS.pill },
  selectedRing: { borderColor: colors.primary },
}));
