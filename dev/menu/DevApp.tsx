import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { App } from '@/app/App';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, SPACING } from '@/constants/theme';

import { SamplePhotoSheet } from '../preview/previewPhotoPicker';

import { DevMenu, type DevMenuProps } from './DevMenu';

/** The app under a bar of its own, so that the dev menu's button covers none of the UI. */
export function DevApp({ services, host }: Omit<DevMenuProps, 'onClose'>): ReactNode {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <SafeAreaProvider>
      <SafeAreaView testID="dev-bar" edges={['top']} style={styles.bar}>
        <Touchable
          label="Dev menu"
          hitSlop={SPACING.sm}
          onPress={() => setIsMenuOpen(true)}
          style={styles.button}
        >
          <AppText variant="captionStrong" color="textSecondary" isCentered>
            Dev menu
          </AppText>
        </Touchable>
      </SafeAreaView>
      <View style={styles.app}>
        <App services={services} />
      </View>
      {/* A sheet needs a KeyboardProvider, and the app's own is out of reach. */}
      {isMenuOpen && (
        <View style={StyleSheet.absoluteFill}>
          <KeyboardProvider>
            <DevMenu services={services} host={host} onClose={() => setIsMenuOpen(false)} />
          </KeyboardProvider>
        </View>
      )}
      <SamplePhotoSheet />
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: COLORS.border },
  button: { padding: SPACING.xs + 2 },
  app: { flex: 1 },
});
