import Feather from "@expo/vector-icons/Feather";
import { useFonts } from "expo-font";
import { DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect, useMemo, type ReactNode } from "react";
import { View } from "react-native";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SyncBanner } from "@/components/sync/SyncBanner";
import { SyncDialogs } from "@/components/sync/SyncDialogs";
import { fontAssets, OverlayProvider, TapGuardArea, usePalette } from "@/components/ui";
import { useAdapters } from "@/contexts/AdaptersContext";
import { useSession } from "@/hooks/useSession";
import { logFailure } from "@/services/log-failure";

/** The frame around the navigator. The splash screen covers it until there is a screen to show. */
export function AppShell({ children }: { children: ReactNode }) {
  const { systemUi } = useAdapters();
  const { status } = useSession();
  const insets = useSafeAreaInsets();
  const { background } = usePalette();
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Feather.font });
  const isReady = status !== "loading" && (areFontsLoaded || fontError !== null);
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );

  useEffect(() => {
    systemUi.enableAppSwitcherProtection().catch(logFailure("Enabling app switcher protection"));
  }, [systemUi]);

  useEffect(() => {
    if (isReady) systemUi.hideSplashScreen();
  }, [isReady, systemUi]);

  if (!isReady) return null;
  return (
    <KeyboardProvider>
      <StatusBar style="auto" />
      <OverlayProvider subscribeToBackPress={systemUi.subscribeToBackPress}>
        <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
          <SyncBanner />
          <TapGuardArea>
            <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
          </TapGuardArea>
        </View>
        <SyncDialogs />
      </OverlayProvider>
    </KeyboardProvider>
  );
}
