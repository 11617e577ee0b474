import type { Tone } from "@/components/ui";

import type { ReportCategory } from "./queries";

export interface Series {
  label: string;
  tone: Tone;
  /** Distinguishes series whose tones look alike. */
  pattern?: "striped" | "dashed";
}

export const SERIES: Record<ReportCategory, Series> = {
  completed: { label: "Completed", tone: "success" },
  in_progress: { label: "In progress", tone: "warning", pattern: "striped" },
  scheduled: { label: "Not started", tone: "primary" },
  missed: { label: "Missed", tone: "danger" },
  cancelled: { label: "Cancelled", tone: "muted", pattern: "striped" },
  on_time: { label: "On time", tone: "success" },
  early: { label: "Over 15 min early", tone: "primary" },
  late: { label: "15 to 30 min late", tone: "warning", pattern: "striped" },
  very_late: { label: "Over 30 min late", tone: "danger" },
  attended: { label: "Attended", tone: "success" },
  no_check_in: { label: "No check-in", tone: "danger" },
  no_access: { label: "No answer", tone: "warning", pattern: "striped" },
  unassigned: { label: "Unassigned", tone: "muted" },
  given: { label: "Given", tone: "success" },
  refused: { label: "Refused", tone: "warning", pattern: "striped" },
  not_required: { label: "Not required", tone: "muted" },
  no_record: { label: "No record received", tone: "danger", pattern: "dashed" },
  reported_given: { label: "Reported given, awaiting review", tone: "primary" },
  prn_given: { label: "When required: given", tone: "success", pattern: "striped" },
  prn_not_given: { label: "When required: not given", tone: "muted", pattern: "striped" },
  gps: { label: "Location", tone: "success" },
  qr: { label: "QR code", tone: "primary" },
  manual: { label: "Manual", tone: "warning", pattern: "striped" },
  late_entry: { label: "Entered by the office", tone: "muted" },
  within_hour: { label: "Within 1 hour", tone: "success" },
  within_day: { label: "1 to 24 hours", tone: "primary" },
  over_day: { label: "Over 24 hours", tone: "warning", pattern: "striped" },
  automatic: { label: "Closed automatically", tone: "muted", pattern: "striped" },
  open: { label: "Still open", tone: "danger" },
};
