import { useTranslation } from "react-i18next";

import type { DatePickerProps } from "@/adapters/date-picker";
import { Sheet } from "@/components/ui";
import { useAdapters } from "@/contexts/AdaptersContext";

export function DatePickerOverlay(props: DatePickerProps) {
  const { t } = useTranslation();
  const { DatePicker, presentation } = useAdapters().datePicker;
  if (presentation === "dialog") return <DatePicker {...props} />;
  return (
    <Sheet title={t("today.chooseDate")} onClose={props.onDismiss}>
      <DatePicker {...props} />
    </Sheet>
  );
}
