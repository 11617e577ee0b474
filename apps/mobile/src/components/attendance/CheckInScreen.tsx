import { router } from "expo-router";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { StateMessage, type ButtonProps } from "@/components/ui";
import { useCheckIn } from "@/hooks/useCheckIn";
import { useTimeFormatter } from "@/hooks/useTimeFormatter";
import type { Position } from "@/lib/geofence";
import type { Visit } from "@/lib/records";
import { isAwaitingCheckIn } from "@/lib/visits";

import { AttendanceScreen } from "./AttendanceScreen";
import { CheckInHelp } from "./CheckInHelp";
import { EvidenceStep } from "./EvidenceStep";
import { RecordedStep } from "./RecordedStep";

export function CheckInScreen({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const { formatShortTime } = useTimeFormatter();
  const checkIn = useCheckIn(visit);
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const [isNoAccessRecorded, setIsNoAccessRecorded] = useState(false);
  const [lastPosition, setLastPosition] = useState<Position>();
  const visitPath = `/visits/${visit.id}`;
  const isCheckedIn = visit.status === "in_progress";
  const canCheckIn = isAwaitingCheckIn(visit) && checkIn.standardWindow !== "too_early";
  const shouldReturn = isNoAccessRecorded || !(isCheckedIn || canCheckIn);

  // The visit's own screen explains a no-access report, a cancellation or a new start time.
  useEffect(() => {
    if (shouldReturn) router.dismissTo(visitPath);
  }, [shouldReturn, visitPath]);

  if (shouldReturn) return null;
  if (isCheckedIn) return <RecordedStep visit={visit} purpose="check_in" nextPath={visitPath} />;

  const helpAction: ButtonProps = {
    label: t("checkIn.help.title"),
    onPress: () => setIsHelpOpen(true),
  };
  return (
    <>
      {checkIn.standardWindow === "open" ? (
        <EvidenceStep
          visit={visit}
          purpose="check_in"
          fallbackAction={helpAction}
          isPaused={isHelpOpen}
          onPositionRead={setLastPosition}
          onSubmit={checkIn.submitCheckIn}
        />
      ) : (
        <AttendanceScreen visit={visit} purpose="check_in" actions={[helpAction]}>
          <StateMessage
            icon="clock"
            tone="warning"
            title={t("checkIn.closed")}
            message={t("checkIn.closedAt", { time: formatShortTime(visit.planned_end) })}
          />
        </AttendanceScreen>
      )}
      {isHelpOpen && (
        <CheckInHelp
          visit={visit}
          checkIn={checkIn}
          lastPosition={lastPosition}
          onClose={() => setIsHelpOpen(false)}
          onNoAccessRecorded={() => setIsNoAccessRecorded(true)}
        />
      )}
    </>
  );
}
