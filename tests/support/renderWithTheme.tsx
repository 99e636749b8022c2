import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ToastHost } from '@/components/ui/Toast';
import { AccessibilityProvider } from '@/context/AccessibilityContext';

function Providers({ children }) {
  return (
    <GestureHandlerRootView>
      <AccessibilityProvider>
        <NavigationContainer>{children}</NavigationContainer>
        <ToastHost />
      </AccessibilityProvider>
    </GestureHandlerRootView>
  );
}

/** Renders a component that needs the design system but no store. */
export function renderWithTheme(element) {
  return render(element, { wrapper: Providers });
}
