import { joinDetails } from "@homeround/formatting";
import type { ReactNode } from "react";
import { type Control, useWatch } from "react-hook-form";

import { CheckboxField, FieldRow, RadioGroupField, TextField } from "@/components/form";
import { OUTCOME_CHIPS, OUTCOME_OPTIONS } from "@/features/administrations/outcomes";
import { describeMedication } from "@/features/visit-record/dose-groups";
import { DoseNotices } from "@/features/visit-record/MedicationsSection";
import type { VisitRecord } from "@/features/visits/queries";
import { useTimeFormat } from "@/hooks/useTimeFormat";

import { isFlaggable, type LateEntryValues, listOpenDoses } from "./late-entry-form";

const NO_ENTRY_OPTION = { value: "", label: "No entry" };
const DOSE_OPTIONS = [NO_ENTRY_OPTION, ...OUTCOME_OPTIONS];
const PRN_OPTIONS = [NO_ENTRY_OPTION, { value: "given", label: "Given" }];
const TASK_OPTIONS = [
  NO_ENTRY_OPTION,
  { value: "done", label: "Done" },
  { value: "not_done", label: "Not done" },
];

interface RowProps {
  control: Control<LateEntryValues, unknown, unknown>;
  index: number;
}

export function EntryGroup({ children }: { children: ReactNode }) {
  return <div className="flex flex-col gap-3 border-t border-border pt-4">{children}</div>;
}

export function DoseFields({ control, index, visit }: RowProps & { visit: VisitRecord }) {
  const { formatRecentTime, getLocalDate } = useTimeFormat();
  const name = `doses.${index}` as const;
  const { medication_id, due_at, outcome } = useWatch({ control, name });
  const medication = describeMedication(visit, medication_id);
  const dose = listOpenDoses(visit)[index];
  const dueText = due_at
    ? `Due ${formatRecentTime(due_at, getLocalDate(visit.planned_start))}`
    : "When required";
  const hint = joinDetails(
    dose && !visit.doses.includes(dose) && "Not planned for this visit",
    dose?.administration &&
      `${dose.administration.recorded_by_name} has already recorded ${OUTCOME_CHIPS[dose.administration.outcome].label}`,
  );

  return (
    <EntryGroup>
      <RadioGroupField
        control={control}
        name={`${name}.outcome`}
        label={joinDetails(medication.name, medication.dose, dueText)}
        hint={hint}
        options={due_at ? DOSE_OPTIONS : PRN_OPTIONS}
      />
      {dose && <DoseNotices dose={dose} />}
      {outcome && (
        <FieldRow>
          {outcome === "given" && (
            <TextField control={control} name={`${name}.time`} label="Time given" type="time" />
          )}
          {!due_at && (
            <TextField
              control={control}
              name={`${name}.unit_count`}
              label="Amount"
              inputMode="decimal"
            />
          )}
          {(!due_at || outcome !== "given") && (
            <TextField
              control={control}
              name={`${name}.reason`}
              label={due_at ? "Why it wasn't given" : "Why it was needed"}
            />
          )}
        </FieldRow>
      )}
      {isFlaggable(outcome) && (
        <CheckboxField control={control} name={`${name}.flagged`} label="Flag for follow-up" />
      )}
    </EntryGroup>
  );
}

export function TaskFields({ control, index, title }: RowProps & { title: string }) {
  const status = useWatch({ control, name: `tasks.${index}.status` });
  return (
    <EntryGroup>
      <RadioGroupField
        control={control}
        name={`tasks.${index}.status`}
        label={title}
        options={TASK_OPTIONS}
      />
      {status === "not_done" && (
        <TextField control={control} name={`tasks.${index}.reason`} label="Why it wasn't done" />
      )}
    </EntryGroup>
  );
}
