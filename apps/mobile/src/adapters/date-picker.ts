import type { ComponentType } from "react";

export interface DatePickerProps {
  /** `YYYY-MM-DD` */
  date: string;
  onSelect: (date: string) => void;
  onDismiss: () => void;
}

export interface DatePickerAdapter {
  /** A "dialog" picker opens its own window when mounted; an "inline" one needs a container. */
  presentation: "dialog" | "inline";
  DatePicker: ComponentType<DatePickerProps>;
}
