import { useQuery } from "@tanstack/react-query";
import { FormProvider, useWatch } from "react-hook-form";

import { dateSchema, FieldRow, FormDialog, TextField, useZodForm } from "@/components/form";
import { Notice } from "@/components/ui";
import { AllergyNotice } from "@/features/service-users/notices";
import type { ServiceUserDialogProps, ServiceUserProps } from "@/features/service-users/queries";
import { useTimeFormat } from "@/hooks/useTimeFormat";

import { describeDirections } from "./descriptions";
import {
  buildPrescriptionBody,
  buildPrescriptionFormValues,
  type PrescriptionFormValues,
  prescriptionSchema,
} from "./prescription-form";
import { FormHeading, PrescriptionFields } from "./PrescriptionFields";
import { createMedication, createMedicationsQuery } from "./queries";
import { getMedicationStatus } from "./status";

const medicationSchema = prescriptionSchema
  .extend({ start_date: dateSchema })
  .refine(({ start_date, end_date }) => !end_date || end_date >= start_date, {
    path: ["end_date"],
    error: "This is before the first day",
  });

function DuplicateNameNotice({ serviceUser }: ServiceUserProps) {
  const timeFormat = useTimeFormat();
  const name = useWatch<PrescriptionFormValues, "name">({ name: "name" }).trim().toLowerCase();
  const { data: medications } = useQuery(createMedicationsQuery(serviceUser.id));
  const duplicate = medications?.find(
    (medication) =>
      medication.name.toLowerCase() === name &&
      !getMedicationStatus(medication, timeFormat).hasEnded,
  );
  if (!duplicate) return null;
  return (
    <div className="w-full">
      <Notice role="status" tone="warning" title={`${duplicate.name} is already on their chart`}>
        {describeDirections(duplicate)}. Both would be given. To replace it, cancel and use Change.
      </Notice>
    </div>
  );
}

export function AddMedicationDialog({ serviceUser, onClose }: ServiceUserDialogProps) {
  const { today } = useTimeFormat();
  const form = useZodForm(medicationSchema, {
    ...buildPrescriptionFormValues(),
    start_date: today,
  });
  return (
    <FormProvider {...form}>
      <FormDialog
        title="Add a medicine"
        description={`For ${serviceUser.full_name}. Copy the details from the pharmacy label.`}
        variant="wide"
        submitLabel="Add medicine"
        successMessage="Medicine added"
        notice={<DuplicateNameNotice serviceUser={serviceUser} />}
        form={form}
        save={(values) =>
          createMedication({ ...buildPrescriptionBody(values), service_user_id: serviceUser.id })
        }
        onClose={onClose}
      >
        <AllergyNotice serviceUser={serviceUser} />
        <PrescriptionFields />
        <FormHeading>Dates</FormHeading>
        <FieldRow>
          <TextField control={form.control} name="start_date" label="First day" type="date" />
          <TextField
            control={form.control}
            name="end_date"
            label="Last day"
            type="date"
            hint="For a short course."
            isOptional
          />
        </FieldRow>
      </FormDialog>
    </FormProvider>
  );
}
