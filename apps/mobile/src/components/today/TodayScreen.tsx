import { formatFullDate, formatLongDate, getFirstName } from "@homeround/formatting";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton, Screen } from "@/components/ui";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useCurrentWorker } from "@/hooks/useCurrentWorker";
import { useTimeFormatter } from "@/hooks/useTimeFormatter";
import { formatWeekday, getDayPeriod } from "@/lib/calendar";

import { DatePickerOverlay } from "./DatePickerOverlay";
import { DayVisitList } from "./DayVisitList";
import { WeekStrip } from "./WeekStrip";

export function TodayScreen() {
  const { t } = useTranslation();
  const worker = useCurrentWorker();
  const dayPeriod = getDayPeriod(useCurrentTime(), worker.organisation.timezone);
  const { today } = useTimeFormatter();
  // Null follows the current date across midnight.
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const date = selectedDate ?? today;
  const isToday = date === today;

  const closePicker = useCallback(() => setIsPickerOpen(false), []);
  const selectDate = useCallback(
    (nextDate: string) => {
      setIsPickerOpen(false);
      setSelectedDate(nextDate === today ? null : nextDate);
    },
    [today],
  );

  const greeting = t(`today.greeting.${dayPeriod}`, { name: getFirstName(worker.full_name) });
  return (
    <Screen
      overline={isToday ? formatLongDate(date) : formatFullDate(date)}
      title={isToday ? greeting : formatWeekday(date)}
      trailing={
        <IconButton
          icon="calendar"
          accessibilityLabel={t("today.chooseDate")}
          onPress={() => setIsPickerOpen(true)}
        />
      }
      toolbar={<WeekStrip date={date} today={today} onSelect={selectDate} />}
      isScrollable={false}
    >
      <DayVisitList
        key={date}
        date={date}
        isToday={isToday}
        onReturnToToday={() => selectDate(today)}
      />
      {isPickerOpen && (
        <DatePickerOverlay date={date} onSelect={selectDate} onDismiss={closePicker} />
      )}
    </Screen>
  );
}
