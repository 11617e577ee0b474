import { useTranslation } from "react-i18next";

import { StatusChip, type IconName, type Tone } from "@/components/ui";
import type { Visit } from "@/lib/records";
import { getDisplayStatus, type DisplayStatus } from "@/lib/visits";

const APPEARANCES: Record<DisplayStatus, { icon: IconName; tone: Tone }> = {
  scheduled: { icon: "clock", tone: "primary" },
  in_progress: { icon: "play", tone: "warning" },
  completed: { icon: "check", tone: "success" },
  missed: { icon: "alert-circle", tone: "danger" },
  no_access: { icon: "user-x", tone: "danger" },
  cancelled: { icon: "slash", tone: "muted" },
};

export function VisitStatusChip({ visit, isOnSolid }: { visit: Visit; isOnSolid?: boolean }) {
  const { t } = useTranslation();
  const status = getDisplayStatus(visit);
  return (
    <StatusChip
      label={t(`visits.status.${status}`)}
      isOnSolid={isOnSolid}
      {...APPEARANCES[status]}
    />
  );
}
