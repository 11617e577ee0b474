import { formatMedicationName, formatMediumDate, joinDetails } from "@homeround/formatting";
import type { ReactNode } from "react";
import { Package } from "react-feather";

import { Card, Chip, IconTile } from "@/components/ui";
import { useTimeFormat } from "@/hooks/useTimeFormat";

import { describeDirections, describeLimits, SUPPORT_LEVEL_LABELS } from "./descriptions";
import type { Medication } from "./queries";
import { getMedicationStatus } from "./status";

interface MedicationListProps {
  label: string;
  medications: Medication[];
  renderActions?: (medication: Medication) => ReactNode;
}

function MedicationItem({ medication, actions }: { medication: Medication; actions: ReactNode }) {
  const { hasEnded, chip } = getMedicationStatus(medication, useTimeFormat());
  const { indication, instructions, stop_reason } = medication;
  return (
    <li className="flex flex-wrap items-start gap-3 px-5 py-4">
      <IconTile icon={Package} tone={hasEnded ? "muted" : "primary"} />
      <div className="min-w-0 flex-1 basis-64 space-y-0.5">
        <div className="flex flex-wrap items-center gap-x-3">
          <h3 className="min-w-0 text-body font-semibold">{formatMedicationName(medication)}</h3>
          {chip && <Chip {...chip} />}
        </div>
        <p>{describeDirections(medication)}</p>
        <p className="whitespace-pre-line text-label empty:hidden">
          {joinDetails(indication, instructions, describeLimits(medication))}
        </p>
        <p className="text-caption text-muted">
          {joinDetails(
            SUPPORT_LEVEL_LABELS[medication.support_level],
            medication.form,
            `From ${formatMediumDate(medication.start_date)}`,
            stop_reason && `Reason for ending: ${stop_reason}`,
          )}
        </p>
      </div>
      <div className="flex gap-2 empty:hidden">{actions}</div>
    </li>
  );
}

export function MedicationList({ label, medications, renderActions }: MedicationListProps) {
  return (
    <Card>
      <ul aria-label={label} className="divide-y divide-border">
        {medications.map((medication) => (
          <MedicationItem
            key={medication.id}
            medication={medication}
            actions={renderActions?.(medication)}
          />
        ))}
      </ul>
    </Card>
  );
}
