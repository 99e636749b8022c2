import { Lexend_400Regular } from '@expo-google-fonts/lexend/400Regular';
import { Lexend_600SemiBold } from '@expo-google-fonts/lexend/600SemiBold';
import { Lexend_700Bold } from '@expo-google-fonts/lexend/700Bold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ToastHost } from '@/components/ui/Toast';
import { AccessibilityProvider } from '@/context/AccessibilityContext';

import { LaunchScreen } from './LaunchScreen';

/** Everything that the design system needs, and nothing that needs a backend. */
export function AppShell({ children }: { children: ReactNode }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({ Lexend_400Regular, Lexend_600SemiBold, Lexend_700Bold });
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AccessibilityProvider>
            <StatusBar style="dark" />
            <ErrorBoundary>{areFontsLoaded || fontError ? children : <LaunchScreen />}</ErrorBoundary>
            <ToastHost />
          </AccessibilityProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
