import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Mascot } from '@/components/ui/Mascot';
import { Picture } from '@/components/ui/Picture';
import { ScrollScreen } from '@/components/ui/Screen';
import { RADIUS, SPACING } from '@/constants/theme';
import { useAccount } from '@/context/AccountContext';
import { createStyles } from '@/context/ThemeContext';

import { useIsQuietTime } from './useIsQuietTime';

export function QuietHoursScreen(): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isQuietTime = useIsQuietTime();
  const { quietWindow } = useAccount();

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
          <Mascot pose="sleep" size={180} />
          <View style={styles.moon}>
            <Picture pictureId="moon" size={64} />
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
