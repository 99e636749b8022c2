import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Mascot } from '@/components/ui/Mascot';
import { createStyles } from '@/context/ThemeContext';

/** Matches the native splash screen, which it follows while the fonts and the session load. */
export function LaunchScreen(): ReactNode {
  const styles = useStyles();
  return (
    <View role="progressbar" aria-label="Opening Doodlecove" style={styles.screen}>
      <Mascot pose="paint" size={200} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.peach },
}));
