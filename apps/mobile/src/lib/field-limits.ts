import { countCodePoints } from "@homeround/formatting";

/** The server's limits for free text, in code points after trimming. */
export const FIELD_LIMITS = {
  reason: { minLength: 3, maxLength: 2000 },
  note_body: { minLength: 1, maxLength: 2000 },
};

export type LimitedField = keyof typeof FIELD_LIMITS;
export type TextViolation = "too_short" | "too_long" | "invalid_character";

export function findTextViolation(field: LimitedField, text: string): TextViolation | null {
  const { minLength, maxLength } = FIELD_LIMITS[field];
  const length = countCodePoints(text.trim());
  if (length < minLength) return "too_short";
  if (length > maxLength) return "too_long";
  // PostgreSQL cannot store NUL in a text column.
  return text.includes("\0") ? "invalid_character" : null;
}
