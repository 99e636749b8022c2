import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { TwoToneTitle } from '@/components/ui/Header';
import { TextButton } from '@/components/ui/TextButton';
import { SIZES, SPACING } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';

import { SessionEndSheet } from './SessionEndSheet';
import { WelcomeSlides } from './WelcomeSlides';

export function WelcomeScreen(): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <View style={[styles.logo, { paddingTop: insets.top + SPACING.lg }]}>
        <TwoToneTitle title="Doodle*cove*" variant="display" />
      </View>
      <WelcomeSlides />
      <View style={styles.actions}>
        <Button label="Let’s go!" onPress={() => navigation.navigate('SignUp')} />
        <Button
          label="I have an account"
          tone="neutral"
          onPress={() => navigation.navigate('SignIn', { kind: 'child' })}
        />
        <TextButton
          label="For grown-ups"
          color="textSecondary"
          onPress={() => navigation.navigate('SignIn', { kind: 'parent' })}
        />
      </View>
      <SessionEndSheet />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  logo: { alignItems: 'center', backgroundColor: colors.peach },
  actions: {
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    alignSelf: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.xs,
  },
}));
