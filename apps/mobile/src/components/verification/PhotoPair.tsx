import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/ui";
import type { Verification } from "@/lib/pack-photos";

import { PackPhoto } from "./PackPhoto";

interface PhotoPairProps {
  verificationId: string;
  emptiedPockets?: Verification["emptied_pockets"];
}

export function PhotoPair({ verificationId, emptiedPockets = [] }: PhotoPairProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-3">
      {(["before", "after"] as const).map((kind) => (
        <View key={kind} className="flex-1 gap-1.5">
          <PackPhoto
            verificationId={verificationId}
            kind={kind}
            ringedPockets={kind === "after" ? emptiedPockets.map(({ after }) => after) : []}
          />
          <Text variant="caption" color="muted">
            {t(`verification.photo.${kind}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
