import { palettes } from "@homeround/theme";
import type { ReactNode } from "react";
import { Image, StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { usePhotoUri } from "@/hooks/usePackPhotos";

/** The height of the header, steps, instruction and footer around the frame. */
const RESERVED_HEIGHT = 330;
const MIN_FRAME_HEIGHT = 260;
const CORNER_PATH =
  "M20 64V36a16 16 0 0 1 16-16h28M236 20h28a16 16 0 0 1 16 16v28M280 336v28a16 16 0 0 1-16 16h-28M64 380H36a16 16 0 0 1-16-16v-28";

/** Has a photo's aspect ratio, so that the overlaid before photo lines up with the preview. */
export function CameraFrame({ children }: { children: ReactNode }) {
  const maxHeight = Math.max(MIN_FRAME_HEIGHT, useWindowDimensions().height - RESERVED_HEIGHT);
  return (
    <View className="w-full self-center" style={{ maxWidth: (maxHeight * 3) / 4 }}>
      <View
        className="aspect-[3/4] w-full overflow-hidden rounded-sheet"
        style={{ backgroundColor: palettes.dark.background }}
      >
        {children}
      </View>
    </View>
  );
}

export function FramingGuide() {
  return (
    <Svg
      aria-hidden
      viewBox="0 0 300 400"
      fill="none"
      strokeLinecap="round"
      style={StyleSheet.absoluteFill}
    >
      <Path
        d={CORNER_PATH}
        stroke={palettes.dark.background}
        strokeOpacity={0.35}
        strokeWidth={7}
      />
      <Path d={CORNER_PATH} stroke={palettes.light.surface} strokeWidth={4} />
    </Svg>
  );
}

export function BeforePhotoOverlay({ verificationId }: { verificationId: string }) {
  const { data: uri } = usePhotoUri(verificationId, "before");
  if (uri === undefined) return null;
  return <Image aria-hidden source={{ uri }} style={[StyleSheet.absoluteFill, { opacity: 0.3 }]} />;
}
