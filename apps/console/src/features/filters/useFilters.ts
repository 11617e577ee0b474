import { useSearchParams } from "react-router";
import { z } from "zod";

import { useTimeFormat } from "@/hooks/useTimeFormat";

import { type DateRange, findRangeError, isPeriodName, type PeriodName, PERIODS } from "./periods";

const PARAM_NAMES = [
  "period",
  "from",
  "to",
  "service_user_id",
  "worker_id",
  "visit_id",
  "kind",
] as const;

export type FilterParams = Partial<Record<(typeof PARAM_NAMES)[number], string>>;
export type Filters = ReturnType<typeof useFilters>;

interface FilterOptions {
  /** With none, the default is all dates. */
  defaultPeriod?: PeriodName;
  maxDayCount?: number;
}

/** The filters of a page of records. They are URL search parameters, so a view can be linked to. */
export function useFilters({ defaultPeriod, maxDayCount }: FilterOptions = {}) {
  const { today } = useTimeFormat();
  const [searchParams, setSearchParams] = useSearchParams();
  const getParam = (name: keyof FilterParams) => searchParams.get(name) ?? undefined;
  const getDate = (name: "from" | "to") => z.iso.date().catch(today).parse(getParam(name));

  /** An empty or undefined value removes its parameter. */
  function setParams(values: FilterParams) {
    const nextParams = new URLSearchParams(searchParams);
    for (const [name, value] of Object.entries(values)) {
      if (value) nextParams.set(name, value);
      else nextParams.delete(name);
    }
    setSearchParams(nextParams, { replace: true });
  }

  const periodParam = searchParams.get("period");
  const isCustom = periodParam === "custom";
  const periodName = isPeriodName(periodParam) ? periodParam : defaultPeriod;
  const dateRange: DateRange | undefined = isCustom
    ? { from_date: getDate("from"), to_date: getDate("to") }
    : periodName && PERIODS[periodName].getRange(today);

  return {
    period: isCustom ? "custom" : periodName,
    isPeriodOptional: defaultPeriod === undefined,
    dateRange,
    rangeError: dateRange && findRangeError(dateRange, maxDayCount),
    personIds: { service_user_id: getParam("service_user_id"), worker_id: getParam("worker_id") },
    isFiltered: PARAM_NAMES.some((name) => searchParams.has(name)),
    getParam,
    setParams,
    clearParams: () => setParams(Object.fromEntries(PARAM_NAMES.map((name) => [name, ""]))),
  };
}
