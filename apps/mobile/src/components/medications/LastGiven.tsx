import { useTranslation } from "react-i18next";

import { Text } from "@/components/ui";
import { useTimeFormatter } from "@/hooks/useTimeFormatter";

export function LastGiven({ instant }: { instant: string | null }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useTimeFormatter();
  return (
    <Text variant="caption" color="muted">
      {instant
        ? t("medications.lastGiven", { time: formatDayAndTime(instant) })
        : t("medications.neverGiven")}
    </Text>
  );
}
