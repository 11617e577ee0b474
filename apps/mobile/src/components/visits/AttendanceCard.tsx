import { useTranslation } from "react-i18next";

import { ListCard, ListRow } from "@/components/ui";
import { useAttendanceText } from "@/hooks/useAttendanceText";
import type { Visit } from "@/lib/records";

export function AttendanceCard({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const checkInText = useAttendanceText(visit, "check_in");
  const checkOutText = useAttendanceText(visit, "check_out");
  return (
    <ListCard>
      {checkInText && <ListRow icon="log-in" tone="success" {...checkInText} />}
      {checkOutText && <ListRow icon="log-out" tone="success" {...checkOutText} />}
      {visit.status === "completed" && !checkOutText && (
        <ListRow
          icon="briefcase"
          tone="muted"
          title={t("attendance.closedByOffice")}
          description={t("attendance.noCheckOut")}
        />
      )}
      {visit.late_entry && (
        <ListRow
          icon="edit-3"
          tone="muted"
          title={t("visits.lateEntry", { name: visit.late_entry.entered_by_name })}
          description={visit.late_entry.reason}
        />
      )}
    </ListCard>
  );
}
