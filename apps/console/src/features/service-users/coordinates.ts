import { z } from "zod";

export interface Coordinates {
  lat: number;
  lng: number;
}

const DECIMAL = String.raw`([+-]?\d{1,3}\.\d+)`;
const ANGLE = String.raw`(\d{1,3}(?:\.\d+)?)\s*(?:[°º]\s*(?:(\d{1,2}(?:\.\d+)?)\s*['′’]\s*(?:(\d{1,2}(?:\.\d+)?)\s*(?:["″”]|'')\s*)?)?)?`;
const ANGLE_PAIR_PATTERN = new RegExp(String.raw`^\(?${ANGLE}([NS])[\s,;]*${ANGLE}([EW])\)?$`, "i");

// A map link can hold both a pin and the centre of the view, so the pins come first.
const DECIMAL_PAIR_PATTERNS = [
  String.raw`^(?:geo:|[(\[])?${DECIMAL}°?[\s,;]+${DECIMAL}°?[)\]]?$`,
  `.*!3d${DECIMAL}!4d${DECIMAL}`,
  `[?&]mlat=${DECIMAL}&mlon=${DECIMAL}`,
  `[?&](?:q|query|ll|coordinate)=${DECIMAL}(?:,|%2C)${DECIMAL}`,
  `/@${DECIMAL},${DECIMAL}`,
  String.raw`#map=\d+/${DECIMAL}/${DECIMAL}`,
].map((source) => new RegExp(source, "i"));

function parseDecimalPair(text: string): Coordinates | null {
  const match = DECIMAL_PAIR_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  return match ? { lat: Number(match[1]), lng: Number(match[2]) } : null;
}

function convertAngle([degrees, minutes = "0", seconds = "0", hemisphere = ""]: (
  string | undefined
)[]): number {
  if (Number(minutes) >= 60 || Number(seconds) >= 60) return NaN;
  const magnitude = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return /[SW]/i.test(hemisphere) ? -magnitude : magnitude;
}

function parseAnglePair(text: string): Coordinates | null {
  const match = ANGLE_PAIR_PATTERN.exec(text);
  return match && { lat: convertAngle(match.slice(1, 5)), lng: convertAngle(match.slice(5, 9)) };
}

/** Reads decimal degrees, degrees with minutes and seconds, or a map link. Otherwise returns null. */
export function parseCoordinates(input: string): Coordinates | null {
  const text = input.trim().replace(/[−–]/g, "-");
  const coordinates = parseDecimalPair(text) ?? parseAnglePair(text);
  if (!coordinates) return null;
  const { lat, lng } = coordinates;
  const isValid = Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);
  return isValid ? coordinates : null;
}

/** Returns an empty string if either value is null. */
export function formatCoordinates({
  lat,
  lng,
}: {
  lat: number | null;
  lng: number | null;
}): string {
  return lat === null || lng === null ? "" : `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
}

export function isInUnitedKingdomBounds({ lat, lng }: Coordinates): boolean {
  return lat >= 49 && lat <= 61 && lng >= -9 && lng <= 2;
}

/** Outputs null `lat` and `lng` for an empty field. */
export const coordinatesSchema = z.string().transform((text, context) => {
  if (!text.trim()) return { lat: null, lng: null };
  const coordinates = parseCoordinates(text);
  if (coordinates) return coordinates;
  context.addIssue("Paste two numbers, like 53.90512, -1.69348, or a full map link");
  return z.NEVER;
});
