import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Card, Text } from "@/components/ui";

import { PackPhoto } from "./PackPhoto";

export function BeforePhotoCard({ draftId, onRetake }: { draftId: string; onRetake: () => void }) {
  const { t } = useTranslation();
  return (
    <Card className="flex-row gap-4">
      <View className="w-20">
        <PackPhoto verificationId={draftId} kind="before" />
      </View>
      <View className="-mb-2 flex-1 items-start gap-0.5">
        <Text variant="subheading">{t("verification.record.saved")}</Text>
        <Text variant="detail" color="muted">
          {t("verification.record.instruction")}
        </Text>
        <Button
          label={t("verification.camera.retake")}
          accessibilityLabel={t("verification.record.retakeBefore")}
          variant="link"
          size="compact"
          icon="camera"
          onPress={onRetake}
        />
      </View>
    </Card>
  );
}
