import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Gradient } from '@/components/ui/Gradient';
import { Picture } from '@/components/ui/Picture';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';

import { CATALOGUE_KIND_IDS, CATALOGUE_KINDS } from './catalogueKinds';

/** The 2×2 grid that opens each kind's list. */
export function KindTiles(): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={styles.grid}>
      {CATALOGUE_KIND_IDS.map((kind) => {
        const { title, subtitle, gradient, pictureId, accentPictureId } = CATALOGUE_KINDS[kind];
        return (
          <Touchable
            key={kind}
            label={title}
            accessibilityHint={subtitle}
            onPress={() => navigation.navigate('Catalogue', { kind })}
            style={styles.tile}
          >
            <Gradient name={gradient} style={styles.face}>
              <Picture pictureId={accentPictureId} size={36} style={styles.accent} />
              <Picture pictureId={pictureId} size={88} style={styles.picture} />
              <AppText variant="heading">{title}</AppText>
              <AppText variant="caption">{subtitle}</AppText>
            </Gradient>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  tile: { flexGrow: 1, flexBasis: '40%' },
  face: { flexGrow: 1, padding: SPACING.md, borderRadius: RADIUS.card },
  accent: { position: 'absolute', top: SPACING.lg, left: SPACING.sm + 2 },
  picture: { alignSelf: 'flex-end', marginBottom: SPACING.md, transform: [{ rotate: '6deg' }] },
});
