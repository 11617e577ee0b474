import { useEffect, useState } from "react";

import { useAdapters } from "@/contexts/AdaptersContext";

export type CameraPermission = "pending" | "granted" | "denied";

/** Asks for the camera on mount, and checks again when the user returns from Settings. */
export function useCameraPermission(): CameraPermission {
  const { appState, camera } = useAdapters();
  const [permission, setPermission] = useState<CameraPermission>("pending");

  useEffect(() => {
    camera.requestPermission().then(
      (isGranted) => setPermission(isGranted ? "granted" : "denied"),
      () => setPermission("denied"),
    );
  }, [camera]);

  useEffect(() => {
    if (permission !== "denied") return undefined;
    // A request here would loop on Android, where the prompt itself backgrounds the app.
    return appState.subscribe(async (isActive) => {
      if (isActive && (await camera.hasPermission())) setPermission("granted");
    });
  }, [appState, camera, permission]);

  return permission;
}
