import { addDays, formatShortDate } from "@homeround/formatting";
import { useTranslation } from "react-i18next";

import { useTimeFormatter } from "./useTimeFormatter";

/** Returns "Today", "Tomorrow", "Yesterday" or "Fri 8 Jan". */
export function useDayLabel(date: string): string {
  const { t } = useTranslation();
  const { today } = useTimeFormatter();
  if (date === today) return t("today.days.today");
  if (date === addDays(today, 1)) return t("today.days.tomorrow");
  return date === addDays(today, -1) ? t("today.days.yesterday") : formatShortDate(date);
}
