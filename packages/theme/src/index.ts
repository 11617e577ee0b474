import palettesJson from "./palettes.json";

export type ColorScheme = keyof typeof palettesJson;
export type ColorToken = keyof typeof palettesJson.light;
export type Palette = Record<ColorToken, string>;

/** Hex values for consumers that cannot take a class name, such as icons, SVG and native controls. */
export const palettes: Record<ColorScheme, Palette> = palettesJson;
