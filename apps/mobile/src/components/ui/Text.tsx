import { clsx } from "clsx";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

const WEIGHT_CLASSES = {
  regular: "font-inter-regular",
  semibold: "font-inter-semibold",
  bold: "font-inter-bold",
};

const COLOR_CLASSES = {
  foreground: "text-foreground",
  muted: "text-muted",
  primary: "text-primary",
  success: "text-success",
  warning: "text-warning",
  danger: "text-danger",
  "on-primary": "text-on-primary",
  "on-solid": "text-on-solid",
};

const VARIANTS = {
  display: { sizeClass: "text-display", weight: "bold" },
  title: { sizeClass: "text-title", weight: "bold" },
  heading: { sizeClass: "text-heading", weight: "bold" },
  subheading: { sizeClass: "text-body", weight: "semibold" },
  body: { sizeClass: "text-body", weight: "regular" },
  detail: { sizeClass: "text-detail", weight: "regular" },
  label: { sizeClass: "text-label", weight: "semibold" },
  caption: { sizeClass: "text-caption", weight: "regular" },
  micro: { sizeClass: "text-micro", weight: "regular" },
} as const;

/** At twice these sizes, an ordinary name or word is wider than a phone. */
const LARGE_VARIANTS: (keyof typeof VARIANTS)[] = ["display", "title", "heading"];
const LARGE_VARIANT_MAX_SCALE = 1.5;

export type TextColor = keyof typeof COLOR_CLASSES;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: TextColor;
  /** Overrides the weight of `variant`. */
  weight?: keyof typeof WEIGHT_CLASSES;
}

export function Text({
  variant = "body",
  color = "foreground",
  weight,
  className,
  ...textProps
}: TextProps) {
  const { sizeClass, weight: variantWeight } = VARIANTS[variant];
  const weightClass = WEIGHT_CLASSES[weight ?? variantWeight];
  return (
    <NativeText
      className={clsx(sizeClass, weightClass, COLOR_CLASSES[color], className)}
      maxFontSizeMultiplier={LARGE_VARIANTS.includes(variant) ? LARGE_VARIANT_MAX_SCALE : undefined}
      {...textProps}
    />
  );
}
