import { addDays, formatDateTime, formatTime, getLocalDate } from "@homeround/formatting";
import { useTranslation } from "react-i18next";

import { useCurrentTime } from "./useCurrentTime";
import { useOrganisation } from "./useCurrentWorker";

export interface TimeFormatter {
  /** The organisation's current date, as `YYYY-MM-DD`. */
  today: string;
  /** "today 08:05", "yesterday 18:05", "Mon 4 Jan, 08:05" */
  formatDayAndTime: (instant: string) => string;
  /** As `formatDayAndTime`, but only "08:05" for today. */
  formatShortTime: (instant: string) => string;
}

export function useTimeFormatter(): TimeFormatter {
  const { t } = useTranslation();
  const { timezone } = useOrganisation();
  const today = getLocalDate(useCurrentTime(), timezone);

  function formatDayAndTime(instant: string): string {
    const time = formatTime(instant, timezone);
    switch (getLocalDate(instant, timezone)) {
      case today:
        return t("ui.time.today", { time });
      case addDays(today, -1):
        return t("ui.time.yesterday", { time });
      case addDays(today, 1):
        return t("ui.time.tomorrow", { time });
      default:
        return formatDateTime(instant, timezone);
    }
  }

  function formatShortTime(instant: string): string {
    const isToday = getLocalDate(instant, timezone) === today;
    return isToday ? formatTime(instant, timezone) : formatDayAndTime(instant);
  }

  return { today, formatDayAndTime, formatShortTime };
}
