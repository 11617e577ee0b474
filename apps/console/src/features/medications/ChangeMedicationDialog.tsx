import { formatMedicationName } from "@homeround/formatting";
import { FormProvider, useWatch } from "react-hook-form";

import { FieldRow, FormDialog, RadioGroupField, TextField, useZodForm } from "@/components/form";
import { AllergyNotice } from "@/features/service-users/notices";
import type { ServiceUserDialogProps } from "@/features/service-users/queries";
import { useTimeFormat } from "@/hooks/useTimeFormat";

import { buildChangeBody, createChangeSchema } from "./change-form";
import { describeDirections } from "./descriptions";
import { buildPrescriptionFormValues } from "./prescription-form";
import { FormHeading, PrescriptionFields } from "./PrescriptionFields";
import { type Medication, replaceMedication } from "./queries";
import { UrgentChangeFields } from "./UrgentChangeFields";

const TIMING_OPTIONS = [
  {
    value: false,
    label: "From tomorrow or later",
    description: "Today's doses stay as they are, so no day mixes the two.",
  },
  {
    value: true,
    label: "Urgent: now",
    description: "The old dose stops now, and you choose the first new dose.",
  },
];

export function ChangeMedicationDialog({
  serviceUser,
  medication,
  onClose,
}: ServiceUserDialogProps & { medication: Medication }) {
  const timeFormat = useTimeFormat();
  const form = useZodForm(createChangeSchema(timeFormat.today), {
    ...buildPrescriptionFormValues(medication),
    stop_reason: "",
    is_urgent: false,
    start_date: "",
    first_dose_date: timeFormat.today,
    first_dose_time: "",
  });
  const { control } = form;
  const isUrgent = useWatch({ control, name: "is_urgent" });

  return (
    <FormProvider {...form}>
      <FormDialog
        title={`Change ${formatMedicationName(medication)}`}
        description={`For ${serviceUser.full_name}. At present: ${describeDirections(medication)}`}
        variant="wide"
        submitLabel="Save change"
        successMessage="Medicine changed"
        form={form}
        save={(values) => replaceMedication(medication.id, buildChangeBody(values, timeFormat))}
        onClose={onClose}
      >
        <AllergyNotice serviceUser={serviceUser} />
        <PrescriptionFields />
        <FormHeading>About this change</FormHeading>
        <TextField
          control={control}
          name="stop_reason"
          label="Reason"
          hint="Say who asked for it, like Dr Rao by phone."
        />
        <RadioGroupField
          control={control}
          name="is_urgent"
          label="When it starts"
          options={TIMING_OPTIONS}
        />
        {isUrgent && <UrgentChangeFields medication={medication} />}
        <FieldRow>
          {!isUrgent && (
            <TextField
              control={control}
              name="start_date"
              label="First day"
              type="date"
              hint="Leave empty for the next day it is due."
              isOptional
            />
          )}
          <TextField control={control} name="end_date" label="Last day" type="date" isOptional />
        </FieldRow>
      </FormDialog>
    </FormProvider>
  );
}
