import type { FieldValues } from "react-hook-form";

import { Field, type FieldProps, useField } from "@/components/form";
import { ServiceUserCombobox } from "@/features/service-users/ServiceUserCombobox";

/** Searches current service users. Its value is a ServiceUserOption, or null. */
export function ServiceUserField<Values extends FieldValues>(props: FieldProps<Values>) {
  const { field, frameProps, ariaProps } = useField<Values, object>(props);
  return (
    <Field {...frameProps}>
      <ServiceUserCombobox
        status="active"
        value={field.value ?? null}
        onChange={field.onChange}
        inputProps={{ ...ariaProps, ref: field.ref }}
      />
    </Field>
  );
}
