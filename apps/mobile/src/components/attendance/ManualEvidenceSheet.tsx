import { useTranslation } from "react-i18next";

import { DraftReasonSheet } from "@/components/common/DraftReasonSheet";
import { Notice } from "@/components/ui";
import { useOptionalPosition } from "@/hooks/useOptionalPosition";
import { buildPositionFields, type SubmitEvidence } from "@/lib/evidence";
import type { Position } from "@/lib/geofence";

import type { AttendanceProps } from "./AttendanceScreen";

const REASON_KEYS = {
  check_in: ["noGps", "wrongPin", "codeMissing", "runningLate"],
  check_out: ["noGps", "wrongPin", "codeMissing", "alreadyLeft"],
} as const;

interface ManualEvidenceSheetProps extends AttendanceProps {
  /** The position of a refused attempt, submitted unless a newer one arrives first. */
  lastPosition?: Position;
  onSubmit: SubmitEvidence;
  onClose: () => void;
}

export function ManualEvidenceSheet({
  visit,
  purpose,
  lastPosition,
  onSubmit,
  onClose,
}: ManualEvidenceSheetProps) {
  const { t } = useTranslation();
  const position = useOptionalPosition() ?? lastPosition;
  return (
    <DraftReasonSheet
      draftKey={`${purpose}:${visit.id}`}
      title={t(`attendance.manual.${purpose}`)}
      subtitle={visit.service_user.full_name}
      choices={REASON_KEYS[purpose].map((key) => t(`attendance.manual.reasons.${key}`))}
      submitLabel={t(purpose === "check_in" ? "checkIn.title" : "checkOut.title")}
      onSave={(reason) =>
        onSubmit({ method: "manual", reason, ...(position && buildPositionFields(position)) })
      }
      onClose={onClose}
    >
      <Notice tone="muted" message={t("attendance.manual.followUp")} />
    </DraftReasonSheet>
  );
}
