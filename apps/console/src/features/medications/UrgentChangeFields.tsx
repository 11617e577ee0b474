import { useFormContext, useWatch } from "react-hook-form";

import { FieldRow, RadioGroupField, TextField } from "@/components/form";

import type { ChangeFormValues } from "./change-form";
import type { Medication } from "./queries";
import { RepeatedDoseNotice, TodaysDoses } from "./todays-doses";

export function UrgentChangeFields({ medication }: { medication: Medication }) {
  const { control } = useFormContext<ChangeFormValues>();
  const { frequency, times } = useWatch({ control, name: "recurrence" });
  const [date, time] = useWatch({ control, name: ["first_dose_date", "first_dose_time"] });
  const timeOptions = [...new Set(times.map(({ value }) => value))]
    .filter(Boolean)
    .sort()
    .map((value) => ({ value, label: value }));
  return (
    <>
      <TodaysDoses medication={medication} />
      {frequency !== "prn" && (
        <FieldRow>
          <TextField
            control={control}
            name="first_dose_date"
            label="Date of the first new dose"
            type="date"
          />
          <RadioGroupField
            control={control}
            name="first_dose_time"
            label="First new dose"
            options={timeOptions}
          />
        </FieldRow>
      )}
      {frequency !== "prn" && time && (
        <RepeatedDoseNotice medication={medication} date={date} time={time} />
      )}
    </>
  );
}
