import { formatMedicationName } from "@homeround/formatting";

import { ReasonDialog } from "@/components/form";
import { Notice } from "@/components/ui";
import type { ServiceUserDialogProps } from "@/features/service-users/queries";

import { type Medication, stopMedication } from "./queries";

export function StopMedicationDialog({
  serviceUser,
  medication,
  onClose,
}: ServiceUserDialogProps & { medication: Medication }) {
  return (
    <ReasonDialog
      title={`Stop ${formatMedicationName(medication)}?`}
      description={`${serviceUser.full_name}'s current dose stops now, along with any planned change to it. The MAR chart keeps what was recorded.`}
      hint="Workers see this."
      submitLabel="Stop medicine"
      successMessage="Medicine stopped"
      isDestructive
      save={(reason) => stopMedication(medication.id, reason)}
      onClose={onClose}
    >
      <Notice tone="warning">
        A phone with no signal still shows it. If a dose is due soon, ring the worker.
      </Notice>
    </ReasonDialog>
  );
}
