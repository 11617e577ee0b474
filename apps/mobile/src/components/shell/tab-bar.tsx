import type { BottomTabNavigationOptions } from "expo-router/js-tabs";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon, usePalette, type IconName } from "@/components/ui";

const TAB_BAR_HEIGHT = 62;

export function useTabBarOptions(): BottomTabNavigationOptions {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return {
    headerShown: false,
    tabBarActiveTintColor: palette.primary,
    tabBarInactiveTintColor: palette.muted,
    tabBarLabelPosition: "below-icon",
    // As in the platforms' own tab bars, four labels fit only at a fixed size.
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: {
      fontFamily: "Inter-SemiBold",
      fontWeight: "normal",
      fontSize: 12,
      lineHeight: 16,
    },
    tabBarBadgeStyle: {
      backgroundColor: palette.danger,
      color: palette.surface,
      fontFamily: "Inter-Bold",
      fontSize: 12,
    },
    tabBarStyle: {
      backgroundColor: palette.surface,
      borderTopColor: palette.border,
      height: TAB_BAR_HEIGHT + insets.bottom,
      paddingTop: 3,
    },
  };
}

export function createTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon name={icon} size={23} color={focused ? "primary" : "muted"} />
    ),
  };
}
