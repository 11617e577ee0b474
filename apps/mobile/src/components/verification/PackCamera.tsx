import { useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";

import type { PhotoCameraHandle } from "@/adapters/photo-camera";
import { Button, IconButton, Notice, TapGuard, Text } from "@/components/ui";
import { useAdapters } from "@/contexts/AdaptersContext";
import { createJpegUri, type PhotoKind } from "@/lib/pack-photos";

import { BeforePhotoOverlay, CameraFrame, FramingGuide } from "./CameraFrame";
import { PackCheckFrame } from "./PackCheckFrame";
import { usePhotoCapture } from "./usePhotoCapture";

export interface PackCameraProps {
  kind: PhotoKind;
  subtitle: string;
  /** The verification whose before photo is overlaid on the preview. */
  overlayVerificationId?: string;
  onSave: (jpeg: Uint8Array) => Promise<void>;
  onError: () => void;
}

export function PackCamera({
  kind,
  subtitle,
  overlayVerificationId,
  onSave,
  onError,
}: PackCameraProps) {
  const { t } = useTranslation();
  const { Viewfinder } = useAdapters().photoCamera;
  const cameraRef = useRef<PhotoCameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const capture = usePhotoCapture({ cameraRef, isReviewRequired: kind === "after", onSave });
  const { reviewedJpeg, isBusy } = capture;
  const reviewedUri = useMemo(() => reviewedJpeg && createJpegUri(reviewedJpeg), [reviewedJpeg]);

  const controls = reviewedJpeg ? (
    <View className="flex-row flex-wrap gap-2.5">
      <Button
        label={t("verification.camera.retake")}
        variant="outline"
        className="grow"
        isDisabled={isBusy}
        onPress={capture.discardPhoto}
      />
      <Button
        label={t("verification.camera.submit")}
        className="grow"
        isLoading={isBusy}
        onPress={() => capture.savePhoto(reviewedJpeg)}
      />
    </View>
  ) : (
    <View className="flex-row items-center gap-2.5">
      <IconButton
        icon={isTorchOn ? "zap" : "zap-off"}
        variant={isTorchOn ? "primary" : "surface"}
        accessibilityLabel={t(`verification.camera.${isTorchOn ? "turnTorchOff" : "turnTorchOn"}`)}
        onPress={() => setIsTorchOn(!isTorchOn)}
      />
      <Button
        label={t(`verification.camera.takePhoto.${kind}`)}
        icon="camera"
        className="flex-1"
        isDisabled={!isReady}
        isLoading={isBusy}
        onPress={capture.takePhoto}
      />
    </View>
  );
  const footer = (
    <>
      {capture.failure && (
        <Notice tone="danger" isAlert message={t(`verification.camera.${capture.failure}`)} />
      )}
      <TapGuard layoutKey={String(reviewedJpeg !== null)}>{controls}</TapGuard>
    </>
  );

  return (
    <PackCheckFrame subtitle={subtitle} step={kind} footer={footer}>
      <CameraFrame>
        <Viewfinder
          ref={cameraRef}
          isTorchOn={isTorchOn && !reviewedJpeg}
          onReady={() => setIsReady(true)}
          onError={onError}
        />
        {overlayVerificationId !== undefined && (
          <BeforePhotoOverlay verificationId={overlayVerificationId} />
        )}
        <FramingGuide />
        {reviewedUri !== null && (
          <Image
            accessible
            accessibilityLabel={t(`verification.photo.description.${kind}`)}
            source={{ uri: reviewedUri }}
            style={StyleSheet.absoluteFill}
          />
        )}
      </CameraFrame>
      <Text variant="detail" className="text-center">
        {t(`verification.camera.instruction.${reviewedJpeg ? "review" : kind}`)}
      </Text>
    </PackCheckFrame>
  );
}
