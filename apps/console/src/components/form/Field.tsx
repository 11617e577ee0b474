import { type ReactNode, useId } from "react";
import { AlertCircle } from "react-feather";
import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form";

export interface FieldProps<Values extends FieldValues> {
  control: Control<Values, unknown, unknown>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  isOptional?: boolean;
}

interface FieldFrameProps {
  id: string;
  label: string;
  hint?: string;
  isOptional?: boolean;
  errorMessage?: string;
}

/** Binds a control to its form value. `otherProps` are the props that are not FieldProps. */
export function useField<Values extends FieldValues, OtherProps>({
  control,
  name,
  label,
  hint,
  isOptional,
  ...otherProps
}: FieldProps<Values> & OtherProps) {
  const id = useId();
  const { field, fieldState } = useController({ control, name });
  const errorMessage = fieldState.error?.message;
  const frameProps: FieldFrameProps = { id, label, hint, isOptional, errorMessage };
  const ariaProps = {
    id,
    "aria-invalid": fieldState.invalid,
    "aria-describedby": `${id}-messages`,
  };
  return { field, frameProps, ariaProps, otherProps };
}

function LabelText({ label, isOptional }: FieldFrameProps) {
  return (
    <span className="mb-1.5 block text-label font-semibold">
      {label}
      {isOptional && <span className="font-normal text-muted"> (optional)</span>}
    </span>
  );
}

export function FieldMessages({ id, hint, errorMessage }: FieldFrameProps) {
  return (
    <div id={`${id}-messages`} className="text-caption">
      {errorMessage && (
        <p role="alert" className="mt-1.5 flex gap-1.5 font-semibold text-danger">
          <AlertCircle aria-hidden size={14} className="mt-0.5 shrink-0" />
          {errorMessage}
        </p>
      )}
      {hint && <p className="mt-1.5 text-muted">{hint}</p>}
    </div>
  );
}

export function Field({ children, ...frameProps }: FieldFrameProps & { children: ReactNode }) {
  return (
    <div className="min-w-0">
      <label htmlFor={frameProps.id}>
        <LabelText {...frameProps} />
      </label>
      {children}
      <FieldMessages {...frameProps} />
    </div>
  );
}

export function FieldGroup({ children, ...frameProps }: FieldFrameProps & { children: ReactNode }) {
  return (
    <fieldset aria-describedby={`${frameProps.id}-messages`} className="min-w-0">
      <legend>
        <LabelText {...frameProps} />
      </legend>
      {children}
      <FieldMessages {...frameProps} />
    </fieldset>
  );
}

/** Puts fields side by side, and stacks them on a narrow screen. */
export function FieldRow({ children }: { children: ReactNode }) {
  return <div className="grid gap-4 sm:auto-cols-fr sm:grid-flow-col">{children}</div>;
}
