import { addDays, formatShortDate } from "@homeround/formatting";

import type { DatePickerAdapter, DatePickerProps } from "@/adapters/date-picker";
import { ChoiceChips } from "@/components/ui";

const DAY_OFFSETS = [-28, -14, -7, -1, 0, 1, 7, 14, 28];

function DatePicker({ date, onSelect }: DatePickerProps) {
  const options = DAY_OFFSETS.map((dayOffset) => addDays(date, dayOffset)).map((value) => ({
    value,
    label: formatShortDate(value),
  }));
  return <ChoiceChips label="Date" options={options} value={date} onChange={onSelect} />;
}

export const fakeDatePicker: DatePickerAdapter = { presentation: "inline", DatePicker };
