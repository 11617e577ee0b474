import { useEffect } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import { createStore } from "zustand";

import type { QrScannerProps } from "@/adapters/camera";

function Viewfinder({ isTorchOn }: { isTorchOn: boolean }) {
  return (
    <Svg
      style={StyleSheet.absoluteFill}
      width="100%"
      height="100%"
      viewBox="0 0 60 60"
      preserveAspectRatio="xMidYMid slice"
    >
      <Rect width={60} height={60} fill={isTorchOn ? "#8d877c" : "#3d3b37"} />
      <Rect x={18} y={18} width={24} height={24} rx={1} fill="#f4f2ec" />
      <Path d="M21 21h6v6h-6zM33 21h6v6h-6zM21 33h6v6h-6z" fill="none" stroke="#222" />
      <Path
        d="M23 23h2v2h-2zM35 23h2v2h-2zM23 35h2v2h-2zM29 21h2v4h-2zM29 27h2v6h-2zM21 29h4v2h-4zM33 29h6v2h-6zM31 33h4v2h-4zM37 33h2v6h-2zM29 37h6v2h-6z"
        fill="#222"
      />
    </Svg>
  );
}

export function createFakeCamera() {
  const store = createStore(() => ({ isPermitted: true }));
  const mountedScanners = new Set<QrScannerProps>();
  const hasPermission = async (): Promise<boolean> => store.getState().isPermitted;

  function QrScanner(props: QrScannerProps) {
    useEffect(() => {
      mountedScanners.add(props);
      return () => void mountedScanners.delete(props);
    }, [props]);
    return <Viewfinder isTorchOn={props.isTorchOn} />;
  }

  return {
    store,
    hasPermission,
    requestPermission: hasPermission,
    QrScanner,
    setPermission: (isPermitted: boolean): void => store.setState({ isPermitted }),
    isScanning: (): boolean => mountedScanners.size > 0,
    scanCode: (payload: string): void =>
      [...mountedScanners].forEach((scanner) => scanner.onScan(payload)),
    failToStart: (): void => [...mountedScanners].forEach((scanner) => scanner.onError()),
  };
}
