import { useMemo } from "react";

import { createTimeFormat, type TimeFormat } from "@/lib/time-format";
import { useOrganisation } from "@/session/current-worker";

import { useCurrentTime } from "./useCurrentTime";

/** Formatters for the organisation's time zone. The caller re-renders once a minute. */
export function useTimeFormat(): TimeFormat {
  const { timezone } = useOrganisation();
  const nowMs = useCurrentTime();
  return useMemo(() => createTimeFormat(timezone, nowMs), [timezone, nowMs]);
}
