import { formatLongDate, formatMedicationName, joinDetails } from "@homeround/formatting";
import { Link } from "react-router";

import { Dialog, DialogBody, Notice } from "@/components/ui";
import { AdministrationEntry } from "@/features/administrations/AdministrationEntry";
import { useVisitLink } from "@/features/visits/useVisitLink";
import { useTimeFormat } from "@/hooks/useTimeFormat";

import { getCellAppearance } from "./cell-appearance";
import type { MarCell, MarRow } from "./queries";

export function MarCellDialog({
  row,
  cell,
  onClose,
}: {
  row: MarRow;
  cell: MarCell;
  onClose: () => void;
}) {
  const { formatDateTime } = useTimeFormat();
  const getVisitLink = useVisitLink();
  const medicationName = formatMedicationName(row.medication);
  const explanation = getCellAppearance(cell)?.explanation;
  const visitIds = [
    ...new Set([...cell.administrations.map((record) => record.visit_id), cell.visit_id]),
  ].filter((id) => id !== null);

  return (
    <Dialog
      title={medicationName}
      description={joinDetails(
        row.dose,
        formatLongDate(cell.date),
        row.dose_time && `due ${row.dose_time}`,
      )}
      onClose={onClose}
    >
      <DialogBody>
        {explanation && <Notice tone={cell.is_derived ? "danger" : "muted"}>{explanation}</Notice>}
        {cell.has_conflict && (
          <Notice tone="danger" title="Conflicting records">
            Another entry was made after this dose was given. Check whether it was given twice.
          </Notice>
        )}
        {cell.reported_given && (
          <Notice tone="warning" title="Reported given, awaiting review">
            {cell.reported_given.worker_name}, {formatDateTime(cell.reported_given.occurred_at)}.
            Accept or dismiss it under Needs attention.
          </Notice>
        )}
        {cell.administrations.map((administration) => (
          <div key={administration.id} className="rounded-control border border-border p-3.5">
            <AdministrationEntry administration={administration} medicationName={medicationName} />
          </div>
        ))}
        <div className="flex flex-wrap gap-4 empty:hidden">
          {visitIds.map((visitId, index) => (
            <Link key={visitId} to={getVisitLink(visitId)} className="text-link" onClick={onClose}>
              {visitIds.length > 1 ? `Open visit ${index + 1}` : "Open the visit"}
            </Link>
          ))}
        </div>
      </DialogBody>
    </Dialog>
  );
}
