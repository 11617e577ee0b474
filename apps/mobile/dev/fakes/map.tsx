import { StyleSheet } from "react-native";
import Svg, { Circle, Path, Rect } from "react-native-svg";

import type { MapAdapter, MapPreviewProps } from "@/adapters/map";
import { usePalette } from "@/components/ui";

function MapPreview({ color }: MapPreviewProps) {
  const palette = usePalette();
  return (
    <Svg
      style={StyleSheet.absoluteFill}
      width="100%"
      height="100%"
      viewBox="0 0 350 130"
      preserveAspectRatio="xMidYMid slice"
    >
      <Rect width={350} height={130} fill={palette.background} />
      <Rect x={218} y={10} width={88} height={40} rx={8} fill={palette.success} opacity={0.18} />
      <Path d="M-5 94L355 62" stroke={palette.surface} strokeWidth={12} />
      <Path
        d="M-5 30L102 22M96 -5L120 135M200 -5L210 76M312 68L324 135"
        stroke={palette.surface}
        strokeWidth={7}
      />
      <Circle cx={175} cy={63} r={44} fill={color} fillOpacity={0.15} stroke={color} />
      <Circle cx={175} cy={63} r={10} fill={color} stroke={palette.surface} strokeWidth={4} />
    </Svg>
  );
}

export const fakeMap: MapAdapter = { MapPreview };
