import { clsx } from "clsx";
import { type ComponentProps, useId } from "react";
import type { FieldValues } from "react-hook-form";

import type { Option } from "@/components/ui";

import { FieldGroup, FieldMessages, type FieldProps, useField } from "./Field";

type ChoiceValue = string | number | boolean;

interface ChoiceGroupProps {
  options: readonly Option<ChoiceValue>[];
}

function Choice({
  label,
  description,
  ...inputProps
}: ComponentProps<"input"> & Omit<Option, "value">) {
  const id = useId();
  return (
    <label className="flex min-h-touch cursor-pointer items-start gap-2.5 rounded-control border border-border px-3.5 py-3 transition hover:border-control active:opacity-70 has-[:checked]:border-primary has-[:checked]:bg-primary-tint">
      <input
        aria-labelledby={`${id}-label`}
        aria-describedby={description && `${id}-description`}
        className="mt-0.5 size-[18px] shrink-0 accent-primary"
        {...inputProps}
      />
      <span className="min-w-0">
        <span id={`${id}-label`} className="block font-semibold">
          {label}
        </span>
        {description && (
          <span id={`${id}-description`} className="block text-label text-muted">
            {description}
          </span>
        )}
      </span>
    </label>
  );
}

function getLayoutClasses({ options }: ChoiceGroupProps): string {
  return clsx(
    "flex gap-2",
    options.some((option) => option.description) ? "flex-col" : "flex-wrap",
  );
}

export function RadioGroupField<Values extends FieldValues>(
  props: FieldProps<Values> & ChoiceGroupProps,
) {
  const { field, frameProps } = useField<Values, ChoiceGroupProps>(props);
  return (
    <FieldGroup {...frameProps}>
      <div className={getLayoutClasses(props)}>
        {props.options.map(({ value, label, description }, index) => (
          <Choice
            key={String(value)}
            ref={index === 0 ? field.ref : undefined}
            type="radio"
            name={frameProps.id}
            label={label}
            description={description}
            checked={field.value === value}
            onChange={() => field.onChange(value)}
          />
        ))}
      </div>
    </FieldGroup>
  );
}

/** Its value is the array of checked option values, in the order of `options`. */
export function CheckboxGroupField<Values extends FieldValues>(
  props: FieldProps<Values> & ChoiceGroupProps,
) {
  const { field, frameProps } = useField<Values, ChoiceGroupProps>(props);
  const checkedValues: ChoiceValue[] = field.value;

  function setChecked(changedValue: ChoiceValue, isChecked: boolean) {
    const values = props.options.map((option) => option.value);
    field.onChange(
      values.filter((value) =>
        value === changedValue ? isChecked : checkedValues.includes(value),
      ),
    );
  }

  return (
    <FieldGroup {...frameProps}>
      <div className={getLayoutClasses(props)}>
        {props.options.map(({ value, label, description }, index) => (
          <Choice
            key={String(value)}
            ref={index === 0 ? field.ref : undefined}
            type="checkbox"
            label={label}
            description={description}
            checked={checkedValues.includes(value)}
            onChange={(event) => setChecked(value, event.target.checked)}
          />
        ))}
      </div>
    </FieldGroup>
  );
}

export function CheckboxField<Values extends FieldValues>(props: FieldProps<Values>) {
  const { field, frameProps } = useField<Values, object>(props);
  return (
    <div>
      <Choice
        ref={field.ref}
        type="checkbox"
        label={props.label}
        description={props.hint}
        checked={field.value}
        onChange={(event) => field.onChange(event.target.checked)}
      />
      <FieldMessages {...frameProps} hint={undefined} />
    </div>
  );
}
