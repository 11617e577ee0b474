import { formatMedicationName } from "@homeround/formatting";
import { useQuery } from "@tanstack/react-query";
import { useFormContext, useWatch } from "react-hook-form";

import { FieldRow, RadioGroupField, TextField } from "@/components/form";
import { QueryContent, Skeleton } from "@/components/page";
import { Notice } from "@/components/ui";
import { getCellAppearance } from "@/features/mar/cell-appearance";
import { createMarChartQuery, type MarCell, type MarChart } from "@/features/mar/queries";
import { useTimeFormat } from "@/hooks/useTimeFormat";
import { joinDetails } from "@/lib/text";
import type { TimeFormat } from "@/lib/time-format";

import type { ChangeFormValues } from "./change-form";
import type { Medication } from "./queries";

function listCellOutcomes(cell: MarCell, { formatTime }: TimeFormat): string[] {
  const outcomes = cell.administrations
    .filter((record) => record.outcome === "given" && !record.is_superseded && !record.is_voided)
    .map((record) => `Given at ${formatTime(record.occurred_at)} by ${record.recorded_by_name}`);
  if (cell.reported_given) {
    outcomes.push(
      `Reported given at ${formatTime(cell.reported_given.occurred_at)} by ${cell.reported_given.worker_name}`,
    );
  }
  const appearance = getCellAppearance(cell);
  return outcomes.length === 0 && appearance ? [appearance.label] : outcomes;
}

function listTodaysDoses(
  chart: MarChart,
  medication: Medication,
  timeFormat: TimeFormat,
): string[] {
  return chart.rows
    .filter((row) => row.medication.lineage_id === medication.lineage_id)
    .flatMap((row) =>
      row.cells
        .filter((cell) => cell.date === timeFormat.today)
        .flatMap((cell) => listCellOutcomes(cell, timeFormat))
        .map((outcome) =>
          joinDetails(
            row.dose_time,
            `${formatMedicationName(row.medication)}, ${row.dose}`,
            outcome,
          ),
        ),
    );
}

function TodaysDoses({ medication }: { medication: Medication }) {
  const timeFormat = useTimeFormat();
  const query = useQuery(
    createMarChartQuery(medication.service_user_id, timeFormat.today.slice(0, 7)),
  );
  return (
    <QueryContent query={query} skeleton={<Skeleton className="h-24" />}>
      {(chart) => {
        const doses = listTodaysDoses(chart, medication, timeFormat);
        return (
          <Notice role="status" tone="warning" title="Today's doses">
            <ul className="my-1 list-disc space-y-1 pl-5">
              {doses.map((dose, index) => (
                <li key={index}>{dose}</li>
              ))}
              {doses.length === 0 && <li>None is due or recorded.</li>}
            </ul>
            A phone with no signal may hold a dose not shown here, and won&apos;t get this change.
            Ring the next worker.
          </Notice>
        );
      }}
    </QueryContent>
  );
}

export function UrgentChangeFields({ medication }: { medication: Medication }) {
  const { control } = useFormContext<ChangeFormValues>();
  const { frequency, times } = useWatch({ control, name: "recurrence" });
  const timeOptions = [...new Set(times.map(({ value }) => value))]
    .filter(Boolean)
    .sort()
    .map((time) => ({ value: time, label: time }));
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
    </>
  );
}
