import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SIZES, SPACING, TINT_FOREGROUNDS, type TintName } from '@/constants/theme';
import { createStyles, useColors } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface RowContentProps {
  icon: IconName;
  tint: TintName;
  title: string;
  subtitle?: string;
  isDestructive?: boolean;
}

function RowContent({ icon, tint, title, subtitle, isDestructive }: RowContentProps): ReactNode {
  const styles = useStyles();
  return (
    <>
      <View style={[styles.iconCircle, { backgroundColor: useColors()[tint] }]}>
        <Icon name={icon} color={TINT_FOREGROUNDS[tint]} />
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
    </>
  );
}

/** A row with a tinted icon. Without `onPress` it only informs. */
export function SettingsRow({
  onPress,
  ...contentProps
}: RowContentProps & { onPress?: () => void }): ReactNode {
  const styles = useStyles();
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...contentProps} />
      </View>
    );
  }
  return (
    <Touchable
      label={contentProps.title}
      accessibilityHint={contentProps.subtitle}
      onPress={onPress}
      style={styles.row}
    >
      <RowContent {...contentProps} />
      <Icon name="chevron-forward" size={20} color="textSecondary" />
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, which gives a child a larger target than the platform's control. */
export function SwitchRow({ isOn, onChange, ...contentProps }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      label={contentProps.title}
      accessibilityHint={contentProps.subtitle}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowContent {...contentProps} />
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: { minHeight: SIZES.touchTarget, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  iconCircle: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1 },
  track: { width: 52, padding: 3, borderRadius: RADIUS.pill, backgroundColor: colors.borderStrong },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.success },
  thumb: { width: 26, height: 26, borderRadius: RADIUS.pill, backgroundColor: colors.background },
}));
