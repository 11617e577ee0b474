import { formatMedicationName } from "@homeround/formatting";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { Package, Plus } from "react-feather";

import { EmptyState, QueryContent } from "@/components/page";
import { Button } from "@/components/ui";
import type { ServiceUserProps } from "@/features/service-users/queries";
import { TabHeader } from "@/features/service-users/TabHeader";
import { useTimeFormat } from "@/hooks/useTimeFormat";

import { AddMedicationDialog } from "./AddMedicationDialog";
import { ChangeMedicationDialog } from "./ChangeMedicationDialog";
import { MedicationList } from "./MedicationList";
import { createMedicationsQuery, type Medication } from "./queries";
import { getMedicationStatus } from "./status";
import { StopMedicationDialog } from "./StopMedicationDialog";
import { UnallocatedDosesNotice } from "./UnallocatedDosesNotice";

// Held here and not in a list item, which a colleague's change could unmount mid-edit.
type OpenDialog = { type: "add" } | { type: "change" | "stop"; medication: Medication };

export function MedicationsTab({ serviceUser }: ServiceUserProps) {
  const timeFormat = useTimeFormat();
  const query = useQuery(createMedicationsQuery(serviceUser.id));
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const dialogProps = { serviceUser, onClose: () => setDialog(null) };

  function renderActions(medication: Medication) {
    const name = formatMedicationName(medication);
    return (
      <>
        {medication.active && (
          <Button
            variant="secondary"
            size="small"
            aria-label={`Change ${name}`}
            onClick={() => setDialog({ type: "change", medication })}
          >
            Change
          </Button>
        )}
        <Button
          variant="ghost"
          size="small"
          aria-label={`Stop ${name}`}
          onClick={() => setDialog({ type: "stop", medication })}
        >
          Stop
        </Button>
      </>
    );
  }

  function renderLists(medications: Medication[]) {
    const past = medications.filter(
      (medication) => getMedicationStatus(medication, timeFormat).hasEnded,
    );
    const current = medications.filter((medication) => !past.includes(medication));
    return (
      <>
        {current.length > 0 ? (
          <MedicationList
            label="Current medicines"
            medications={current}
            renderActions={renderActions}
          />
        ) : (
          <EmptyState
            icon={Package}
            title="No current medicines"
            message={
              serviceUser.active
                ? "Add each medicine from its pharmacy label. Workers are then prompted at the nearest visit."
                : "Restart their care to add medicines."
            }
          />
        )}
        {past.length > 0 && (
          <>
            <TabHeader title="Past medicines" />
            <MedicationList label="Past medicines" medications={past} />
          </>
        )}
      </>
    );
  }

  return (
    <div className="flex flex-col gap-4">
      <TabHeader title="Current medicines">
        {serviceUser.active && (
          <Button icon={Plus} onClick={() => setDialog({ type: "add" })}>
            Add medicine
          </Button>
        )}
      </TabHeader>
      <UnallocatedDosesNotice serviceUserId={serviceUser.id} />
      <QueryContent query={query}>{renderLists}</QueryContent>
      {dialog?.type === "add" && <AddMedicationDialog {...dialogProps} />}
      {dialog?.type === "change" && (
        <ChangeMedicationDialog {...dialogProps} medication={dialog.medication} />
      )}
      {dialog?.type === "stop" && (
        <StopMedicationDialog {...dialogProps} medication={dialog.medication} />
      )}
    </div>
  );
}
