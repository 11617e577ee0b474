import { joinDetails } from "@homeround/formatting";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";

import { IconTile, StatusChip, Text } from "@/components/ui";
import { VerifyPackLink } from "@/components/verification/VerifyPackLink";
import type { Administration, Medication } from "@/lib/administrations";

import { DoseButton } from "./DoseButton";
import { OUTCOME_STYLES } from "./outcomes";
import { useAdministrationSummary } from "./useAdministrationSummary";

interface AdministrationRowProps {
  /** The visit on screen, which is not always the one that made the record. */
  visitId: string;
  administration: Administration;
  medication: Medication;
  /** Shown above the outcome. */
  heading?: ReactNode;
  /** Undefined when the worker may not correct the record. */
  onChange: (() => void) | undefined;
}

export function AdministrationRow({
  visitId,
  administration,
  medication,
  heading,
  onChange,
}: AdministrationRowProps) {
  const { t } = useTranslation();
  const { outcome, reason, unit_count: unitCount } = administration;
  const summary = joinDetails(
    useAdministrationSummary(administration),
    administration.superseded_administration_id && t("medications.record.changed"),
    administration.is_queued && t("medications.record.queued"),
  );
  const details = joinDetails(
    unitCount !== null && t("medications.record.amount", { amount: unitCount }),
    reason,
  );
  return (
    <View className="flex-row items-start gap-3">
      <Animated.View entering={ZoomIn.duration(180)}>
        <IconTile {...OUTCOME_STYLES[outcome]} />
      </Animated.View>
      <View className="flex-1 flex-row flex-wrap items-start gap-x-3">
        <View className="min-h-11 grow basis-3/5 items-start justify-center gap-px">
          {heading}
          <Text variant="caption" weight="semibold" color={OUTCOME_STYLES[outcome].tone}>
            {summary}
          </Text>
          {details !== "" && (
            <Text variant="caption" color="muted" className="max-w-full">
              {details}
            </Text>
          )}
          {administration.flagged && (
            <View className="pt-1">
              <StatusChip label={t("medications.record.flagged")} icon="flag" tone="warning" />
            </View>
          )}
          <VerifyPackLink
            visitId={visitId}
            medication={medication}
            dueAt={administration.due_at}
            administration={administration}
          />
        </View>
        {onChange && (
          <DoseButton
            medication={medication}
            variant="link"
            label={t("medications.actions.change")}
            onPress={onChange}
          />
        )}
      </View>
    </View>
  );
}
