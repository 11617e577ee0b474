import { formatDateTime } from "@homeround/formatting";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";

import { type IconName, ListRow } from "@/components/ui";
import { useOrganisation } from "@/hooks/useCurrentWorker";
import { isPending, type QueuedAction } from "@/lib/queued-action";

const ICONS: Record<QueuedAction["type"], IconName> = {
  check_in: "log-in",
  check_out: "log-out",
  no_access: "home",
  administration: "package",
  task: "check-square",
  note: "file-text",
};

function describeAction(action: QueuedAction, t: TFunction): string {
  switch (action.type) {
    case "administration": {
      const result = t(`sync.action.${action.body.is_voided ? "voided" : action.body.outcome}`);
      return t("sync.action.labelled", { label: action.label, result });
    }
    case "task": {
      const result = t(`sync.action.${action.body.status}`);
      return t("sync.action.labelled", { label: action.label, result });
    }
    case "note":
      return t(`sync.action.${action.body.is_concern ? "concern" : "note"}`);
    default:
      return t(`sync.action.${action.type}`);
  }
}

export function QueuedActionRow({ action }: { action: QueuedAction }) {
  const { t } = useTranslation();
  const { timezone } = useOrganisation();
  const time = formatDateTime(action.occurredAt, timezone);
  const isDelayed = isPending(action) && action.serverErrorCount !== undefined;
  return (
    <ListRow
      icon={ICONS[action.type]}
      tone={isDelayed ? "warning" : "muted"}
      title={describeAction(action, t)}
      description={isDelayed ? `${time} · ${t("sync.delayed")}` : time}
    />
  );
}
