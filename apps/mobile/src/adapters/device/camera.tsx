import { Camera, CameraView, type BarcodeSettings } from "expo-camera";
import { StyleSheet } from "react-native";

import type { CameraAdapter, QrScannerProps } from "../camera";

const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ["qr"] };

function QrScanner({ isTorchOn, onScan, onError }: QrScannerProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
    />
  );
}

export const camera: CameraAdapter = {
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  QrScanner,
};
