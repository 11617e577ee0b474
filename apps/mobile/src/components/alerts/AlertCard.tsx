import { formatTime } from "@homeround/formatting";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, type IconName, IconTile, StatusChip, Text, type Tone } from "@/components/ui";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useCurrentWorker, useOrganisation } from "@/hooks/useCurrentWorker";
import { type Alert, isVisitUnavailable } from "@/lib/alerts";

const MAX_RELATIVE_AGE_MINUTES = 10;

function getTileProps(alert: Alert, isCareWorker: boolean): { icon: IconName; tone: Tone } {
  switch (alert.type) {
    case "schedule_change":
      return alert.visit_status === "cancelled"
        ? { icon: "slash", tone: "muted" }
        : { icon: "calendar", tone: "primary" };
    case "visit_due":
      return { icon: "clock", tone: "warning" };
    case "late_checkin":
      return { icon: "alert-circle", tone: "danger" };
    case "flag_followup":
      // A care worker is told of resolutions, and the office of new follow-ups.
      return { icon: "flag", tone: isCareWorker ? "success" : "warning" };
    case "general":
      return { icon: "message-square", tone: "primary" };
  }
}

function useAgeText(createdAt: string): string {
  const { t } = useTranslation();
  const { timezone } = useOrganisation();
  const ageMinutes = Math.floor((useCurrentTime().getTime() - Date.parse(createdAt)) / 60_000);
  if (ageMinutes > MAX_RELATIVE_AGE_MINUTES) return formatTime(createdAt, timezone);
  return ageMinutes < 1 ? t("alerts.justNow") : t("alerts.minutesAgo", { count: ageMinutes });
}

interface AlertCardProps {
  alert: Alert;
  onPress: () => void;
}

export function AlertCard({ alert, onPress }: AlertCardProps) {
  const { t } = useTranslation();
  const isCareWorker = useCurrentWorker().role === "care_worker";
  const ageText = useAgeText(alert.created_at);
  const isUnread = alert.read_at === null;
  const chipLabel = isCareWorker && isVisitUnavailable(alert) && t("alerts.reassignedVisit.title");
  const labelParts = [isUnread && t("alerts.unread"), alert.title, alert.body, chipLabel, ageText];

  return (
    <Card
      className="flex-row gap-3"
      accessibilityLabel={labelParts.filter(Boolean).join(", ")}
      onPress={onPress}
    >
      <IconTile {...getTileProps(alert, isCareWorker)} />
      <View className="flex-1 gap-1">
        <View className="flex-row gap-3">
          <Text variant="subheading" className="flex-1">
            {alert.title}
          </Text>
          {isUnread && <View className="mt-1.5 h-2.5 w-2.5 rounded-full bg-primary" />}
        </View>
        <Text variant="detail">{alert.body}</Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text variant="caption" color="muted">
            {ageText}
          </Text>
          {!!chipLabel && <StatusChip label={chipLabel} icon="user-x" tone="muted" />}
        </View>
      </View>
    </Card>
  );
}
