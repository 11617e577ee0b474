import type { ErrorCode } from "@homeround/api-client";
import { joinDetails } from "@homeround/formatting";

import { OUTCOME_CHIPS } from "@/features/administrations/outcomes";
import type { TimeFormat } from "@/lib/time-format";

import type { RejectedAction } from "./queries";

const REJECTION_REASONS: Record<string, string> = {
  already_corrected: "The record had already been corrected.",
  check_method_not_allowed: "That way of checking in is turned off.",
  coordinates_missing: "The person's home has no location set.",
  correction_not_allowed: "It corrects someone else's record.",
  correction_window_closed: "The correction came more than 24 hours later.",
  invalid_dose: "The dose doesn't match the medicine's times.",
  not_found: "The visit was no longer theirs.",
  outside_check_in_window: "The check-in was too early or too late.",
  outside_geofence: "The phone was too far from the home.",
  poor_accuracy: "The phone's location wasn't accurate enough.",
  qr_code_mismatch: "The QR code wasn't this person's current one.",
  submitted_while_disabled: "Their account had been disabled.",
  validation_failed: "An entry was incomplete.",
  visit_already_started: "The visit had already been started.",
  visit_cancelled: "The visit had been cancelled.",
  visit_incomplete: "Some tasks or doses were still open.",
  visit_not_in_progress: "The visit wasn't in progress.",
} satisfies Partial<Record<ErrorCode, string>>;

const TASK_STATUS_LABELS = { done: "Done", not_done: "Not done", open: "Reopened" };

export function describeRejection(actions: RejectedAction[]): string {
  const reasons = actions.map(
    (action) => REJECTION_REASONS[action.error_code] ?? "An entry didn't fit the record.",
  );
  return [...new Set(reasons)].join(" ");
}

export function getActionTitle({
  action_type,
  payload,
  medication_name,
  task_title,
}: RejectedAction): string {
  switch (action_type) {
    case "check_in":
      return "Checked in";
    case "check_out":
      return "Checked out";
    case "no_access":
      return "No answer";
    case "note":
      return payload.is_concern ? "Concern" : "Note";
    case "task":
      return `${task_title ?? "Unknown task"}: ${payload.status ? TASK_STATUS_LABELS[payload.status] : "Unreadable"}`;
    case "administration": {
      const outcome = payload.outcome ? OUTCOME_CHIPS[payload.outcome].label : "Unreadable";
      const change = payload.superseded_administration_id ? `Corrected to ${outcome}` : outcome;
      return `${medication_name ?? "Unknown medicine"}: ${payload.is_voided ? "Withdrawn" : change}`;
    }
  }
}

export function getActionDetails(
  { payload, medication_dose, time_marks }: RejectedAction,
  timeFormat: TimeFormat,
): string {
  return joinDetails(
    medication_dose,
    payload.due_at && `Due ${timeFormat.formatRecentTime(payload.due_at)}`,
    payload.unit_count !== null && `Amount: ${payload.unit_count}`,
    payload.flagged && "Flagged",
    payload.reason,
    payload.body,
    time_marks.includes("time_unverified") && "Time not verified",
  );
}
