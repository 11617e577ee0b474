import type { Schemas } from "@homeround/api-client";
import { AlertTriangle, Watch, WifiOff } from "react-feather";

import type { ChipProps } from "@/components/ui";

export const TIME_MARK_CHIPS: Record<Schemas["TimeMark"], ChipProps> = {
  delayed_sync: { label: "Sent later", icon: WifiOff, tone: "muted" },
  clock_skew: { label: "Phone's clock was wrong", icon: Watch, tone: "warning" },
  time_unverified: { label: "Time not verified", icon: AlertTriangle, tone: "danger" },
};
