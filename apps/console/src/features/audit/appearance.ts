import {
  Bell,
  BellOff,
  Calendar,
  Camera,
  CheckSquare,
  Download,
  Edit3,
  Eye,
  FileText,
  type Icon,
  Inbox,
  LogIn,
  LogOut,
  MessageSquare,
  Pause,
  PlusCircle,
  Repeat,
  Settings,
  Slash,
  Sun,
  Trash2,
  Upload,
  User,
  UserCheck,
  XCircle,
} from "react-feather";

import type { Tone } from "@/components/ui";

import type { AuditEvent } from "./queries";

interface EventAppearance {
  icon: Icon;
  tone: Tone;
}

const APPEARANCE_BY_ACTION_PREFIX: Record<string, EventAppearance> = {
  check_in: { icon: LogIn, tone: "success" },
  check_out: { icon: LogOut, tone: "success" },
  no_access: { icon: BellOff, tone: "danger" },
  mark_missed: { icon: XCircle, tone: "danger" },
  reject: { icon: Inbox, tone: "danger" },
  erase: { icon: Trash2, tone: "danger" },
  correct: { icon: Edit3, tone: "warning" },
  late_entry: { icon: Edit3, tone: "warning" },
  cancel: { icon: Slash, tone: "warning" },
  stop: { icon: Slash, tone: "warning" },
  import: { icon: Upload, tone: "primary" },
  export: { icon: Download, tone: "muted" },
  read: { icon: Eye, tone: "muted" },
  sign_: { icon: UserCheck, tone: "muted" },
};

const ICON_BY_ENTITY: Record<string, Icon> = {
  absence: Pause,
  care_schedule: Repeat,
  follow_up: Bell,
  leave_balance: Sun,
  med_administration: PlusCircle,
  medication: PlusCircle,
  note: MessageSquare,
  organisation: Settings,
  pill_verification: Camera,
  rejected_action: Inbox,
  service_user: User,
  task: CheckSquare,
  visit: Calendar,
  worker: UserCheck,
};

export function getEventAppearance({ entity, action }: AuditEvent): EventAppearance {
  const entry = Object.entries(APPEARANCE_BY_ACTION_PREFIX).find(([prefix]) =>
    action.startsWith(prefix),
  );
  return entry?.[1] ?? { icon: ICON_BY_ENTITY[entity] ?? FileText, tone: "primary" };
}
