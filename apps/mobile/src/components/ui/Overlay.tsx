import { Portal, PortalProvider } from "@gorhom/portal";
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useId,
  useMemo,
  useState,
  type ReactNode,
} from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { useLatestCallback } from "@/hooks/useLatestCallback";

/** Subscribes to Android's back button and returns the unsubscribe function. */
type BackPressSubscriber = (handler: () => boolean) => () => void;

interface OverlayContextValue {
  topOverlayId: string | undefined;
  registerOverlay: (overlayId: string) => () => void;
  subscribeToBackPress: BackPressSubscriber;
}

const OverlayContext = createContext<OverlayContextValue | null>(null);

interface OverlayProviderProps {
  children: ReactNode;
  subscribeToBackPress: BackPressSubscriber;
}

/**
 * Hosts sheets and dialogs above `children`. They are not native modals, because iOS presents one
 * of those at a time and a blocking dialog must be able to open over a sheet.
 */
export function OverlayProvider({ children, subscribeToBackPress }: OverlayProviderProps) {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  const topOverlayId = overlayIds.at(-1);
  const registerOverlay = useCallback((overlayId: string) => {
    setOverlayIds((ids) => [...ids, overlayId]);
    return () => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
  }, []);
  const contextValue = useMemo(
    () => ({ topOverlayId, registerOverlay, subscribeToBackPress }),
    [topOverlayId, registerOverlay, subscribeToBackPress],
  );
  return (
    <OverlayContext value={contextValue}>
      <View className="flex-1 overflow-hidden">
        <PortalProvider>
          <View aria-hidden={topOverlayId !== undefined} collapsable={false} className="flex-1">
            {children}
          </View>
        </PortalProvider>
      </View>
    </OverlayContext>
  );
}

function useOverlayContext(): OverlayContextValue {
  const contextValue = use(OverlayContext);
  if (!contextValue) throw new Error("Overlay must be rendered inside OverlayProvider");
  return contextValue;
}

interface OverlayProps {
  children: ReactNode;
  /** Called for Android's back button, which is consumed even when this is undefined. */
  onBackPress: (() => void) | undefined;
}

/** A scrim over the whole app that hides everything beneath it from touch and screen readers. */
export function Overlay({ children, onBackPress }: OverlayProps) {
  const overlayId = useId();
  const { topOverlayId, registerOverlay, subscribeToBackPress } = useOverlayContext();
  const handleBackPress = useLatestCallback(() => {
    onBackPress?.();
    return true;
  });

  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => registerOverlay(overlayId), [registerOverlay, overlayId]);
  useEffect(() => subscribeToBackPress(handleBackPress), [subscribeToBackPress, handleBackPress]);

  return (
    <Portal name={overlayId}>
      <View
        aria-hidden={topOverlayId !== overlayId}
        collapsable={false}
        className="absolute inset-0"
      >
        <Animated.View entering={FadeIn.duration(150)} style={StyleSheet.absoluteFill}>
          <View className="flex-1 bg-black/55" />
        </Animated.View>
        {children}
      </View>
    </Portal>
  );
}
