import type { Schemas } from "@homeround/api-client";
import { joinDetails } from "@homeround/formatting";
import { AlertCircle, Circle } from "react-feather";

import { Chip, Notice, Section } from "@/components/ui";
import { AdministrationEntry } from "@/features/administrations/AdministrationEntry";
import type { VisitRecord } from "@/features/visits/queries";
import { useTimeFormat } from "@/hooks/useTimeFormat";

import { describeMedication, type DoseGroup, listDoseGroups } from "./dose-groups";

export function UnrecordedChip({ visit }: { visit: VisitRecord }) {
  return visit.status === "completed" || visit.status === "missed" ? (
    <Chip label="No record received" icon={AlertCircle} tone="danger" />
  ) : (
    <Chip label="Not recorded" icon={Circle} tone="muted" />
  );
}

export function DoseNotices({ dose }: { dose: Schemas["Dose"] }) {
  const { formatRecentTime } = useTimeFormat();
  return (
    <>
      {dose.reported_given && (
        <Notice tone="warning" title="Reported given, awaiting review">
          By {dose.reported_given.worker_name}, {formatRecentTime(dose.reported_given.occurred_at)}.
          Accept or dismiss it under Needs attention.
        </Notice>
      )}
      {dose.possibly_given_by && (
        <Notice tone="warning">
          {dose.possibly_given_by} may have given this. Check before giving.
        </Notice>
      )}
      {dose.has_conflict && (
        <Notice tone="danger">The records of this dose conflict. Check what was given.</Notice>
      )}
    </>
  );
}

function DoseItem({ visit, group }: { visit: VisitRecord; group: DoseGroup }) {
  const { formatRecentTime, getLocalDate } = useTimeFormat();
  const medication = describeMedication(visit, group.medication_id);
  const { dose, due_at } = group;
  const dueText = due_at
    ? `Due ${formatRecentTime(due_at, getLocalDate(visit.planned_start))}`
    : "When required";

  return (
    <li className="flex flex-col gap-2 py-3 first:pt-0 last:pb-0">
      <div className="flex flex-wrap items-center justify-between gap-2">
        <div className="min-w-0">
          <h3 className="font-semibold">{medication.name}</h3>
          <p className="text-label text-muted">
            {joinDetails(
              medication.dose,
              dueText,
              dose?.responsible_worker_name && `${dose.responsible_worker_name} to give`,
            )}
          </p>
        </div>
        {dose && !dose.administration && !dose.reported_given && <UnrecordedChip visit={visit} />}
      </div>
      {dose && <DoseNotices dose={dose} />}
      {group.administrations.map((administration) => (
        <AdministrationEntry
          key={administration.id}
          administration={administration}
          medicationName={medication.name}
        />
      ))}
    </li>
  );
}

export function MedicationsSection({ visit }: { visit: VisitRecord }) {
  const groups = listDoseGroups(visit);
  return (
    <Section title="Medicines" description={groups.length === 0 && "None due at this visit."}>
      <ul className="divide-y divide-border empty:hidden">
        {groups.map((group) => (
          <DoseItem key={group.key} visit={visit} group={group} />
        ))}
      </ul>
    </Section>
  );
}
