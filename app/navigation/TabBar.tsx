import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { RaisedTile } from '@/components/ui/RaisedTile';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';

const CENTER_BUTTON_SIZE = 60;

interface TabBarProps extends BottomTabBarProps {
  /** Each route's icon, unselected and selected. The route's name is its label. */
  icons: Record<string, [IconName, IconName]>;
  /** Adds the raised Create button in the middle. */
  onCreate?: () => void;
}

export function TabBar({ state, navigation, insets, icons, onCreate }: TabBarProps): ReactNode {
  const styles = useStyles();

  const tabs = state.routes.map(({ key, name }, index) => {
    const isSelected = index === state.index;
    const color = isSelected ? 'primaryText' : 'textSecondary';
    const icon = icons[name]?.[Number(isSelected)];
    const selectTab = (): void => {
      navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
      if (!isSelected) navigation.navigate(name);
    };
    return (
      <Touchable
        key={key}
        label={name}
        role="tab"
        aria-selected={isSelected}
        onPress={selectTab}
        style={styles.tab}
      >
        {icon && <Icon name={icon} size={25} color={color} />}
        <AppText variant="captionStrong" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
          {name}
        </AppText>
      </Touchable>
    );
  });
  const middleIndex = Math.ceil(tabs.length / 2);

  return (
    <View testID="tab-bar" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View style={styles.row}>
        <View role="tablist" style={styles.tabs}>
          {onCreate ? (
            // Equal halves keep the gap under the button when the number of tabs is odd.
            <>
              <View style={styles.half}>{tabs.slice(0, middleIndex)}</View>
              <View style={styles.tab} />
              <View style={styles.half}>{tabs.slice(middleIndex)}</View>
            </>
          ) : (
            tabs
          )}
        </View>
        {onCreate && (
          <View style={styles.centerRing}>
            <RaisedTile label="Create" tone="primary" onPress={onCreate} style={styles.centerButton}>
              <Icon name="brush" size={28} />
            </RaisedTile>
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { backgroundColor: colors.background, boxShadow: `0 -4px 16px -6px ${colors.shadow}` },
  row: { width: '100%', maxWidth: SIZES.maxContentWidth, alignSelf: 'center' },
  tabs: { flexDirection: 'row' },
  half: { flex: 2, flexDirection: 'row' },
  tab: { flex: 1, minHeight: CENTER_BUTTON_SIZE, alignItems: 'center', justifyContent: 'center', gap: 2 },
  centerRing: {
    position: 'absolute',
    top: -SPACING.lg,
    alignSelf: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.control + SPACING.xs,
    backgroundColor: colors.background,
  },
  centerButton: { width: CENTER_BUTTON_SIZE, height: CENTER_BUTTON_SIZE },
}));
