import { clsx } from "clsx";
import type { ComponentProps } from "react";
import { type Icon, Loader } from "react-feather";
import { Link, type LinkProps } from "react-router";

const BASE_CLASSES =
  "inline-flex shrink-0 select-none items-center justify-center gap-2 font-semibold transition active:opacity-70 disabled:pointer-events-none disabled:opacity-50";

const VARIANT_CLASSES = {
  primary: "bg-primary text-on-primary hover:bg-primary/90",
  secondary: "bg-primary-tint text-primary ring-inset ring-primary hover:ring-1",
  outline: "border border-control bg-surface text-foreground hover:bg-muted-tint",
  ghost: "text-primary hover:bg-primary-tint",
  danger: "bg-danger text-on-primary hover:bg-danger/90",
};

const SIZE_CLASSES = {
  medium: "min-h-touch px-5 text-detail",
  small: "min-h-9 px-3 text-label coarse:min-h-touch",
};

interface Appearance {
  variant?: keyof typeof VARIANT_CLASSES;
  size?: keyof typeof SIZE_CLASSES;
  icon?: Icon;
  className?: string;
}

function getButtonClasses({ variant = "primary", size = "medium", className }: Appearance): string {
  return clsx(
    BASE_CLASSES,
    "rounded-control",
    VARIANT_CLASSES[variant],
    SIZE_CLASSES[size],
    className,
  );
}

type ButtonProps = ComponentProps<"button"> & Appearance & { isLoading?: boolean };

export function Button({
  variant,
  size,
  icon,
  className,
  isLoading,
  disabled,
  children,
  ...props
}: ButtonProps) {
  const LeadingIcon = isLoading ? Loader : icon;
  return (
    <button
      type="button"
      className={getButtonClasses({ variant, size, className })}
      disabled={isLoading === true || disabled}
      aria-busy={isLoading}
      {...props}
    >
      {LeadingIcon && (
        <LeadingIcon
          aria-hidden
          size="1.2em"
          className={clsx(isLoading && "motion-safe:animate-spin")}
        />
      )}
      {children}
    </button>
  );
}

export function ButtonLink({
  variant,
  size,
  icon: LeadingIcon,
  className,
  children,
  ...props
}: LinkProps & Appearance) {
  return (
    <Link className={getButtonClasses({ variant, size, className })} {...props}>
      {LeadingIcon && <LeadingIcon aria-hidden size="1.2em" />}
      {children}
    </Link>
  );
}

type IconButtonProps = ComponentProps<"button"> & { icon: Icon; label: string; isPlain?: boolean };

export function IconButton({
  icon: ButtonIcon,
  label,
  isPlain,
  className,
  ...props
}: IconButtonProps) {
  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      className={clsx(
        BASE_CLASSES,
        "rounded-full hover:bg-muted-tint",
        isPlain
          ? "size-9 text-muted coarse:size-touch"
          : "size-touch border border-border bg-surface",
        className,
      )}
      {...props}
    >
      <ButtonIcon aria-hidden size={20} />
    </button>
  );
}
