import { unwrapResponse } from "@homeround/api-client";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { clsx } from "clsx";
import { useCombobox } from "downshift";
import { useState } from "react";
import type { FieldValues } from "react-hook-form";

import { api } from "@/api/client";
import { Field, type FieldProps, MAX_SHORT_TEXT_LENGTH, useField } from "@/components/form";
import { INPUT_CLASSES } from "@/components/ui";
import { describeError } from "@/lib/error-messages";

const MAX_RESULT_COUNT = 20;

export interface ServiceUserOption {
  id: string;
  full_name: string;
}

/** Searches current service users. Its value is a ServiceUserOption, or null. */
export function ServiceUserField<Values extends FieldValues>(props: FieldProps<Values>) {
  const { field, frameProps, ariaProps } = useField<Values, object>(props);
  const selectedItem: ServiceUserOption | null = field.value ?? null;
  const [search, setSearch] = useState("");
  const { data, error } = useQuery({
    queryKey: ["service-user-options", search],
    queryFn: () =>
      unwrapResponse(
        api.GET("/admin/service-users", {
          params: { query: { search, status: "active", limit: MAX_RESULT_COUNT } },
        }),
      ),
    placeholderData: keepPreviousData,
    meta: { refetchOn: ["service_user"] },
  });
  const items = data?.items ?? [];
  const { isOpen, highlightedIndex, getInputProps, getMenuProps, getItemProps } =
    useCombobox<ServiceUserOption>({
      items,
      initialSelectedItem: selectedItem,
      itemToString: (item) => item?.full_name ?? "",
      // Typing clears the selection, so the text can never name one person while another is saved.
      stateReducer: (_state, { type, changes }) =>
        type === useCombobox.stateChangeTypes.InputChange
          ? { ...changes, selectedItem: null }
          : changes,
      onInputValueChange: ({ inputValue }) => setSearch(inputValue),
      onSelectedItemChange: (changes) => field.onChange(changes.selectedItem),
    });
  const emptyMessage = data ? "Nobody matches." : "Searching…";

  return (
    <Field {...frameProps}>
      <div className="relative">
        <input
          {...getInputProps({ ...ariaProps, ref: field.ref, "aria-label": props.label })}
          placeholder="Search by name or address"
          maxLength={MAX_SHORT_TEXT_LENGTH}
          className={INPUT_CLASSES}
        />
        <div
          hidden={!isOpen}
          className="absolute inset-x-0 z-10 mt-1 rounded-card border border-border bg-surface p-1.5 shadow-overlay"
        >
          <ul {...getMenuProps({ "aria-label": "Matches" })} className="max-h-60 overflow-y-auto">
            {items.map((item, index) => (
              <li
                key={item.id}
                {...getItemProps({ item, index })}
                className={clsx(
                  "cursor-pointer rounded-control px-3 py-1.5",
                  index === highlightedIndex && "bg-primary-tint",
                )}
              >
                <p className="font-semibold">{item.full_name}</p>
                <p className="truncate text-caption text-muted">{item.address}</p>
              </li>
            ))}
          </ul>
          {items.length === 0 && (
            <p className="px-3 py-2 text-muted">{error ? describeError(error) : emptyMessage}</p>
          )}
        </div>
      </div>
    </Field>
  );
}
