import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type ColorName, SIZES, SPACING } from '@/constants/theme';
import { useColors } from '@/context/ThemeContext';

import { Backdrop } from './Backdrop';

const BACKDROP_COLORS: Partial<Record<ColorName, ColorName>> = {
  primary: 'primaryShade',
  secondary: 'secondaryShade',
};

interface ScreenProps {
  /** `primary` and `secondary` also get corner blobs. */
  background?: ColorName;
  /** Uses a tablet's whole width, for two columns. */
  isFullWidth?: boolean;
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Returns the bottom safe-area inset, or 0 where a tab bar already covers it. */
function useBottomInset(): number {
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  return hasTabBar ? 0 : bottom;
}

function ScreenFrame({
  background = 'background',
  isFullWidth,
  header,
  children,
}: Omit<ScreenProps, 'footer'>): ReactNode {
  const backdropColor = BACKDROP_COLORS[background];
  const frameStyle = {
    backgroundColor: useColors()[background],
    paddingTop: useSafeAreaInsets().top,
    paddingBottom: useBottomInset(),
  };
  return (
    <View style={[styles.fill, frameStyle]}>
      {backdropColor && <Backdrop color={backdropColor} />}
      <View style={isFullWidth ? styles.fill : styles.column}>
        {header}
        {children}
      </View>
    </View>
  );
}

/** A screen whose content has no padding and scrolls by itself, such as a list. */
export function Screen({ footer, children, ...frameProps }: ScreenProps): ReactNode {
  return (
    <ScreenFrame {...frameProps}>
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
        <View style={styles.fill}>{children}</View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </ScreenFrame>
  );
}

/** A screen of padded content that scrolls, and keeps the focused field above the footer and keyboard. */
export function ScrollScreen({ footer, children, ...frameProps }: ScreenProps): ReactNode {
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = useBottomInset();
  const colors = useColors();
  const { background = 'background' } = frameProps;
  // The keyboard lifts the footer over the content. A backdrop's wave stays visible behind it.
  const footerColor = BACKDROP_COLORS[background] ? undefined : colors[background];
  return (
    <ScreenFrame {...frameProps}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + SPACING.xxl}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.scrollContent}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[styles.footer, { backgroundColor: footerColor }]}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: SIZES.maxContentWidth, alignSelf: 'center' },
  scrollContent: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});
