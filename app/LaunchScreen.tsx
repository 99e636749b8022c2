import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import splash from '@/assets/images/splash.png';
import { createStyles } from '@/context/ThemeContext';

/** Matches the native splash screen, which it follows while the fonts and the session load. */
export function LaunchScreen(): ReactNode {
  const styles = useStyles();
  return (
    <View role="progressbar" aria-label="Opening Doodlecove" style={styles.screen}>
      <Image source={splash} accessibilityLabel="" contentFit="contain" style={styles.image} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.peach },
  image: { width: 200, height: 200 },
}));
