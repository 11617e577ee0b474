import type { ComponentType, Ref } from "react";

/** An unencrypted temporary file. */
export interface CapturedPhoto {
  uri: string;
}

export interface PhotoCameraHandle {
  takePhoto(): Promise<CapturedPhoto>;
}

export interface ViewfinderProps {
  ref: Ref<PhotoCameraHandle>;
  isTorchOn: boolean;
  /** `takePhoto` may be called only after this. */
  onReady: () => void;
  /** Called when the camera cannot start. */
  onError: () => void;
}

export interface PhotoCameraAdapter {
  /** Fills its parent, and holds the camera until it is unmounted. */
  Viewfinder: ComponentType<ViewfinderProps>;
  /** Returns a portrait JPEG of at most 1600 px, and deletes every unencrypted file. */
  compressPhoto(photo: CapturedPhoto): Promise<Uint8Array>;
}
