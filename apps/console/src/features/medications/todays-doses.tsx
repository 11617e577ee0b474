import { formatMedicationName, joinDetails } from "@homeround/formatting";
import { useQuery } from "@tanstack/react-query";

import { QueryContent, Skeleton } from "@/components/page";
import { Notice } from "@/components/ui";
import { getCellAppearance } from "@/features/mar/cell-appearance";
import { createMarChartQuery, type MarCell, type MarRow } from "@/features/mar/queries";
import { useTimeFormat } from "@/hooks/useTimeFormat";
import type { TimeFormat } from "@/lib/time-format";

import type { Medication } from "./queries";

/** Queries today's MAR cells of `medication` and of the rows that it replaced. */
function useTodaysCells(medication: Medication) {
  const { today } = useTimeFormat();
  return useQuery({
    ...createMarChartQuery(medication.service_user_id, today.slice(0, 7)),
    select: (chart) =>
      chart.rows
        .filter((row) => row.medication.lineage_id === medication.lineage_id)
        .flatMap((row) =>
          row.cells.filter((cell) => cell.date === today).map((cell) => ({ row, cell })),
        ),
  });
}

function describeCell(row: MarRow, cell: MarCell, { formatTime }: TimeFormat): string[] {
  const outcomes = cell.administrations
    .filter((record) => record.outcome === "given" && !record.is_superseded && !record.is_voided)
    .map((record) => `Given at ${formatTime(record.occurred_at)} by ${record.recorded_by_name}`);
  if (cell.reported_given) {
    const { occurred_at, worker_name } = cell.reported_given;
    outcomes.push(`Reported given at ${formatTime(occurred_at)} by ${worker_name}`);
  }
  const appearance = getCellAppearance(cell);
  if (outcomes.length === 0 && appearance) outcomes.push(appearance.label);
  return outcomes.map((outcome) =>
    joinDetails(row.dose_time, `${formatMedicationName(row.medication)}, ${row.dose}`, outcome),
  );
}

export function TodaysDoses({ medication }: { medication: Medication }) {
  const timeFormat = useTimeFormat();
  const query = useTodaysCells(medication);
  const lines = query.data?.flatMap(({ row, cell }) => describeCell(row, cell, timeFormat)) ?? [];
  return (
    <QueryContent query={query} skeleton={<Skeleton className="h-24" />}>
      {() => (
        <Notice role="status" tone="warning" title="Today's doses">
          <ul className="my-1 list-disc space-y-1 pl-5">
            {lines.map((line, index) => (
              <li key={index}>{line}</li>
            ))}
            {lines.length === 0 && <li>None is due or recorded.</li>}
          </ul>
          A phone with no signal may hold a dose not shown here, and won&apos;t get this change.
          Ring the next worker.
        </Notice>
      )}
    </QueryContent>
  );
}

/** Warns if a first dose at `date` and `time` is not later than a dose that has been given. */
export function RepeatedDoseNotice({
  medication,
  date,
  time,
}: {
  medication: Medication;
  date: string;
  time: string;
}) {
  const { data: cells } = useTodaysCells(medication);
  const given = cells?.find(
    ({ row, cell }) =>
      cell.date === date &&
      (row.dose_time ?? "") >= time &&
      (cell.outcome_code === "G" || cell.reported_given),
  );
  if (!given) return null;
  return (
    <Notice role="alert" tone="danger" title="This may give the dose twice">
      Today&apos;s {given.row.dose_time} dose has already been given. Choose a later dose, unless
      the prescriber wants both.
    </Notice>
  );
}
