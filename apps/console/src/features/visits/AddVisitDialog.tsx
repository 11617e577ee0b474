import { unwrapResponse } from "@homeround/api-client";

import { api } from "@/api/client";
import { useZodForm } from "@/components/form";
import { useTimeFormat } from "@/hooks/useTimeFormat";

import { ChangeDialog } from "./ChangeDialog";
import { createVisitPreviewRequest, type ProposedVisit, type VisitRecord } from "./queries";
import { ServiceUserField } from "./ServiceUserField";
import {
  createPlannedWindow,
  VisitFields,
  type VisitFormValues,
  visitSchema,
  type VisitValues,
} from "./visit-form";

interface AddVisitDialogProps {
  initialValues?: Partial<VisitFormValues>;
  onSaved?: (visit: VisitRecord) => void;
  onClose: () => void;
}

export function AddVisitDialog({ initialValues, onSaved, onClose }: AddVisitDialogProps) {
  const { today, convertToInstant } = useTimeFormat();
  const form = useZodForm(visitSchema, {
    worker_id: "",
    date: today,
    start_time: "",
    duration_min: "30",
    task_titles: "",
    is_primary_medication_visit: false,
    ...initialValues,
  });
  const validValues = visitSchema.safeParse(form.watch()).data;

  function createPlan(values: VisitValues): ProposedVisit {
    return {
      service_user_id: values.service_user.id,
      worker_id: values.worker_id,
      ...createPlannedWindow(convertToInstant(values.date, values.start_time), values.duration_min),
    };
  }

  function createVisit(values: VisitValues) {
    const { task_titles, is_primary_medication_visit } = values;
    const body = { ...createPlan(values), task_titles, is_primary_medication_visit };
    return unwrapResponse(api.POST("/admin/visits", { body }));
  }

  return (
    <ChangeDialog
      title="Add a visit"
      description="For a visit that repeats, add a schedule on the person's page instead."
      variant="wide"
      submitLabel="Add visit"
      successMessage="Visit added"
      form={form}
      previewRequest={validValues && createVisitPreviewRequest([createPlan(validValues)])}
      save={createVisit}
      onSaved={onSaved}
      onClose={onClose}
    >
      <ServiceUserField control={form.control} name="service_user" label="Service user" />
      <VisitFields control={form.control} />
    </ChangeDialog>
  );
}
