import { useQuery } from "@tanstack/react-query";
import type { FieldValues } from "react-hook-form";

import { type FieldProps, SaveError, SelectField } from "@/components/form";

import { createWorkerOptions, type WorkerAccount, workersQuery } from "./queries";

const GROUP_LABELS = {
  free: "Free at this time",
  office: "Office staff",
  busy: "On another visit at this time",
};

function getGroupLabel(worker: WorkerAccount, busyWorkerIds: Set<string | null>): string {
  if (busyWorkerIds.has(worker.id)) return GROUP_LABELS.busy;
  return worker.role === "care_worker" ? GROUP_LABELS.free : GROUP_LABELS.office;
}

/** Selects an active worker, or none. With `busyWorkerIds`, the free ones are listed first. */
export function WorkerField<Values extends FieldValues>({
  busyWorkerIds,
  disabled,
  ...fieldProps
}: FieldProps<Values> & { busyWorkerIds?: Set<string | null>; disabled?: boolean }) {
  const { data, error } = useQuery(workersQuery);
  const workers = data?.filter((worker) => worker.active) ?? [];
  const options = busyWorkerIds
    ? Object.values(GROUP_LABELS).flatMap((group) =>
        createWorkerOptions(
          workers.filter((worker) => getGroupLabel(worker, busyWorkerIds) === group),
        ).map((option) => ({ ...option, group })),
      )
    : createWorkerOptions(workers);

  return (
    <>
      <SelectField
        {...fieldProps}
        emptyLabel={data ? "Unassigned" : "Loading…"}
        options={options}
        disabled={!data || disabled}
      />
      {!data && <SaveError error={error} />}
    </>
  );
}
