import { AlertTriangle, Archive, Heart, Pause } from "react-feather";

import { Notice } from "@/components/ui";
import { useTimeFormat } from "@/hooks/useTimeFormat";

import type { ServiceUserProps } from "./queries";

export function AllergyNotice({ serviceUser: { allergies } }: ServiceUserProps) {
  if (!allergies) return <Notice tone="warning" title="Allergies not recorded" />;
  return (
    <Notice tone="danger" icon={AlertTriangle}>
      <strong className="font-semibold">Allergies:</strong> {allergies}
    </Notice>
  );
}

export function ServiceUserNotices({ serviceUser }: ServiceUserProps) {
  const { formatDateTime } = useTimeFormat();
  const {
    absence,
    care_ended_at: careEndedAt,
    resuscitation_status: resuscitationStatus,
  } = serviceUser;
  return (
    <div className="flex flex-col gap-3 print:hidden">
      {careEndedAt && (
        <Notice tone="warning" icon={Archive} title={`Care ended ${formatDateTime(careEndedAt)}`}>
          {serviceUser.care_end_reason}
        </Notice>
      )}
      {absence && !careEndedAt && (
        <Notice
          tone="warning"
          icon={Pause}
          title={`Away since ${formatDateTime(absence.starts_at)}: ${absence.reason}`}
        >
          No visits or medicines are due until{" "}
          {absence.ends_at
            ? formatDateTime(absence.ends_at)
            : "you set their return, under Details"}
          .
        </Notice>
      )}
      <div className="grid gap-3 md:grid-cols-2">
        <AllergyNotice serviceUser={serviceUser} />
        <Notice tone={resuscitationStatus ? "primary" : "warning"} icon={Heart}>
          <strong className="font-semibold">Resuscitation:</strong>{" "}
          {resuscitationStatus ?? "not recorded"}
        </Notice>
      </div>
    </div>
  );
}
