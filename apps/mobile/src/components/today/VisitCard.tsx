import { formatShortDate, formatTime, formatTimeRange, getLocalDate } from "@homeround/formatting";
import { router } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, Icon, Text } from "@/components/ui";
import { VisitStatusChip } from "@/components/visits/VisitStatusChip";
import { useOrganisation } from "@/hooks/useCurrentWorker";
import type { Visit } from "@/lib/records";
import { getDisplayStatus } from "@/lib/visits";

import { listVisitFacts, VisitFacts, type VisitFact } from "./VisitFacts";

interface CardContentProps {
  visit: Visit;
  facts: VisitFact[];
  timeZone: string;
}

function CurrentVisitContent({ visit, facts, timeZone }: CardContentProps) {
  const { t } = useTranslation();
  const times = formatTimeRange(visit.planned_start, visit.planned_end, timeZone);
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-2 pb-1">
        <Text variant="label" color="on-solid">
          {t(visit.status === "in_progress" ? "today.now" : "today.next", { times })}
        </Text>
        <VisitStatusChip visit={visit} isOnSolid />
      </View>
      <Text variant="title" color="on-solid" role="heading">
        {visit.service_user.full_name}
      </Text>
      <Text variant="detail" color="on-solid">
        {visit.service_user.address}
      </Text>
      <View className="flex-row items-center gap-3 pt-2">
        <View className="flex-1">
          <VisitFacts facts={facts} color="on-solid" />
        </View>
        <View className="h-11 w-11 items-center justify-center rounded-full bg-on-primary">
          <Icon name="arrow-right" color="primary" />
        </View>
      </View>
    </View>
  );
}

function OtherVisitContent({ visit, facts, timeZone }: CardContentProps) {
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-1">
      <View className="min-w-12">
        <Text variant="subheading">{formatTime(visit.planned_start, timeZone)}</Text>
        <Text variant="caption" color="muted">
          {formatTime(visit.planned_end, timeZone)}
        </Text>
      </View>
      <View className="grow basis-44 gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text variant="subheading" className="shrink">
            {visit.service_user.full_name}
          </Text>
          <VisitStatusChip visit={visit} />
        </View>
        <Text variant="caption" color="muted" className="pb-0.5">
          {visit.service_user.address}
        </Text>
        <VisitFacts facts={facts} color="muted" />
      </View>
    </View>
  );
}

interface VisitCardProps {
  visit: Visit;
  /** The date of the list. An overnight visit can have started before it. */
  date: string;
  isCurrent: boolean;
}

export const VisitCard = memo(function VisitCard({ visit, date, isCurrent }: VisitCardProps) {
  const { t } = useTranslation();
  const { timezone } = useOrganisation();
  const facts = listVisitFacts(t, visit);
  const startDate = getLocalDate(visit.planned_start, timezone);
  if (startDate < date) {
    facts.unshift({ icon: "moon", text: t("today.from", { date: formatShortDate(startDate) }) });
  }
  const accessibilityLabel = [
    visit.service_user.full_name,
    formatTimeRange(visit.planned_start, visit.planned_end, timezone),
    t(`visits.status.${getDisplayStatus(visit)}`),
    visit.service_user.address,
    ...facts.map((fact) => fact.text),
  ].join(", ");
  const Content = isCurrent ? CurrentVisitContent : OtherVisitContent;
  return (
    <Card
      variant={isCurrent ? "solid" : "surface"}
      accessibilityLabel={accessibilityLabel}
      onPress={() => router.navigate(`/visits/${visit.id}`)}
    >
      <Content visit={visit} facts={facts} timeZone={timezone} />
    </Card>
  );
});
