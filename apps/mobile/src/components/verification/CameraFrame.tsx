import { palettes } from "@homeround/theme";
import { clsx } from "clsx";
import type { ReactNode } from "react";
import { Image, StyleSheet, useWindowDimensions, View } from "react-native";

import { usePhotoUri } from "@/hooks/usePackPhotos";

/** The height of the header, steps, instruction and footer around the frame. Only `text` scales. */
const RESERVED_HEIGHT = { fixed: 170, text: 160 };
const MIN_FRAME_HEIGHT = 260;
const CORNER_CLASSES = [
  "left-5 top-5 rounded-tl-card border-l-4 border-t-4",
  "right-5 top-5 rounded-tr-card border-r-4 border-t-4",
  "bottom-5 left-5 rounded-bl-card border-b-4 border-l-4",
  "bottom-5 right-5 rounded-br-card border-b-4 border-r-4",
];

/** Has a photo's aspect ratio, so that the overlaid before photo lines up with the preview. */
export function CameraFrame({ children }: { children: ReactNode }) {
  const { height, fontScale } = useWindowDimensions();
  const reservedHeight = RESERVED_HEIGHT.fixed + RESERVED_HEIGHT.text * fontScale;
  const maxHeight = Math.max(MIN_FRAME_HEIGHT, height - reservedHeight);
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
  return CORNER_CLASSES.map((cornerClass) => (
    <View
      key={cornerClass}
      testID="framing-guide-corner"
      className={clsx("absolute h-12 w-12", cornerClass)}
      style={{ borderColor: palettes.light.surface }}
    />
  ));
}

export function BeforePhotoOverlay({ verificationId }: { verificationId: string }) {
  const { data: uri } = usePhotoUri(verificationId, "before");
  if (uri === undefined) return null;
  return (
    <Image
      testID="before-photo-overlay"
      aria-hidden
      source={{ uri }}
      style={[StyleSheet.absoluteFill, { opacity: 0.3 }]}
    />
  );
}
