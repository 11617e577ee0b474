import { useIsFocused } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ErrorState, PermissionState } from "@/components/ui";
import { useAdapters } from "@/contexts/AdaptersContext";
import { useCameraPermission } from "@/hooks/useCameraPermission";

import { CameraFrame, FramingGuide } from "./CameraFrame";
import { PackCamera, type PackCameraProps } from "./PackCamera";
import { PackCheckFrame } from "./PackCheckFrame";

/** Shows the camera, or why it is not available. */
export function CaptureStep(props: Omit<PackCameraProps, "onError">) {
  const { t } = useTranslation();
  const { linking } = useAdapters();
  const permission = useCameraPermission();
  const isFocused = useIsFocused();
  const [hasFailed, setHasFailed] = useState(false);

  if (permission === "denied") {
    return (
      <PackCheckFrame subtitle={props.subtitle}>
        <PermissionState
          icon="camera-off"
          title={t("verification.camera.deniedTitle")}
          message={t("verification.camera.deniedMessage")}
          onOpenSettings={linking.openSettings}
        />
      </PackCheckFrame>
    );
  }
  if (hasFailed) {
    return (
      <PackCheckFrame subtitle={props.subtitle}>
        <ErrorState
          title={t("verification.camera.failedTitle")}
          message={t("verification.camera.failedMessage")}
          onRetry={() => setHasFailed(false)}
        />
      </PackCheckFrame>
    );
  }
  if (permission === "pending" || !isFocused) {
    return (
      <PackCheckFrame subtitle={props.subtitle} step={props.kind}>
        <CameraFrame>
          <FramingGuide />
        </CameraFrame>
      </PackCheckFrame>
    );
  }
  return <PackCamera {...props} onError={() => setHasFailed(true)} />;
}
