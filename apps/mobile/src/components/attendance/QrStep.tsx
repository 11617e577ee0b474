import { getFirstName } from "@homeround/formatting";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { QrScannerProps } from "@/adapters/camera";
import { ErrorState, IconButton, Notice, PermissionState, Text } from "@/components/ui";
import { useAdapters } from "@/contexts/AdaptersContext";
import { useCameraPermission } from "@/hooks/useCameraPermission";
import { useQrEvidence } from "@/hooks/useQrEvidence";

import { AttendanceScreen } from "./AttendanceScreen";
import type { MethodStepProps } from "./EvidenceStep";

interface ViewfinderProps extends Omit<QrScannerProps, "isTorchOn"> {
  isActive: boolean;
}

function Viewfinder({ isActive, ...scannerProps }: ViewfinderProps) {
  const { t } = useTranslation();
  const { QrScanner } = useAdapters().camera;
  const [isTorchOn, setIsTorchOn] = useState(false);
  return (
    <View className="aspect-square w-full items-center justify-center overflow-hidden rounded-sheet bg-black">
      {isActive && <QrScanner {...scannerProps} isTorchOn={isTorchOn} />}
      <View className="h-3/5 w-3/5 rounded-sheet border-[3px] border-white" />
      <View className="absolute bottom-3 right-3">
        <IconButton
          icon={isTorchOn ? "zap-off" : "zap"}
          accessibilityLabel={t(isTorchOn ? "attendance.qr.torchOff" : "attendance.qr.torchOn")}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
}

function ScannerContent({ visit, isPaused, onSubmit }: MethodStepProps) {
  const { t } = useTranslation();
  const { linking } = useAdapters();
  const permission = useCameraPermission();
  const scan = useQrEvidence(visit.service_user.qr_token_hash, onSubmit);
  const name = getFirstName(visit.service_user.full_name);

  if (permission === "denied") {
    return (
      <PermissionState
        icon="camera-off"
        title={t("attendance.qr.permission.title")}
        message={t("attendance.qr.permission.message")}
        onOpenSettings={linking.openSettings}
      />
    );
  }
  if (scan.status === "camera_failed" || scan.status === "not_saved") {
    return (
      <ErrorState
        title={t(`attendance.qr.${scan.status}.title`)}
        message={t(`attendance.qr.${scan.status}.message`)}
        onRetry={scan.restartScan}
      />
    );
  }
  return (
    <>
      {scan.status === "mismatch" && (
        <Notice tone="danger" title={t("attendance.qr.mismatch")} isAlert />
      )}
      <Viewfinder
        isActive={permission === "granted" && !isPaused}
        onScan={scan.handleScan}
        onError={scan.handleCameraError}
      />
      <Text color="muted" className="px-4 text-center">
        {t("attendance.qr.instruction", { name })}
      </Text>
    </>
  );
}

export function QrStep(props: MethodStepProps) {
  return (
    <AttendanceScreen visit={props.visit} purpose={props.purpose} actions={props.otherActions}>
      <ScannerContent {...props} />
    </AttendanceScreen>
  );
}
