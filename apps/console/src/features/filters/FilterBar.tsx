import { useQuery } from "@tanstack/react-query";
import { clsx } from "clsx";
import { type ReactNode, useId, useState } from "react";
import { Calendar } from "react-feather";

import { Field, FieldGroup } from "@/components/form";
import { EmptyState } from "@/components/page";
import { Button, Card, DateInput, type Option, Select } from "@/components/ui";
import { createServiceUserQuery } from "@/features/service-users/queries";
import {
  ServiceUserCombobox,
  type ServiceUserOption,
} from "@/features/service-users/ServiceUserCombobox";
import { createWorkerOptions, workersQuery } from "@/features/workers/queries";
import { useTimeFormat } from "@/hooks/useTimeFormat";

import { PERIODS } from "./periods";
import type { Filters } from "./useFilters";

const PERIOD_OPTIONS = [
  ...Object.entries(PERIODS).map(([value, { label }]) => ({ value, label })),
  { value: "custom", label: "Choose dates" },
];

interface SelectFilterProps {
  label: string;
  options: readonly Option[];
  emptyLabel?: string;
  errorMessage?: string;
  value: string | undefined;
  onChange: (value: string) => void;
}

export function SelectFilter({
  label,
  errorMessage,
  value,
  onChange,
  ...selectProps
}: SelectFilterProps) {
  const id = useId();
  return (
    <Field id={id} label={label} errorMessage={errorMessage}>
      <Select
        id={id}
        value={value ?? ""}
        onChange={(event) => onChange(event.target.value)}
        {...selectProps}
      />
    </Field>
  );
}

function PeriodFilter({ filters }: { filters: Filters }) {
  const id = useId();
  const { today } = useTimeFormat();
  const { period, rangeError, setParams } = filters;
  const { from_date, to_date } = filters.dateRange ?? PERIODS["7-days"].getRange(today);

  function selectPeriod(value: string) {
    const dates = value === "custom" ? { from: from_date, to: to_date } : { from: "", to: "" };
    setParams({ period: value, ...dates });
  }

  return (
    <>
      <SelectFilter
        label="Period"
        options={PERIOD_OPTIONS}
        emptyLabel={filters.isPeriodOptional ? "Any time" : undefined}
        value={period}
        onChange={selectPeriod}
      />
      {period === "custom" && (
        <>
          <FieldGroup id={`${id}-from`} label="From">
            <DateInput label="From" value={from_date} onChange={(from) => setParams({ from })} />
          </FieldGroup>
          <FieldGroup id={`${id}-to`} label="To" errorMessage={rangeError}>
            <DateInput label="To" value={to_date} onChange={(to) => setParams({ to })} />
          </FieldGroup>
        </>
      )}
    </>
  );
}

function ServiceUserFilter({ filters }: { filters: Filters }) {
  const id = useId();
  const selectedId = filters.personIds.service_user_id;
  const [chosenOption, setChosenOption] = useState<ServiceUserOption | null>(null);
  // A link holds only the id, so that no name reaches the browser's history.
  const isLinked = selectedId !== undefined && selectedId !== chosenOption?.id;
  const linkedQuery = useQuery({ ...createServiceUserQuery(selectedId ?? ""), enabled: isLinked });
  const value = [chosenOption, linkedQuery.data].find((option) => option?.id === selectedId);

  return (
    <Field
      id={id}
      label="Service user"
      errorMessage={linkedQuery.isLoadingError ? "Their name didn't load" : undefined}
    >
      <ServiceUserCombobox
        status="all"
        value={value ?? null}
        onChange={(option) => {
          if (option) setChosenOption(option);
          filters.setParams({ service_user_id: option?.id });
        }}
        inputProps={{ id, placeholder: "Everyone" }}
      />
    </Field>
  );
}

/** `children` are a page's further filters. */
export function FilterBar({ filters, children }: { filters: Filters; children?: ReactNode }) {
  const workers = useQuery(workersQuery);
  return (
    <Card
      role="search"
      aria-label="Filters"
      className={clsx(
        "flex flex-wrap items-start gap-3 p-4 *:grow",
        filters.period === "custom" ? "*:basis-44 lg:*:basis-1/4 xl:*:basis-36" : "*:basis-36",
      )}
    >
      <PeriodFilter filters={filters} />
      <ServiceUserFilter filters={filters} />
      <SelectFilter
        label="Worker"
        options={createWorkerOptions(workers.data ?? [])}
        emptyLabel="Everyone"
        errorMessage={workers.isLoadingError ? "The list didn't load" : undefined}
        value={filters.personIds.worker_id}
        onChange={(worker_id) => filters.setParams({ worker_id })}
      />
      {children}
    </Card>
  );
}

export function ClearFiltersButton({ filters }: { filters: Filters }) {
  if (!filters.isFiltered) return null;
  return (
    <Button variant="ghost" onClick={filters.clearParams}>
      Clear filters
    </Button>
  );
}

export function InvalidRangeState({ message }: { message: string }) {
  return (
    <EmptyState icon={Calendar} tone="warning" title="Check the dates" message={`${message}.`} />
  );
}
