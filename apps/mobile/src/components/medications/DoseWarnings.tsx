import { getFirstName } from "@homeround/formatting";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";
import { useTimeFormatter } from "@/hooks/useTimeFormatter";
import type { DoseWarning } from "@/lib/dose-warnings";

interface DoseWarningsProps {
  warnings: readonly DoseWarning[];
  isAlert?: boolean;
}

export function DoseWarnings({ warnings, isAlert }: DoseWarningsProps) {
  const { t } = useTranslation();
  const { formatDayAndTime, formatShortTime } = useTimeFormatter();

  function describeWarning(warning: DoseWarning): string {
    switch (warning.cause) {
      case "interval_violation":
      case "daily_limit_violation":
        return t(`medications.warnings.${warning.cause}`, {
          time: formatShortTime(warning.nextAllowedAt),
        });
      case "reported_given":
      case "already_given":
        return t(`medications.warnings.${warning.cause}`, {
          name: warning.workerName,
          time: formatDayAndTime(warning.occurredAt),
        });
      case "possibly_given":
        return t("medications.warnings.possibly_given", { name: getFirstName(warning.workerName) });
      case "not_due_yet":
        return t("medications.warnings.not_due_yet", { time: formatShortTime(warning.dueAt) });
      default:
        return t(`medications.warnings.${warning.cause}`);
    }
  }

  return warnings.map((warning) => (
    <Notice
      key={warning.cause}
      tone="warning"
      message={describeWarning(warning)}
      isAlert={isAlert}
    />
  ));
}
