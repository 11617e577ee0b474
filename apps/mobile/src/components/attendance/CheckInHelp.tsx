import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ListCard, ListRow, Sheet } from "@/components/ui";
import { CallOfficeRow } from "@/components/visits/CallOfficeRow";
import type { CheckIn } from "@/hooks/useCheckIn";
import { useOrganisation } from "@/hooks/useCurrentWorker";
import type { Position } from "@/lib/geofence";
import type { Visit } from "@/lib/records";

import { ManualEvidenceSheet } from "./ManualEvidenceSheet";
import { NoAccessSheet } from "./NoAccessSheet";

interface CheckInHelpProps {
  visit: Visit;
  checkIn: CheckIn;
  lastPosition?: Position;
  onClose: () => void;
  onNoAccessRecorded?: () => void;
}

/** The "I can't check in" sheet, and the sheets that it leads to. */
export function CheckInHelp(props: CheckInHelpProps) {
  const { visit, checkIn, lastPosition, onClose, onNoAccessRecorded } = props;
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const [choice, setChoice] = useState<"manual" | "no_access" | null>(null);
  const isWindowOpen = checkIn.manualWindow === "open";
  const canCheckInManually = isWindowOpen && organisation.allow_manual_checkin;

  async function saveNoAccess(reason: string): Promise<boolean> {
    const isStored = await checkIn.submitNoAccess(reason);
    if (isStored) onNoAccessRecorded?.();
    return isStored;
  }

  if (choice === "manual" && canCheckInManually) {
    return (
      <ManualEvidenceSheet
        visit={visit}
        purpose="check_in"
        lastPosition={lastPosition}
        onSubmit={checkIn.submitCheckIn}
        onClose={onClose}
      />
    );
  }
  if (choice === "no_access" && isWindowOpen) {
    return <NoAccessSheet visit={visit} onSave={saveNoAccess} onClose={onClose} />;
  }
  return (
    <Sheet
      title={t("checkIn.help.title")}
      subtitle={visit.service_user.full_name}
      onClose={onClose}
    >
      <ListCard>
        <CallOfficeRow />
        {isWindowOpen && visit.missed_reason !== "no_access" && (
          <ListRow
            icon="user-x"
            tone="danger"
            title={t("checkIn.noAccess.title")}
            description={t("checkIn.help.noAccessDescription")}
            onPress={() => setChoice("no_access")}
          />
        )}
        {canCheckInManually && (
          <ListRow
            icon="edit-3"
            title={t("attendance.manual.check_in")}
            description={t("checkIn.help.manualDescription")}
            onPress={() => setChoice("manual")}
          />
        )}
      </ListCard>
    </Sheet>
  );
}
