import type { Schemas } from "@homeround/api-client";
import {
  BellOff,
  Camera,
  Clock,
  Copy,
  Flag,
  type Icon,
  Inbox,
  List,
  MapPin,
  MessageSquare,
  UserX,
  Watch,
  XCircle,
} from "react-feather";

import type { Tone } from "@/components/ui";

interface CauseAppearance {
  icon: Icon;
  tone: Tone;
  /** No signal is the usual explanation, so the card shows when the worker's device last synced. */
  isLateness?: boolean;
}

export const CAUSE_APPEARANCES: Record<Schemas["FollowUpCause"], CauseAppearance> = {
  flagged_dose: { icon: Flag, tone: "warning" },
  conflicting_dose_records: { icon: Copy, tone: "danger" },
  concern_note: { icon: MessageSquare, tone: "warning" },
  pack_mismatch: { icon: Camera, tone: "warning" },
  late_check_in: { icon: Clock, tone: "danger", isLateness: true },
  missed_visit: { icon: XCircle, tone: "danger", isLateness: true },
  no_access: { icon: BellOff, tone: "danger" },
  late_check_out: { icon: Clock, tone: "warning", isLateness: true },
  manual_check_in: { icon: MapPin, tone: "primary" },
  manual_check_out: { icon: MapPin, tone: "primary" },
  checklist_changed: { icon: List, tone: "warning" },
  time_unverified: { icon: Watch, tone: "primary" },
  rejected_actions: { icon: Inbox, tone: "warning" },
  unassigned_visit: { icon: UserX, tone: "danger" },
};
