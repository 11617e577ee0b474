import { getFirstName } from "@homeround/formatting";
import type { TFunction } from "i18next";
import { View } from "react-native";

import { Icon, Text, type IconName } from "@/components/ui";
import type { Visit } from "@/lib/records";

export interface VisitFact {
  icon: IconName;
  text: string;
}

export function listVisitFacts(t: TFunction, visit: Visit): VisitFact[] {
  if (visit.status === "cancelled") {
    return visit.cancel_reason ? [{ icon: "info", text: visit.cancel_reason }] : [];
  }
  const facts: VisitFact[] = [
    { icon: "check-square", text: t("today.taskCount", { count: visit.tasks.length }) },
    { icon: "package", text: t("today.doseCount", { count: visit.doses.length }) },
  ];
  const colleagueNames = visit.overlapping_visits.flatMap(({ worker_name }) => worker_name ?? []);
  if (colleagueNames.length > 0) {
    const names = colleagueNames.map(getFirstName).join(", ");
    facts.push({ icon: "users", text: t("today.withColleagues", { names }) });
  }
  return facts;
}

interface VisitFactsProps {
  facts: readonly VisitFact[];
  color: "muted" | "on-solid";
}

export function VisitFacts({ facts, color }: VisitFactsProps) {
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-1">
      {facts.map(({ icon, text }) => (
        <View key={icon} className="max-w-full flex-row items-center gap-1.5">
          <Icon name={icon} size={15} color={color} />
          <Text variant={color === "muted" ? "caption" : "detail"} color={color} className="shrink">
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}
