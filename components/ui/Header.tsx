import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, SIZES, SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface TitleProps {
  /** The part between asterisks is orange: `What’s *fun* today?`. */
  title: string;
  variant?: 'title' | 'display';
}

export function TwoToneTitle({ title, variant = 'title' }: TitleProps): ReactNode {
  const [before, accent, after] = title.split('*');
  return (
    <AppText role="heading" variant={variant} style={styles.shrink}>
      {before}
      <AppText variant={variant} color="primaryTitle">
        {accent}
      </AppText>
      {after}
    </AppText>
  );
}

/** The header of a tab: a two-tone title, and its actions on the right. */
export function TabHeader({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <View style={styles.header}>
      <TwoToneTitle title={title} />
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

interface StackHeaderProps {
  title?: string;
  /** The screen's background, which the back button and title contrast with. */
  background?: ColorName;
  /** Null where there is no way back. */
  backIcon?: 'chevron-back' | 'close' | null;
  /** Defaults to `navigation.goBack`. */
  onBack?: () => void;
  /** Actions on the right. */
  children?: ReactNode;
}

/** The header of a pushed screen: a back button and a centered title. */
export function StackHeader({
  title,
  background = 'background',
  backIcon = 'chevron-back',
  onBack,
  children,
}: StackHeaderProps): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      {backIcon === null ? (
        <View style={styles.actions} />
      ) : (
        <IconButton
          label={backIcon === 'close' ? 'Close' : 'Back'}
          icon={backIcon}
          background={background === 'background' ? 'surface' : 'background'}
          onPress={onBack ?? (() => navigation.goBack())}
        />
      )}
      {title !== undefined && (
        <AppText
          role="heading"
          variant="heading"
          color={background === 'secondary' ? 'textInverse' : 'text'}
          isCentered
          numberOfLines={2}
          style={styles.shrink}
        >
          {title}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZES.touchTarget + 2 * SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
  },
  shrink: { flexShrink: 1 },
  actions: {
    minWidth: SIZES.touchTarget,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: SPACING.sm,
  },
});
