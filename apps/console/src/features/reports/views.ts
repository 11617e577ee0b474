import {
  AlertCircle,
  Bell,
  BellOff,
  Calendar,
  Check,
  Clock,
  Edit3,
  Flag,
  type Icon,
  LogIn,
  LogOut,
  MapPin,
  Percent,
  PlusCircle,
  UserX,
  Watch,
  X,
  XCircle,
} from "react-feather";

import type { Tone } from "@/components/ui";

import {
  createCountFigure,
  createMeasureFigure,
  createRatioFigure,
  type Figure,
  formatDelay,
  formatElapsedMinutes,
  formatHours,
} from "./figures";
import type { ReportCategory, ReportGrouping, ReportType } from "./queries";

/** A headline tile, which is also a column of the breakdown table. */
export interface Statistic {
  label: string;
  icon: Icon;
  tone: Tone;
  figure: Figure;
}

export interface ReportView {
  type: ReportType;
  tabLabel: string;
  title: string;
  description: string;
  chartTitle: string;
  /** The chart's series, from the bottom of a bar upwards. */
  categories: ReportCategory[];
  statistics: Statistic[];
  groupings: [ReportGrouping, ...ReportGrouping[]];
  exceptionsTitle: string;
  emptyTitle: string;
}

function createStatistic(label: string, icon: Icon, tone: Tone, figure: Figure): Statistic {
  return { label, icon, tone, figure };
}

const PLANNED_VISITS: ReportCategory[] = ["completed", "in_progress", "scheduled", "missed"];
const ARRIVALS: ReportCategory[] = ["on_time", "early", "late", "very_late"];
const MISSED_VISITS: ReportCategory[] = ["no_check_in", "no_access", "unassigned"];
const DOSES: ReportCategory[] = [
  "given",
  "not_required",
  "refused",
  "missed",
  "no_record",
  "reported_given",
];
const CHECK_INS: ReportCategory[] = ["gps", "qr", "manual", "late_entry"];
const FOLLOW_UPS: ReportCategory[] = ["within_hour", "within_day", "over_day", "open", "automatic"];

export const REPORT_VIEWS: [ReportView, ...ReportView[]] = [
  {
    type: "planned-visits",
    tabLabel: "Visits",
    title: "Planned against actual visits",
    description:
      "Actual time runs from check-in to check-out. Cancelled visits don't count as planned.",
    chartTitle: "Visits",
    categories: [...PLANNED_VISITS, "cancelled"],
    statistics: [
      createStatistic("Planned visits", Calendar, "primary", createCountFigure(...PLANNED_VISITS)),
      createStatistic("Completed", Check, "success", createCountFigure("completed")),
      createStatistic(
        "Planned time",
        Clock,
        "primary",
        createMeasureFigure("planned_minutes", formatHours),
      ),
      createStatistic(
        "Actual time",
        Watch,
        "success",
        createMeasureFigure("actual_minutes", formatHours),
      ),
    ],
    groupings: ["service_user", "worker"],
    exceptionsTitle: "Planned visits that were missed",
    emptyTitle: "No visits in this period",
  },
  {
    type: "punctuality",
    tabLabel: "Punctuality",
    title: "Punctuality",
    description:
      "On time means checking in within 15 minutes of the planned start, with or without a signal.",
    chartTitle: "Arrivals",
    categories: ARRIVALS,
    statistics: [
      createStatistic("Arrivals", LogIn, "primary", createCountFigure(...ARRIVALS)),
      createStatistic("On time", Check, "success", createRatioFigure(["on_time"], ARRIVALS)),
      createStatistic("Late", AlertCircle, "danger", createCountFigure("late", "very_late")),
      createStatistic(
        "Typical arrival",
        Clock,
        "primary",
        createMeasureFigure("median_minutes", formatDelay),
      ),
    ],
    groupings: ["worker", "service_user"],
    exceptionsTitle: "Late arrivals",
    emptyTitle: "No check-ins in this period",
  },
  {
    type: "missed-visits",
    tabLabel: "Missed visits",
    title: "Missed visits",
    description:
      "Visits with no answer at the door, or with no check-in an hour after the planned end.",
    chartTitle: "Missed visits",
    categories: MISSED_VISITS,
    statistics: [
      createStatistic("Missed", XCircle, "danger", createCountFigure(...MISSED_VISITS)),
      createStatistic(
        "Of visits due",
        Percent,
        "primary",
        createRatioFigure(MISSED_VISITS, [...MISSED_VISITS, "attended"]),
      ),
      createStatistic("No answer", BellOff, "warning", createCountFigure("no_access")),
      createStatistic("Unassigned", UserX, "muted", createCountFigure("unassigned")),
    ],
    groupings: ["service_user", "worker"],
    exceptionsTitle: "Each missed visit",
    emptyTitle: "No attended or missed visits in this period",
  },
  {
    type: "medication-outcomes",
    tabLabel: "Medicines",
    title: "Medication outcomes",
    description:
      "Each dose counts once, as the MAR shows it. Unrecorded doses that are still due, or have no visit, are left out.",
    chartTitle: "Scheduled doses",
    categories: DOSES,
    statistics: [
      createStatistic("Doses given", Check, "success", createRatioFigure(["given"], DOSES)),
      createStatistic("Refused", X, "warning", createCountFigure("refused")),
      createStatistic(
        "Missed or no record",
        AlertCircle,
        "danger",
        createCountFigure("missed", "no_record"),
      ),
      createStatistic("Flagged", Flag, "warning", createMeasureFigure("flagged_count")),
      createStatistic("PRN given", PlusCircle, "primary", createCountFigure("prn_given")),
    ],
    groupings: ["service_user", "worker"],
    exceptionsTitle: "Doses to review",
    emptyTitle: "No doses in this period",
  },
  {
    type: "manual-check-ins",
    tabLabel: "Manual check-ins",
    title: "Manual check-ins",
    description: "Check-ins and check-outs made with a reason, in place of a location or QR code.",
    chartTitle: "Check-ins",
    categories: CHECK_INS,
    statistics: [
      createStatistic("Manual check-ins", MapPin, "warning", createCountFigure("manual")),
      createStatistic(
        "Of all check-ins",
        Percent,
        "primary",
        createRatioFigure(["manual"], CHECK_INS),
      ),
      createStatistic(
        "Manual check-outs",
        LogOut,
        "warning",
        createMeasureFigure("manual_check_out_count"),
      ),
      createStatistic("Entered by the office", Edit3, "muted", createCountFigure("late_entry")),
    ],
    groupings: ["worker", "service_user"],
    exceptionsTitle: "Reasons given",
    emptyTitle: "No check-ins in this period",
  },
  {
    type: "follow-ups",
    tabLabel: "Follow-ups",
    title: "Time to resolve follow-ups",
    description:
      "Follow-ups raised in this period. The times leave out those still open or closed automatically.",
    chartTitle: "Follow-ups raised",
    categories: FOLLOW_UPS,
    statistics: [
      createStatistic("Raised", Bell, "primary", createCountFigure(...FOLLOW_UPS)),
      createStatistic(
        "Typical time",
        Clock,
        "success",
        createMeasureFigure("median_minutes", formatElapsedMinutes),
      ),
      createStatistic(
        "Longest time",
        Watch,
        "warning",
        createMeasureFigure("max_minutes", formatElapsedMinutes),
      ),
      createStatistic("Still open", AlertCircle, "danger", createCountFigure("open")),
    ],
    groupings: ["cause", "service_user", "worker"],
    exceptionsTitle: "Still open, or took over 24 hours",
    emptyTitle: "No follow-ups in this period",
  },
];
