import { clsx } from "clsx";
import type { ReactNode } from "react";
import { AlertCircle, AlertTriangle, CheckCircle, type Icon, Info } from "react-feather";

import { type Tone, TONE_CLASSES } from "./tones";

const DEFAULT_ICONS: Record<Tone, Icon> = {
  muted: Info,
  primary: Info,
  success: CheckCircle,
  warning: AlertTriangle,
  danger: AlertCircle,
};

interface NoticeProps {
  tone: Tone;
  icon?: Icon;
  title?: string;
  /** Set when the notice appears in response to something, so that screen readers announce it. */
  role?: "alert" | "status";
  children?: ReactNode;
}

export function Notice({ tone, icon, title, role, children }: NoticeProps) {
  const NoticeIcon = icon ?? DEFAULT_ICONS[tone];
  return (
    <div
      role={role}
      className={clsx("flex gap-2.5 rounded-control px-4 py-3 text-label", TONE_CLASSES[tone])}
    >
      <NoticeIcon aria-hidden size={18} className="mt-px shrink-0" />
      <div className="min-w-0 flex-1">
        {title && <p className="font-semibold">{title}</p>}
        {children}
      </div>
    </div>
  );
}
