import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FeatureNotice } from '@/components/FeatureNotice';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Card } from '@/components/ui/Card';
import { Gradient } from '@/components/ui/Gradient';
import { Mascot } from '@/components/ui/Mascot';
import { Picture } from '@/components/ui/Picture';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { RADIUS, SPACING } from '@/constants/theme';

/** The rules that a child sees before the camera opens. */
export function SelfieIntroduction(): ReactNode {
  return (
    <>
      <OfflineBanner message="Disguises need the internet." />
      <Gradient name="violet" style={styles.hero}>
        <View style={styles.disguises}>
          <Picture pictureId="crown" size={56} style={styles.leftTilt} />
          <Picture pictureId="divingMask" size={48} style={styles.rightTilt} />
        </View>
        <Mascot pose="cheer" size={150} />
        <View style={styles.disguises}>
          <Picture pictureId="topHat" size={48} style={styles.rightTilt} />
          <Picture pictureId="unicorn" size={56} style={styles.leftTilt} />
        </View>
      </Gradient>
      <Card>
        <SettingsRow
          icon="person"
          tint="peach"
          title="Just you in the picture"
          subtitle="Photos of friends aren’t allowed."
        />
        <SettingsRow
          icon="glasses"
          tint="violet"
          title="Wear a silly disguise"
          subtitle="Your plain photo is never sent."
        />
        <SettingsRow
          icon="home"
          tint="green"
          title="Check behind you"
          subtitle="No names, schools or signs."
        />
      </Card>
      <FeatureNotice feature="sharingSelfies" />
    </>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    maxHeight: 260,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    borderRadius: RADIUS.sheet,
  },
  disguises: { alignItems: 'center', gap: SPACING.xl },
  leftTilt: { transform: [{ rotate: '-14deg' }] },
  rightTilt: { transform: [{ rotate: '12deg' }] },
});
