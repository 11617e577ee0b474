import type { Schemas } from "@homeround/api-client";
import { AlertCircle, BellOff, Check, Clock, Play, Slash, UserX, XCircle } from "react-feather";

import type { ChipProps } from "@/components/ui";

const LATE_AFTER_MS = 15 * 60_000;

export const VISIT_CHIPS = {
  scheduled: { label: "Scheduled", icon: Clock, tone: "primary" },
  unassigned: { label: "Unassigned", icon: UserX, tone: "danger" },
  late: { label: "Late", icon: AlertCircle, tone: "danger" },
  in_progress: { label: "In progress", icon: Play, tone: "warning" },
  completed: { label: "Completed", icon: Check, tone: "success" },
  missed: { label: "Missed", icon: XCircle, tone: "danger" },
  no_access: { label: "No answer", icon: BellOff, tone: "danger" },
  cancelled: { label: "Cancelled", icon: Slash, tone: "muted" },
} satisfies Record<string, ChipProps>;

export type DisplayStatus = keyof typeof VISIT_CHIPS;

interface VisitState {
  status: Schemas["VisitStatus"];
  missed_reason: Schemas["MissedReason"] | null;
  worker_id: string | null;
  planned_start: string;
}

export function getDisplayStatus(visit: VisitState, nowMs: number): DisplayStatus {
  if (visit.status === "missed" && visit.missed_reason === "no_access") return "no_access";
  if (visit.status !== "scheduled") return visit.status;
  if (!visit.worker_id) return "unassigned";
  return nowMs - Date.parse(visit.planned_start) >= LATE_AFTER_MS ? "late" : "scheduled";
}

export function getVisitChip(visit: VisitState, nowMs: number): ChipProps {
  return VISIT_CHIPS[getDisplayStatus(visit, nowMs)];
}
