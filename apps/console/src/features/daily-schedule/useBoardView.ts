import { useState } from "react";

import type { ScheduleFilters } from "./rows";

export const DEFAULT_FILTERS: ScheduleFilters = {
  search: "",
  statusGroup: null,
  includesCancelled: false,
};
export const HOUR_WIDTH = { min: 48, default: 168, max: 288, step: 60 };

export type BoardView = ReturnType<typeof useBoardView>;

/** The page holds this state, because the board unmounts while another date loads. */
export function useBoardView() {
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const [hourWidth, setHourWidth] = useState(HOUR_WIDTH.default);
  return { filters, setFilters, hourWidth, setHourWidth };
}
