import type { ComponentType } from "react";

export interface QrScannerProps {
  isTorchOn: boolean;
  /** Called repeatedly for as long as a code is in view. */
  onScan: (payload: string) => void;
  /** Called when the camera cannot start. */
  onError: () => void;
}

export interface CameraAdapter {
  /** Never shows a prompt. */
  hasPermission(): Promise<boolean>;
  /** Resolves to false without a prompt once the system has stopped asking. */
  requestPermission(): Promise<boolean>;
  /** Fills its parent, and holds the camera until it is unmounted. */
  QrScanner: ComponentType<QrScannerProps>;
}
