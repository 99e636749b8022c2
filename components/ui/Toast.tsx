import type { ReactNode } from 'react';
import { AccessibilityInfo, Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';

import { MascotNote, type MascotNoteProps } from './MascotNote';

const TOAST_DURATION_MS = 4500;

const TOAST_KINDS = {
  success: { pose: 'cheer', tint: 'green' },
  info: { pose: 'wave', tint: 'blue' },
  warning: { pose: 'think', tint: 'yellow' },
  error: { pose: 'oops', tint: 'pink' },
} satisfies Record<string, MascotNoteProps>;

interface ToastOptions {
  kind: keyof typeof TOAST_KINDS;
  title: string;
  message?: string;
  onPress?: () => void;
}

export function showToast(options: ToastOptions): void {
  Toast.show({ type: 'mascot', props: options, visibilityTime: TOAST_DURATION_MS });
  AccessibilityInfo.announceForAccessibility([options.title, options.message].join(' '));
}

function ToastCard({ kind, title, message, onPress }: ToastOptions): ReactNode {
  const styles = useStyles();
  const handlePress = (): void => {
    Toast.hide();
    onPress?.();
  };
  return (
    <Pressable accessible={false} style={styles.toast} onPress={handlePress}>
      <MascotNote {...TOAST_KINDS[kind]} title={title} message={message} />
    </Pressable>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // The library keeps the last toast mounted off screen, where a screen reader would still reach it.
  mascot: ({ props, isVisible }) => (isVisible ? <ToastCard {...props} /> : null),
  // The library renders its default type, off screen, until the first toast is shown.
  success: () => null,
};

export function ToastHost(): ReactNode {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + SPACING.sm} />;
}

const useStyles = createStyles((colors) => ({
  toast: {
    width: '92%',
    maxWidth: SIZES.maxContentWidth,
    borderRadius: RADIUS.card,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
}));
