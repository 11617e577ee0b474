import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Speaks `message` when it appears or changes. iOS has no live regions, so this serves both platforms. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
