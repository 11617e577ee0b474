import type { Schemas } from "@homeround/api-client";
import { palettes } from "@homeround/theme";
import { useTranslation } from "react-i18next";
import { Image, Pressable, StyleSheet, View } from "react-native";

import { Icon, Text } from "@/components/ui";
import { usePhotoUri } from "@/hooks/usePackPhotos";
import type { PhotoKind } from "@/lib/pack-photos";

type PocketBox = Schemas["PocketBox"];

/** A photo does not follow the theme, so the ring is always blue on white. */
function PocketRing({ box }: { box: PocketBox }) {
  return (
    <View
      className="absolute"
      style={{
        left: `${(box.center_x - box.width / 2) * 100}%`,
        top: `${(box.center_y - box.height / 2) * 100}%`,
        width: `${box.width * 100}%`,
        height: `${box.height * 100}%`,
      }}
    >
      <View
        className="absolute -bottom-1.5 -left-1.5 -right-1.5 -top-1.5 rounded-full border"
        style={{ borderColor: palettes.light.surface }}
      >
        <View
          className="flex-1 rounded-full border-[3px]"
          style={{ borderColor: palettes.light.primary }}
        />
      </View>
    </View>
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
          {ringedPockets.map((box, index) => (
            <PocketRing key={index} box={box} />
          ))}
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
