import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GradientTile } from '@/components/GradientTile';
import { Picture } from '@/components/ui/Picture';
import { SPACING } from '@/constants/theme';
import { useIsWideWindow } from '@/hooks/useIsWideWindow';

import { CATALOGUE_KIND_IDS, CATALOGUE_KINDS } from './catalogueKinds';

/** The 2×2 grid that opens each kind's list. */
export function KindTiles(): ReactNode {
  const navigation = useNavigation();
  const isLarge = useIsWideWindow();
  return (
    <View style={styles.grid}>
      {CATALOGUE_KIND_IDS.map((kind) => {
        const { title, subtitle, gradient, pictureId, accentPictureId } = CATALOGUE_KINDS[kind];
        return (
          <GradientTile
            key={kind}
            title={title}
            subtitle={subtitle}
            gradient={gradient}
            accentId={accentPictureId}
            picture={<Picture pictureId={pictureId} size={isLarge ? 150 : 88} style={styles.picture} />}
            isLarge={isLarge}
            onPress={() => navigation.navigate('Catalogue', { kind })}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  picture: { marginBottom: SPACING.sm, transform: [{ rotate: '6deg' }] },
});
