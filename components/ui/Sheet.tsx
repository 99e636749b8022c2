import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ToastHost } from './Toast';

interface SheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /** False for content that scrolls by itself; it then gets no padding. */
  isScrollable?: boolean;
  children: ReactNode;
}

function SheetContent({
  title,
  onClose,
  isScrollable = true,
  children,
}: Omit<SheetProps, 'isVisible'>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top + SPACING.xl }]}>
      <Pressable accessible={false} tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
      <Animated.View
        entering={FadeInDown.duration(180)}
        style={[styles.sheet, { paddingBottom: insets.bottom }]}
      >
        <View style={styles.header}>
          <AppText role="heading" variant="heading" style={styles.title}>
            {title}
          </AppText>
          <IconButton label="Close" icon="close" onPress={onClose} />
        </View>
        {isScrollable ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/**
 * A bottom sheet. iOS presents one modal at a time, so a flow of several steps swaps the content of
 * one Sheet.
 */
export function Sheet({ isVisible, ...contentProps }: SheetProps): ReactNode {
  if (!isVisible) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={contentProps.title}
      onRequestClose={contentProps.onClose}
    >
      {/* A modal fills the window, so its insets can differ from those of the app's root view. */}
      <SafeAreaProvider>
        <SheetContent {...contentProps} />
        {/* A modal covers the root ToastHost. */}
        <ToastHost />
      </SafeAreaProvider>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  title: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gutter },
}));
