import { unwrapResponse } from "@homeround/api-client";
import { joinDetails } from "@homeround/formatting";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { clsx } from "clsx";
import { useCombobox, type UseComboboxProps } from "downshift";
import { type ComponentProps, useState } from "react";

import { api } from "@/api/client";
import { MAX_SHORT_TEXT_LENGTH } from "@/components/form";
import { INPUT_CLASSES } from "@/components/ui";
import { describeError } from "@/lib/error-messages";

const MAX_RESULT_COUNT = 20;

export interface ServiceUserOption {
  id: string;
  full_name: string;
}

interface ServiceUserComboboxProps {
  status: "active" | "all";
  value: ServiceUserOption | null;
  onChange: (value: ServiceUserOption | null) => void;
  inputProps: ComponentProps<"input">;
}

/** Typing clears the selection, so the text can never name one person while another is chosen. */
const stateReducer: UseComboboxProps<ServiceUserOption>["stateReducer"] = (
  state,
  { type, changes },
) => {
  switch (type) {
    case useCombobox.stateChangeTypes.InputChange:
      return { ...changes, selectedItem: null };
    case useCombobox.stateChangeTypes.ControlledPropUpdatedSelectedItem:
      return state.isOpen ? state : changes;
    case useCombobox.stateChangeTypes.InputBlur:
      return { ...changes, inputValue: changes.selectedItem?.full_name ?? "" };
    default:
      return changes;
  }
};

export function ServiceUserCombobox({
  status,
  value,
  onChange,
  inputProps,
}: ServiceUserComboboxProps) {
  const [search, setSearch] = useState("");
  const { data, error } = useQuery({
    queryKey: ["service-user-options", status, search],
    queryFn: () =>
      unwrapResponse(
        api.GET("/admin/service-users", {
          params: { query: { search, status, limit: MAX_RESULT_COUNT } },
        }),
      ),
    placeholderData: keepPreviousData,
    meta: { refetchOn: ["service_user"] },
  });
  const items = data?.items ?? [];
  const { isOpen, highlightedIndex, getInputProps, getMenuProps, getItemProps } =
    useCombobox<ServiceUserOption>({
      items,
      selectedItem: value,
      itemToKey: (item) => item?.id,
      itemToString: (item) => item?.full_name ?? "",
      stateReducer,
      onInputValueChange: ({ inputValue }) => setSearch(inputValue),
      onSelectedItemChange: ({ selectedItem }) => onChange(selectedItem),
    });
  const emptyMessage = data ? "Nobody matches." : "Searching…";

  return (
    <div className="relative">
      <input
        placeholder="Search by name or address"
        {...getInputProps({ "aria-labelledby": undefined, ...inputProps })}
        maxLength={MAX_SHORT_TEXT_LENGTH}
        className={clsx(INPUT_CLASSES, "truncate")}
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
              <p className="truncate text-caption text-muted">
                {joinDetails(!item.active && "Care ended", item.address)}
              </p>
            </li>
          ))}
        </ul>
        {items.length === 0 && (
          <p className="px-3 py-2 text-muted">{error ? describeError(error) : emptyMessage}</p>
        )}
      </div>
    </div>
  );
}
