import { clsx } from "clsx";
import { type ComponentProps, useRef, useState } from "react";
import { Calendar, ChevronDown, Search } from "react-feather";

import { groupBy } from "@/lib/group-by";

import { IconButton } from "./Button";

export const INPUT_CLASSES =
  "block min-h-touch w-full min-w-0 rounded-control border border-control bg-surface px-3.5 text-body placeholder:text-muted focus-visible:-outline-offset-1 disabled:bg-muted-tint disabled:text-muted aria-[invalid=true]:border-danger aria-[invalid=true]:outline-danger";

export interface Option<Value = string> {
  value: Value;
  label: string;
  description?: string;
  /** The heading under which a Select lists the option. */
  group?: string;
}

export interface SelectProps extends ComponentProps<"select"> {
  options: readonly Option[];
  /** The label of a leading option whose value is the empty string. */
  emptyLabel?: string;
}

function renderOption({ value, label }: Option) {
  return (
    <option key={value} value={value}>
      {label}
    </option>
  );
}

export function Select({ options, emptyLabel, className, ...props }: SelectProps) {
  return (
    <div className={clsx("relative", className)}>
      <select className={clsx(INPUT_CLASSES, "appearance-none truncate pr-10")} {...props}>
        {emptyLabel && <option value="">{emptyLabel}</option>}
        {[...groupBy(options, ({ group }) => group)].map(([group, groupOptions]) =>
          group ? (
            <optgroup key={group} label={group}>
              {groupOptions.map(renderOption)}
            </optgroup>
          ) : (
            groupOptions.map(renderOption)
          ),
        )}
      </select>
      <ChevronDown
        aria-hidden
        size={18}
        className="pointer-events-none absolute inset-y-0 right-3.5 my-auto text-muted"
      />
    </div>
  );
}

interface LabelledInputProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  className?: string;
}

export function SearchInput({ label, value, onChange, className }: LabelledInputProps) {
  return (
    <div className={clsx("relative", className)}>
      <Search
        aria-hidden
        size={18}
        className="pointer-events-none absolute inset-y-0 left-3.5 my-auto text-muted"
      />
      <input
        type="search"
        aria-label={label}
        placeholder={label}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        className={clsx(INPUT_CLASSES, "pl-10")}
      />
    </div>
  );
}

const DATE_LIMITS = { min: "1900-01-01", max: "2199-12-31" };

/** A date outside a form. It reports only complete dates, and keeps a partly typed one. */
export function DateInput({ label, value, onChange, className }: LabelledInputProps) {
  const [draft, setDraft] = useState<string | null>(null);
  return (
    <div className={className}>
      <input
        type="date"
        required
        aria-label={label}
        value={draft ?? value}
        onChange={({ target }) => {
          setDraft(target.value);
          if (target.validity.valid) onChange(target.value);
        }}
        onBlur={() => setDraft(null)}
        className={INPUT_CLASSES}
        {...DATE_LIMITS}
      />
    </div>
  );
}

/** A round button that opens the browser's own calendar. */
export function DatePickerButton({ label, value, onChange, className }: LabelledInputProps) {
  const inputRef = useRef<HTMLInputElement>(null);
  const showPicker = () => inputRef.current?.showPicker();
  return (
    <div className={clsx("relative flex active:opacity-70", className)}>
      <IconButton icon={Calendar} label={label} onClick={showPicker} />
      {/* Safari on an iPad opens its calendar only for a tap on the input itself. */}
      <input
        ref={inputRef}
        type="date"
        required
        aria-hidden
        tabIndex={-1}
        value={value}
        onClick={showPicker}
        onChange={({ target }) => target.validity.valid && onChange(target.value)}
        className="pointer-events-none absolute inset-0 size-full appearance-none opacity-0 coarse:pointer-events-auto"
        {...DATE_LIMITS}
      />
    </div>
  );
}
