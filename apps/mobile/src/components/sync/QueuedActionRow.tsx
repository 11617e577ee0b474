import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";

import { preventUnitBreaks } from "@/components/medications/medication-text";
import { type IconName, ListRow } from "@/components/ui";
import { useTimeFormatter } from "@/hooks/useTimeFormatter";
import { isPending, type QueuedAction } from "@/lib/queued-action";

const ICONS: Record<QueuedAction["type"], IconName> = {
  check_in: "log-in",
  check_out: "log-out",
  no_access: "home",
  administration: "package",
  task: "check-square",
  note: "file-text",
};

function describeAction(action: QueuedAction, t: TFunction): { title: string; result?: string } {
  switch (action.type) {
    case "administration": {
      const { is_voided, outcome } = action.body;
      return {
        title: preventUnitBreaks(action.label),
        result: t(`sync.action.${is_voided ? "voided" : outcome}`),
      };
    }
    case "task":
      return { title: action.label, result: t(`sync.action.${action.body.status}`) };
    case "note":
      return { title: t(`sync.action.${action.body.is_concern ? "concern" : "note"}`) };
    default:
      return { title: t(`sync.action.${action.type}`) };
  }
}

export function QueuedActionRow({ action }: { action: QueuedAction }) {
  const { t } = useTranslation();
  const { formatShortTime } = useTimeFormatter();
  const { title, result } = describeAction(action, t);
  const isDelayed = isPending(action) && action.serverErrorCount !== undefined;
  const details = [result, formatShortTime(action.occurredAt), isDelayed && t("sync.delayed")];
  return (
    <ListRow
      icon={ICONS[action.type]}
      tone={isDelayed ? "warning" : "muted"}
      title={title}
      description={details.filter(Boolean).join(" · ")}
    />
  );
}
