import type { Schemas } from "@homeround/api-client";
import { formatMedicationName, joinDetails } from "@homeround/formatting";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { AlertCircle, Check, Inbox, Plus } from "react-feather";

import { EmptyState, QueryContent } from "@/components/page";
import { Button, ButtonLink, Chip, Section } from "@/components/ui";
import { rejectedActionGroupsQuery } from "@/features/rejected-actions/queries";
import { AddVisitDialog } from "@/features/visits/AddVisitDialog";
import { useTimeFormat } from "@/hooks/useTimeFormat";
import { type Group, groupBy } from "@/lib/group-by";
import { formatCount } from "@/lib/text";

import { createUnallocatedDosesQuery } from "./queries";

type UnallocatedDose = Schemas["UnallocatedDose"];

function DoseLine({ dose }: { dose: UnallocatedDose }) {
  const { nowMs } = useTimeFormat();
  const dueMs = Date.parse(dose.due_at);
  const pendingActions = useQuery(rejectedActionGroupsQuery).data?.flat();
  const isReportedGiven = pendingActions?.some(
    ({ payload }) =>
      payload.outcome === "given" &&
      payload.medication_id === dose.medication_id &&
      Date.parse(payload.due_at ?? "") === dueMs,
  );
  return (
    <p className="flex flex-wrap items-center gap-x-3 py-0.5">
      {joinDetails(formatMedicationName(dose), dose.dose)}
      {isReportedGiven && (
        <Chip label="Reported given, awaiting review" icon={Inbox} tone="warning" />
      )}
      {isReportedGiven === false && dueMs < nowMs && (
        <Chip label="Overdue" icon={AlertCircle} tone="danger" />
      )}
    </p>
  );
}

function ServiceUserDoses({
  doses,
  onAddVisit,
}: {
  doses: Group<UnallocatedDose>;
  onAddVisit: (dose: UnallocatedDose) => void;
}) {
  const { formatDateTime } = useTimeFormat();
  const [{ service_user_id, service_user_name }] = doses;
  return (
    <Section
      title={service_user_name}
      description={`${formatCount(doses.length, "dose")} with no visit within an hour`}
      actions={
        <ButtonLink
          to={`/service-users/${service_user_id}?tab=schedules`}
          variant="ghost"
          size="small"
        >
          Open schedules
        </ButtonLink>
      }
    >
      <ul>
        {[...groupBy(doses, (dose) => dose.due_at)].map(([dueAt, dueDoses]) => (
          <li
            key={dueAt}
            className="flex flex-wrap items-center gap-x-4 gap-y-1 border-t border-border py-2.5 last:pb-0"
          >
            <p className="w-40 font-semibold">{formatDateTime(dueAt)}</p>
            <div className="min-w-0 flex-1 basis-40">
              {dueDoses.map((dose) => (
                <DoseLine key={dose.medication_id} dose={dose} />
              ))}
            </div>
            <Button
              variant="secondary"
              size="small"
              icon={Plus}
              onClick={() => onAddVisit(dueDoses[0])}
            >
              Add visit
            </Button>
          </li>
        ))}
      </ul>
    </Section>
  );
}

export function UnallocatedDosesTab() {
  const { today, getLocalDate, formatTime } = useTimeFormat();
  const query = useQuery(createUnallocatedDosesQuery(today));
  const [selectedDose, setSelectedDose] = useState<UnallocatedDose | null>(null);

  return (
    <div className="flex flex-col gap-3">
      <QueryContent query={query}>
        {(doses) =>
          doses.length === 0 ? (
            <EmptyState
              icon={Check}
              tone="success"
              title="Every dose has a visit"
              message="This covers today and the next two days."
            />
          ) : (
            [...groupBy(doses, (dose) => dose.service_user_id)].map(([serviceUserId, group]) => (
              <ServiceUserDoses key={serviceUserId} doses={group} onAddVisit={setSelectedDose} />
            ))
          )
        }
      </QueryContent>
      {selectedDose && (
        <AddVisitDialog
          initialValues={{
            service_user: {
              id: selectedDose.service_user_id,
              full_name: selectedDose.service_user_name,
            },
            date: getLocalDate(selectedDose.due_at),
            start_time: formatTime(selectedDose.due_at),
          }}
          onClose={() => setSelectedDose(null)}
        />
      )}
    </div>
  );
}
