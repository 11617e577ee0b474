import { useTranslation } from "react-i18next";

import { useCurrentWorker } from "@/hooks/useCurrentWorker";
import { useTimeFormatter } from "@/hooks/useTimeFormatter";
import type { Administration } from "@/lib/administrations";

/** "Given 08:09 by you" */
export function useAdministrationSummary(administration: Administration): string {
  const { t } = useTranslation();
  const { formatShortTime } = useTimeFormatter();
  const isOwn = useCurrentWorker().id === administration.recorded_by;
  const { is_voided: isVoided } = administration;
  return t(isOwn ? "medications.record.byYou" : "medications.record.byWorker", {
    outcome: t(`medications.outcomes.${isVoided ? "voided" : administration.outcome}`),
    time: formatShortTime(isVoided ? administration.recorded_at : administration.occurred_at),
    name: administration.recorded_by_name,
  });
}
