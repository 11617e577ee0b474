import { type RefObject, useRef, useState } from "react";

import type { PhotoCameraHandle } from "@/adapters/photo-camera";
import { useAdapters } from "@/contexts/AdaptersContext";

type CaptureFailure = "captureFailed" | "saveFailed";

interface PhotoCaptureOptions {
  cameraRef: RefObject<PhotoCameraHandle | null>;
  /** Holds the photo in `reviewedJpeg` until it is confirmed, instead of saving it at once. */
  isReviewRequired: boolean;
  onSave: (jpeg: Uint8Array) => Promise<void>;
}

export function usePhotoCapture({ cameraRef, isReviewRequired, onSave }: PhotoCaptureOptions) {
  const { haptics, photoCamera } = useAdapters();
  const [reviewedJpeg, setReviewedJpeg] = useState<Uint8Array | null>(null);
  const [failure, setFailure] = useState<CaptureFailure | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  // A second tap can arrive before the render that disables the button.
  const isBusyRef = useRef(false);

  async function runExclusively(operation: () => Promise<void>): Promise<void> {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    setIsBusy(true);
    setFailure(null);
    await operation();
    isBusyRef.current = false;
    setIsBusy(false);
  }

  async function savePhoto(jpeg: Uint8Array): Promise<void> {
    await onSave(jpeg).then(haptics.playConfirmation, () => setFailure("saveFailed"));
  }

  async function takePhoto(): Promise<void> {
    const jpeg = await cameraRef.current
      ?.takePhoto()
      .then(photoCamera.compressPhoto)
      .catch(() => null);
    if (!jpeg) setFailure("captureFailed");
    else if (isReviewRequired) setReviewedJpeg(jpeg);
    else await savePhoto(jpeg);
  }

  return {
    reviewedJpeg,
    failure,
    isBusy,
    takePhoto: () => runExclusively(takePhoto),
    savePhoto: (jpeg: Uint8Array) => runExclusively(() => savePhoto(jpeg)),
    discardPhoto: () => setReviewedJpeg(null),
  };
}
