import type { Schemas } from "@homeround/api-client";
import { palettes } from "@homeround/theme";
import { useTranslation } from "react-i18next";
import { Image, Pressable, StyleSheet, View } from "react-native";
import Svg, { G, Rect } from "react-native-svg";

import { Icon, Text } from "@/components/ui";
import { usePhotoUri } from "@/hooks/usePackPhotos";
import type { PhotoKind } from "@/lib/pack-photos";

type PocketBox = Schemas["PocketBox"];

const VIEW_WIDTH = 150;
const VIEW_HEIGHT = 200;
const RING_PADDING = 4;

/** A photo does not follow the theme, so the ring is always blue on white. */
function PocketRing({ box }: { box: PocketBox }) {
  const width = box.width * VIEW_WIDTH + 2 * RING_PADDING;
  const height = box.height * VIEW_HEIGHT + 2 * RING_PADDING;
  const outline = {
    x: box.center_x * VIEW_WIDTH - width / 2,
    y: box.center_y * VIEW_HEIGHT - height / 2,
    width,
    height,
    rx: Math.min(width, height) / 2,
  };
  return (
    <G fill="none">
      <Rect {...outline} stroke={palettes.light.surface} strokeWidth={5} />
      <Rect {...outline} stroke={palettes.light.primary} strokeWidth={3} />
    </G>
  );
}

interface PackPhotoProps {
  verificationId: string;
  kind: PhotoKind;
  ringedPockets?: PocketBox[];
}

export function PackPhoto({ verificationId, kind, ringedPockets = [] }: PackPhotoProps) {
  const { t } = useTranslation();
  const { data: uri, isError, refetch } = usePhotoUri(verificationId, kind);
  const description = t(`verification.photo.description.${kind}`);
  const count = ringedPockets.length;
  return (
    <View className="aspect-[3/4] w-full overflow-hidden rounded-control bg-muted-tint">
      {uri !== undefined && (
        <View
          accessible
          role="img"
          aria-label={
            count > 0 ? t("verification.photo.ringed", { description, count }) : description
          }
          className="flex-1"
        >
          <Image
            aria-hidden
            source={{ uri }}
            resizeMode="stretch"
            style={StyleSheet.absoluteFill}
          />
          <Svg viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`} style={StyleSheet.absoluteFill}>
            {ringedPockets.map((box, index) => (
              <PocketRing key={index} box={box} />
            ))}
          </Svg>
        </View>
      )}
      {uri === undefined && isError && (
        <Pressable
          role="button"
          onPress={() => void refetch()}
          className="flex-1 items-center justify-center gap-2 p-2 active:opacity-70"
        >
          <Icon name="image" color="muted" />
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3} className="text-center">
            {t("verification.photo.loadFailed")}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
