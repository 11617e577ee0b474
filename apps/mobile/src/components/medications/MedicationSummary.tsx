import { formatDuration, formatMedicationName, joinDetails } from "@homeround/formatting";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconTile, Text, type IconName } from "@/components/ui";
import type { Medication } from "@/lib/administrations";

import { describeDose, preventUnitBreaks } from "./medication-text";

const FORM_ICONS: [RegExp, IconName][] = [
  [/drop|liquid|solution|syrup|suspension|cream|gel|ointment/i, "droplet"],
  [/inhal|spray/i, "wind"],
  [/patch/i, "square"],
];

function getMedicationIcon({ form }: Medication): IconName {
  return FORM_ICONS.find(([pattern]) => pattern.test(form ?? ""))?.[1] ?? "package";
}

interface MedicationSummaryProps {
  medication: Medication;
  /** Follows the dose and route on the same line. */
  timing?: string;
  children?: ReactNode;
}

export function MedicationSummary({ medication, timing, children }: MedicationSummaryProps) {
  const { t } = useTranslation();
  const { indication, instructions, support_level: supportLevel } = medication;
  const { min_interval_minutes: intervalMinutes, max_doses_24h: maxDoseCount } = medication;
  const captions = [
    indication && t("medications.indication", { indication }),
    instructions,
    supportLevel !== "administer" && t(`medications.supportLevels.${supportLevel}`),
    intervalMinutes !== null &&
      t("medications.minInterval", { duration: formatDuration(intervalMinutes) }),
    maxDoseCount !== null && t("medications.maxDoses", { count: maxDoseCount }),
  ];
  return (
    <View className="flex-row gap-3">
      <IconTile
        icon={getMedicationIcon(medication)}
        tone={supportLevel === "self" ? "muted" : "primary"}
      />
      <View className="flex-1 gap-px">
        <Text variant="subheading">{preventUnitBreaks(formatMedicationName(medication))}</Text>
        <Text variant="detail">{joinDetails(describeDose(medication), timing)}</Text>
        {captions.filter(Boolean).map((caption, index) => (
          <Text key={index} variant="caption" color="muted">
            {caption}
          </Text>
        ))}
        {children}
      </View>
    </View>
  );
}
