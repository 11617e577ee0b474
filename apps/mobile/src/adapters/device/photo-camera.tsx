import { CameraView } from "expo-camera";
import { useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";

import type { PhotoCameraAdapter, ViewfinderProps } from "../photo-camera";
import { compressPhoto } from "./photo-compression";

function Viewfinder({ ref, isTorchOn, onReady, onError }: ViewfinderProps) {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraRef.current) throw new Error("takePhoto was called after the camera unmounted");
      return cameraRef.current.takePictureAsync({ shutterSound: false });
    },
  }));
  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      ratio="4:3"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const photoCamera: PhotoCameraAdapter = { Viewfinder, compressPhoto };
