import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Mascot } from '@/components/ui/Mascot';
import { Picture } from '@/components/ui/Picture';
import { ScrollScreen } from '@/components/ui/Screen';
import { RADIUS, SPACING } from '@/constants/theme';
import { useAccount } from '@/context/AccountContext';
import { createStyles } from '@/context/ThemeContext';

import { useIsQuietTime } from './useIsQuietTime';

const MAX_MASCOT_SIZE = 220;

export function QuietHoursScreen(): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isQuietTime = useIsQuietTime();
  const { quietWindow } = useAccount();
  const mascotSize = Math.min(MAX_MASCOT_SIZE, useWindowDimensions().height * 0.2);

  usePreventRemove(isQuietTime, () => {});
  useEffect(() => {
    if (!isQuietTime && isFocused) navigation.goBack();
  }, [isQuietTime, isFocused, navigation]);

  const footer = (
    <>
      <Button
        label="Settings"
        icon="settings"
        tone="neutral"
        onPress={() => navigation.navigate('Settings')}
      />
      <Button
        label="For grown-ups"
        icon="people"
        tone="neutral"
        onPress={() => navigation.navigate('SignIn', { kind: 'parent' })}
      />
    </>
  );

  return (
    <ScrollScreen background="secondary" footer={footer}>
      {isFocused && <StatusBar style="light" />}
      <View style={styles.content}>
        <View style={styles.halo}>
          <Mascot pose="sleep" size={mascotSize} />
          <View style={styles.moon}>
            <Picture pictureId="moon" size={mascotSize * 0.36} />
          </View>
        </View>
        <AppText role="heading" variant="display" color="textInverse" isCentered>
          Shh… Ollo is asleep
        </AppText>
        {quietWindow && (
          <AppText color="textInverse" isCentered>
            It’s quiet time. Come back at {format(quietWindow.endsAt, 'h:mm aaa')}. Everything you made will
            be waiting for you.
          </AppText>
        )}
      </View>
    </ScrollScreen>
  );
}

const useStyles = createStyles((colors) => ({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
  halo: {
    marginVertical: SPACING.md,
    padding: SPACING.gutter,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.violet,
  },
  moon: { position: 'absolute', top: -SPACING.sm, left: -SPACING.sm },
}));
