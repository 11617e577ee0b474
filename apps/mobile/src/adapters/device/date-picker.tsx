import DateTimePicker from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { memo } from "react";
import { Platform } from "react-native";

import type { DatePickerAdapter, DatePickerProps } from "../date-picker";

const isInline = Platform.OS === "ios";

// Android's dialog reopens at `value` whenever a callback prop changes, hence the memo.
const DatePicker = memo(function DatePicker({ date, onSelect, onDismiss }: DatePickerProps) {
  return (
    <DateTimePicker
      mode="date"
      value={parseISO(date)}
      onValueChange={(_event, value) => onSelect(format(value, "yyyy-MM-dd"))}
      onDismiss={onDismiss}
      {...(isInline ? { display: "inline", locale: "en-GB" } : { firstDayOfWeek: 1 })}
    />
  );
});

export const datePicker: DatePickerAdapter = {
  presentation: isInline ? "inline" : "dialog",
  DatePicker,
};
