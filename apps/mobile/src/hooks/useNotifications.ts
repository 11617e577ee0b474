import { router } from "expo-router";
import { useEffect, useState } from "react";

import { useAdapters } from "@/contexts/AdaptersContext";
import { logFailure } from "@/services/log-failure";

/** Opens the screen of a pressed notification. Call it below the signed-in navigator. */
export function useNotificationNavigation(): void {
  const { notifications } = useAdapters();
  useEffect(
    () =>
      notifications.subscribeToPress((visitId) => {
        // Otherwise a press on a stacked screen would push a second copy of the tabs.
        if (!visitId && router.canDismiss()) router.dismissAll();
        router.navigate(visitId ? `/visits/${visitId}` : "/alerts");
      }),
    [notifications],
  );
}

export function useIsNotificationPermissionDenied(): boolean {
  const { appState, notifications } = useAdapters();
  const [isDenied, setIsDenied] = useState(false);
  useEffect(() => {
    function readPermission(): void {
      notifications
        .hasPermission()
        .then((hasPermission) => setIsDenied(!hasPermission))
        .catch(logFailure("Reading the notification permission"));
    }
    readPermission();
    return appState.subscribe(readPermission);
  }, [appState, notifications]);
  return isDenied;
}
