import { useTranslation } from "react-i18next";

import type { EvidencePurpose } from "@/lib/evidence";
import type { Visit } from "@/lib/records";

import { useTimeFormatter } from "./useTimeFormatter";

/** Describes the visit's check-in or check-out. Returns null when it has none. */
export function useAttendanceText(visit: Visit, purpose: EvidencePurpose) {
  const { t } = useTranslation();
  const { formatShortTime } = useTimeFormatter();
  const instant = visit[`${purpose}_at`];
  if (!instant) return null;
  const method = visit[`${purpose}_method`] ?? "office";
  const distance = visit[`${purpose}_distance_m`];
  const evidence =
    method === "gps" && distance !== null
      ? t("attendance.distanceFromAddress", { distance })
      : t(`attendance.evidence.${method}`);
  return {
    title: t(`attendance.recorded.${purpose}`, { time: formatShortTime(instant) }),
    description: visit[`is_${purpose}_queued`] ? `${evidence} · ${t("visits.queued")}` : evidence,
  };
}
