import { formatFullDate, joinDetails } from "@homeround/formatting";
import { clsx } from "clsx";
import type { ComponentProps } from "react";
import type { FieldValues } from "react-hook-form";

import { INPUT_CLASSES, Select, type SelectProps } from "@/components/ui";

import { Field, type FieldProps, useField } from "./Field";
import { dateSchema } from "./schemas";

type InputProps = Pick<
  ComponentProps<"input">,
  "type" | "inputMode" | "autoComplete" | "placeholder" | "min" | "max" | "disabled"
>;

/** Its value is always a string, also for dates, times and numbers: the schema converts it. */
export function TextField<Values extends FieldValues>(props: FieldProps<Values> & InputProps) {
  const { field, frameProps, ariaProps, otherProps } = useField<Values, InputProps>(props);
  // A browser set to US English puts the month first, so a date is repeated in words.
  const date = props.type === "date" && dateSchema.safeParse(field.value).data;
  return (
    <Field {...frameProps} hint={joinDetails(date && formatFullDate(date), props.hint)}>
      <input
        autoComplete="off"
        className={INPUT_CLASSES}
        {...field}
        {...ariaProps}
        {...otherProps}
      />
    </Field>
  );
}

type TextAreaProps = Pick<ComponentProps<"textarea">, "rows" | "placeholder">;

export function TextAreaField<Values extends FieldValues>(
  props: FieldProps<Values> & TextAreaProps,
) {
  const { field, frameProps, ariaProps, otherProps } = useField<Values, TextAreaProps>(props);
  return (
    <Field {...frameProps}>
      <textarea
        rows={3}
        className={clsx(INPUT_CLASSES, "py-3")}
        {...field}
        {...ariaProps}
        {...otherProps}
      />
    </Field>
  );
}

type OptionProps = Pick<SelectProps, "options" | "emptyLabel" | "disabled">;

export function SelectField<Values extends FieldValues>(props: FieldProps<Values> & OptionProps) {
  const { field, frameProps, ariaProps, otherProps } = useField<Values, OptionProps>(props);
  return (
    <Field {...frameProps}>
      <Select {...field} {...ariaProps} {...otherProps} />
    </Field>
  );
}
