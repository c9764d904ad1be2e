import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon, type IconData } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { TAB_BAR_HEIGHT, useBottomInset } from './useBottomInset';
import { durationsMs } from '../primitives/motion';
import { applyOpacity, fills } from '../primitives/palette';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, radii, spacing } from '../primitives/scales';
import { ThemeProvider, useTheme } from '../semantic/theme';

interface TabItem {
  label: string;
  icon: IconData;
  isActive: boolean;
  onPress: () => void;
}

function Tab({ label, icon, isActive, onPress }: TabItem): ReactNode {
  const backgroundColor = applyOpacity(fills.brand, isActive ? 1 : 0);
  const activeStyle = useAnimatedStyle(() => ({
    flexGrow: withTiming(isActive ? 2.7 : 1, { duration: durationsMs.entrance }),
    backgroundColor: withTiming(backgroundColor, { duration: durationsMs.entrance }),
  }));

  return (
    <Animated.View style={[styles.tab, activeStyle]}>
      <Touchable
        role="tab"
        aria-label={label}
        aria-selected={isActive}
        onPress={onPress}
        style={styles.tabContent}
      >
        <ThemeProvider surface="brand">
          <Icon icon={icon} color={isActive ? 'text' : 'inactiveTab'} />
          {isActive && (
            <Text variant="bodySmall" weight="bold" numberOfLines={1} maxFontSizeMultiplier={1.1}>
              {label}
            </Text>
          )}
        </ThemeProvider>
      </Touchable>
    </Animated.View>
  );
}

/** A floating capsule whose active tab expands to show its label. */
export function TabBar({ items }: { items: TabItem[] }): ReactNode {
  const { colors } = useTheme();
  const bottom = useBottomInset();
  return (
    <>
      <LinearGradient
        colors={[applyOpacity(colors.canvas, 0), colors.canvas, colors.canvas]}
        style={[styles.scrim, { height: bottom + TAB_BAR_HEIGHT }]}
      />
      <View
        role="tablist"
        style={[
          styles.bar,
          { bottom, backgroundColor: colors.tabBar, borderColor: colors.hairline },
        ]}
      >
        {items.map((item) => (
          <Tab key={item.label} {...item} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    padding: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.panel,
    boxShadow: FLOATING_SHADOW,
  },
  tab: { flexBasis: 0, minWidth: MIN_TOUCH_SIZE, borderRadius: radii.panel, overflow: 'hidden' },
  tabContent: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
});
