export type Tone = "muted" | "primary" | "success" | "warning" | "danger";

export const TONE_CLASSES: Record<Tone, string> = {
  muted: "bg-muted-tint text-muted",
  primary: "bg-primary-tint text-primary",
  success: "bg-success-tint text-success",
  warning: "bg-warning-tint text-warning",
  danger: "bg-danger-tint text-danger",
};
