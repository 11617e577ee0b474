import { useFormContext } from "react-hook-form";

import { FieldRow, SelectField, TextAreaField, TextField } from "@/components/form";

import { SUPPORT_LEVEL_LABELS } from "./descriptions";
import { type PrescriptionFormValues, SUPPORT_LEVELS } from "./prescription-form";
import { RecurrenceFields } from "./RecurrenceFields";

const SUPPORT_LEVEL_OPTIONS = SUPPORT_LEVELS.map((value) => ({
  value,
  label: SUPPORT_LEVEL_LABELS[value],
}));

export function FormHeading({ children }: { children: string }) {
  return <h3 className="mt-2 border-t border-border pt-4 text-body font-semibold">{children}</h3>;
}

/** The fields of `prescriptionSchema`, except `end_date`. Requires a FormProvider. */
export function PrescriptionFields() {
  const { control } = useFormContext<PrescriptionFormValues>();
  return (
    <>
      <FieldRow>
        <TextField control={control} name="name" label="Medicine" />
        <TextField
          control={control}
          name="strength"
          label="Strength"
          hint="Like 500 mg"
          isOptional
        />
        <TextField
          control={control}
          name="form"
          label="Form"
          hint="Like tablet or eye drops"
          isOptional
        />
      </FieldRow>
      <FieldRow>
        <TextField control={control} name="dose" label="Dose" hint="Like 2 tablets" />
        <TextField control={control} name="route" label="Route" hint="Like by mouth" />
        <SelectField
          control={control}
          name="support_level"
          label="Support"
          options={SUPPORT_LEVEL_OPTIONS}
        />
      </FieldRow>
      <RecurrenceFields />
      <FieldRow>
        <TextAreaField
          control={control}
          name="instructions"
          label="Instructions"
          rows={2}
          isOptional
        />
        <TextAreaField
          control={control}
          name="indication"
          label="What it is for"
          rows={2}
          isOptional
        />
      </FieldRow>
      <FormHeading>Safety checks</FormHeading>
      <FieldRow>
        <TextField
          control={control}
          name="min_interval_hours"
          label="Hours between doses"
          hint="Workers are warned if it is too soon."
          inputMode="decimal"
          isOptional
        />
        <TextField
          control={control}
          name="max_doses_24h"
          label="Most doses in 24 hours"
          hint="Count doses, not tablets."
          inputMode="numeric"
          isOptional
        />
      </FieldRow>
      <FieldRow>
        <TextField
          control={control}
          name="ingredient_group"
          label="Shared ingredient"
          hint="Medicines with the same word here count towards each other's limits."
          isOptional
        />
        <TextField
          control={control}
          name="pockets_per_dose"
          label="Pack pockets in one dose"
          hint="Needed to verify photos of a blister pack."
          inputMode="numeric"
          isOptional
        />
      </FieldRow>
    </>
  );
}
