import { type Schemas, unwrapResponse } from "@homeround/api-client";
import { z } from "zod";

import { api } from "@/api/client";
import {
  FormDialog,
  RadioGroupField,
  reasonSchema,
  TextAreaField,
  TextField,
  useZodForm,
} from "@/components/form";
import { useTimeFormat } from "@/hooks/useTimeFormat";

import { OUTCOME_CHIPS, OUTCOME_OPTIONS, OUTCOMES, unitCountSchema } from "./outcomes";

const CORRECTION_OPTIONS = [
  ...OUTCOME_OPTIONS,
  { value: "voided", label: "Withdraw it: entered in error" },
];

const correctionSchema = z.object({
  outcome: z.enum([...OUTCOMES, "voided"], "Choose one"),
  unit_count: unitCountSchema.optional(),
  reason: reasonSchema,
});

interface CorrectionDialogProps {
  administration: Schemas["AdministrationResponse"];
  medicationName: string;
  onClose: () => void;
}

export function CorrectionDialog({
  administration,
  medicationName,
  onClose,
}: CorrectionDialogProps) {
  const { formatDateTime } = useTimeFormat();
  const isPrn = administration.due_at === null;
  const form = useZodForm(correctionSchema, {
    reason: "",
    unit_count: administration.unit_count?.toString() ?? (isPrn ? "" : undefined),
  });

  function correctAdministration({ outcome, ...values }: z.output<typeof correctionSchema>) {
    const params = { path: { administration_id: administration.id } };
    const body =
      outcome === "voided"
        ? { ...values, outcome: administration.outcome, is_voided: true }
        : { ...values, outcome };
    return unwrapResponse(
      api.POST("/admin/administrations/{administration_id}/correct", { params, body }),
    );
  }

  return (
    <FormDialog
      title={`Correct ${medicationName}`}
      description={`${administration.recorded_by_name} recorded ${OUTCOME_CHIPS[administration.outcome].label} on ${formatDateTime(administration.occurred_at)}. That stays on the record beside your correction.`}
      submitLabel="Save correction"
      successMessage="Record corrected"
      form={form}
      save={correctAdministration}
      onClose={onClose}
    >
      <RadioGroupField
        control={form.control}
        name="outcome"
        label="What it should say"
        options={CORRECTION_OPTIONS}
      />
      {isPrn && (
        <TextField control={form.control} name="unit_count" label="Amount" inputMode="decimal" />
      )}
      <TextAreaField control={form.control} name="reason" label="Reason for the correction" />
    </FormDialog>
  );
}
