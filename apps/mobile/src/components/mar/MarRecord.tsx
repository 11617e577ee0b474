import { clsx } from "clsx";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { OUTCOME_STYLES } from "@/components/medications/outcomes";
import { useAdministrationSummary } from "@/components/medications/useAdministrationSummary";
import { IconTile, StatusChip, Text } from "@/components/ui";
import { VerificationResult } from "@/components/verification/VerificationResult";
import { useTimeFormatter } from "@/hooks/useTimeFormatter";
import { isEffective, type Administration } from "@/lib/administrations";

export function MarRecord({ administration }: { administration: Administration }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useTimeFormatter();
  const summary = useAdministrationSummary(administration);
  const {
    reason,
    late_entry: lateEntry,
    unit_count: unitCount,
    is_superseded: isSuperseded,
  } = administration;
  // Only a row built on the device has `is_queued`, and its `recorded_at` is an estimate.
  const hasServerTime = administration.is_queued === undefined;
  return (
    <View className="flex-row gap-3 py-3">
      {isEffective(administration) ? (
        <IconTile {...OUTCOME_STYLES[administration.outcome]} />
      ) : (
        <IconTile icon="rotate-ccw" tone="muted" />
      )}
      <View className="flex-1 gap-1">
        <Text
          variant="subheading"
          color={isSuperseded ? "muted" : "foreground"}
          className={clsx(isSuperseded && "line-through")}
        >
          {summary}
        </Text>
        {unitCount !== null && (
          <Text variant="detail">{t("medications.record.amount", { amount: unitCount })}</Text>
        )}
        {!!reason && <Text variant="detail">{t("mar.record.reason", { reason })}</Text>}
        {lateEntry && (
          <Text variant="caption" color="muted">
            {t("mar.record.lateEntry", {
              name: lateEntry.entered_by_name,
              reason: lateEntry.reason,
            })}
          </Text>
        )}
        {hasServerTime && (
          <Text variant="caption" color="muted">
            {t("mar.record.received", { time: formatDayAndTime(administration.recorded_at) })}
          </Text>
        )}
        <View className="flex-row flex-wrap gap-1.5">
          {administration.is_queued && (
            <StatusChip label={t("medications.record.queued")} icon="upload-cloud" tone="primary" />
          )}
          {isSuperseded && (
            <StatusChip label={t("mar.record.superseded")} icon="rotate-ccw" tone="muted" />
          )}
          {administration.superseded_administration_id !== null && (
            <StatusChip label={t("mar.record.correction")} icon="edit-2" tone="primary" />
          )}
          {administration.flagged && (
            <StatusChip label={t("medications.record.flagged")} icon="flag" tone="warning" />
          )}
          {administration.flag_causes.map((cause) => (
            <StatusChip
              key={cause}
              label={t(`mar.record.flagCauses.${cause}`)}
              icon="alert-triangle"
              tone="danger"
            />
          ))}
        </View>
        <VerificationResult administration={administration} />
      </View>
    </View>
  );
}
