import { formatLongDate, formatMedicationName, joinDetails } from "@homeround/formatting";
import { useTranslation } from "react-i18next";

import { DoseWarnings } from "@/components/medications/DoseWarnings";
import { describeDose } from "@/components/medications/medication-text";
import { ListCard, Notice, Sheet } from "@/components/ui";
import { getRowKey } from "@/lib/mar-cells";
import type { Mar } from "@/lib/records";

import type { CellAddress } from "./MarGridRow";
import { MarRecord } from "./MarRecord";

interface MarCellSheetProps {
  mar: Mar;
  address: CellAddress;
  onClose: () => void;
}

export function MarCellSheet({ mar, address, onClose }: MarCellSheetProps) {
  const { t } = useTranslation();
  const row = mar.rows.find((candidate) => getRowKey(candidate) === address.rowKey);
  const cell = row?.cells.find(({ date }) => date === address.date);
  if (!row || !cell) return null;

  const { status, reported_given: report } = cell;
  return (
    <Sheet
      title={formatMedicationName(row.medication)}
      subtitle={joinDetails(formatLongDate(cell.date), row.dose_time, describeDose(row.medication))}
      onClose={onClose}
    >
      {cell.has_conflict && <Notice tone="danger" message={t("mar.explanations.conflict")} />}
      {report && (
        <DoseWarnings
          warnings={[
            {
              cause: "reported_given",
              workerName: report.worker_name,
              occurredAt: report.occurred_at,
            },
          ]}
        />
      )}
      {status === "no_record" && <DoseWarnings warnings={[{ cause: "no_record" }]} />}
      {(status === "due" || status === "no_visit" || status === "absent") && (
        <Notice tone="muted" message={t(`mar.explanations.${status}`)} />
      )}
      {cell.administrations.length > 0 && (
        <ListCard>
          {cell.administrations.map((administration) => (
            <MarRecord key={administration.id} administration={administration} />
          ))}
        </ListCard>
      )}
    </Sheet>
  );
}
