import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ProgressBar, Text } from "@/components/ui";
import type { Visit } from "@/lib/records";
import { countVisits } from "@/lib/visits";

export function DayProgress({ visits }: { visits: readonly Visit[] }) {
  const { t } = useTranslation();
  const counts = countVisits(visits);
  return (
    <View className="gap-2 pt-1">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text role="heading" variant="subheading">
          {t("today.yourVisits")}
        </Text>
        <Text variant="caption" color="muted">
          {t("today.progress", counts)}
        </Text>
      </View>
      <ProgressBar
        accessibilityLabel={t("today.progressLabel")}
        total={counts.totalCount}
        segments={[{ value: counts.completedCount, tone: "success" }]}
      />
    </View>
  );
}
