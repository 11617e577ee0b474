import { palettes, type ColorToken, type Palette } from "@homeround/theme";
import { useColorScheme } from "react-native";

/** A color that has a matching tint, and so can fill a tile, chip or notice. */
export type Tone = Extract<ColorToken, "primary" | "success" | "warning" | "danger" | "muted">;

export const TINT_CLASSES: Record<Tone, string> = {
  primary: "bg-primary-tint",
  success: "bg-success-tint",
  warning: "bg-warning-tint",
  danger: "bg-danger-tint",
  muted: "bg-muted-tint",
};

/** Returns the current scheme's hex values, for props that cannot take a class name. */
export function usePalette(): Palette {
  return useColorScheme() === "dark" ? palettes.dark : palettes.light;
}
