import { formatTime } from "@homeround/formatting";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, IconTile, Text, useAnnouncement } from "@/components/ui";
import { useOrganisation } from "@/hooks/useCurrentWorker";

import { type ResultStatus, STATUS_STYLES } from "./status-styles";

interface ResultCardProps {
  status: ResultStatus;
  summary: string;
  checkedAt?: string | null;
}

export function ResultCard({ status, summary, checkedAt }: ResultCardProps) {
  const { t } = useTranslation();
  const { timezone } = useOrganisation();
  const title = t(`verification.status.${status}`);
  useAnnouncement(`${title}. ${summary}`);
  return (
    <Card variant="hero" className="gap-3">
      <View className="items-center">
        <IconTile {...STATUS_STYLES[status]} size="large" />
      </View>
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      <Text variant="detail" className="text-center">
        {summary}
      </Text>
      <Text variant="caption" color="muted" className="text-center">
        {t(`verification.advice.${status}`)}
      </Text>
      {!!checkedAt && (
        <Text variant="caption" color="muted" className="text-center">
          {t("verification.checkedAt", { time: formatTime(checkedAt, timezone) })}
        </Text>
      )}
    </Card>
  );
}
