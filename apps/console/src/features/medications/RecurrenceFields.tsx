import { Plus, X } from "react-feather";
import { useFieldArray, useFormContext, useWatch } from "react-hook-form";

import { CheckboxGroupField, RadioGroupField, TextField } from "@/components/form";
import { Button, IconButton } from "@/components/ui";
import { WEEKDAY_OPTIONS } from "@/features/schedules/weekdays";

import type { PrescriptionFormValues } from "./prescription-form";

const MAX_DOSE_TIME_COUNT = 24;

const FREQUENCY_OPTIONS = [
  { value: "daily", label: "Every day" },
  { value: "weekly", label: "On set weekdays" },
  { value: "interval", label: "Every few days" },
  { value: "prn", label: "When required" },
];

function DoseTimeFields() {
  const { control } = useFormContext<PrescriptionFormValues>();
  const { fields, append, remove } = useFieldArray({ control, name: "recurrence.times" });
  return (
    <div className="flex flex-wrap items-start gap-3">
      {fields.map(({ id }, index) => (
        <div key={id} className="grid grid-cols-[9rem_auto] gap-1">
          <TextField
            control={control}
            name={`recurrence.times.${index}.value`}
            label={`Time ${index + 1}`}
            type="time"
          />
          {fields.length > 1 && (
            <IconButton
              icon={X}
              label={`Remove time ${index + 1}`}
              isPlain
              className="mt-8"
              onClick={() => remove(index)}
            />
          )}
        </div>
      ))}
      {fields.length < MAX_DOSE_TIME_COUNT && (
        <Button
          variant="secondary"
          size="small"
          icon={Plus}
          className="mt-8"
          onClick={() => append({ value: "" })}
        >
          Add a time
        </Button>
      )}
    </div>
  );
}

export function RecurrenceFields() {
  const { control } = useFormContext<PrescriptionFormValues>();
  const frequency = useWatch({ control, name: "recurrence.frequency" });
  return (
    <>
      <RadioGroupField
        control={control}
        name="recurrence.frequency"
        label="How often"
        options={FREQUENCY_OPTIONS}
      />
      {frequency === "weekly" && (
        <CheckboxGroupField
          control={control}
          name="recurrence.days_of_week"
          label="Days"
          options={WEEKDAY_OPTIONS}
        />
      )}
      {frequency === "interval" && (
        <TextField
          control={control}
          name="recurrence.interval_days"
          label="Every how many days"
          hint="Counted from the first day. 2 is every other day."
          inputMode="numeric"
        />
      )}
      {["daily", "weekly", "interval"].includes(frequency) && <DoseTimeFields />}
    </>
  );
}
