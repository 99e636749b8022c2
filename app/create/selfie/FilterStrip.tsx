import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ChipRow } from '@/components/ui/Chip';
import { Picture } from '@/components/ui/Picture';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';
import { SELFIE_FILTERS, type SelfieFilterId } from '@/domain/selfie/filters';

import type { Analysis } from './useFilterPage';

const PREVIEW_SIZE = 72;

interface FilterStripProps {
  /** A filter without a preview shows its icon. */
  previews: Analysis['previews'];
  selectedId: SelfieFilterId;
  onSelect: (filterId: SelfieFilterId) => void;
}

export function FilterStrip({ previews, selectedId, onSelect }: FilterStripProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Filters">
      <ChipRow>
        {SELFIE_FILTERS.map(({ id, label, icon }) => {
          const uri = previews.find(({ filterId }) => filterId === id)?.uri;
          const isSelected = id === selectedId;
          return (
            <Touchable
              key={id}
              label={label}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(id)}
              style={styles.filter}
            >
              <View style={[styles.outline, isSelected && styles.selected]}>
                <View style={styles.preview}>
                  {uri ? (
                    // Previews hold the child's photo, which stays out of the disk cache.
                    <Image source={{ uri }} cachePolicy="none" accessibilityLabel="" style={styles.photo} />
                  ) : (
                    <Picture pictureId={icon} size={44} />
                  )}
                </View>
              </View>
              <AppText variant="captionStrong" color={isSelected ? 'primaryText' : 'textSecondary'}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </ChipRow>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  filter: { alignItems: 'center', gap: 2 },
  outline: { padding: 2, borderRadius: RADIUS.card, borderWidth: 3, borderColor: colors.transparent },
  selected: { borderColor: colors.primary },
  preview: {
    width: PREVIEW_SIZE,
    height: PREVIEW_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card - SPACING.xs,
    backgroundColor: colors.peach,
    overflow: 'hidden',
  },
  photo: { width: PREVIEW_SIZE, height: PREVIEW_SIZE },
}));
