/** Schemas for the string values of text fields. Each `message` is shown beside its field. */
import { countCodePoints } from "@homeround/formatting";
import { z } from "zod";

import "@/lib/configure-zod";

export const MAX_SHORT_TEXT_LENGTH = 200;
export const MAX_LONG_TEXT_LENGTH = 2000;

function createLimitedTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .refine((text) => countCodePoints(text) <= maxLength, `Use ${maxLength} characters or fewer`);
}

export function createTextSchema(message: string, maxLength: number, minLength = 1) {
  return createLimitedTextSchema(maxLength).refine(
    (text) => countCodePoints(text) >= minLength,
    message,
  );
}

/** Outputs null for an empty field. */
export function createOptionalTextSchema(maxLength: number) {
  return createLimitedTextSchema(maxLength).transform((text) => text || null);
}

export function createNumberSchema(
  message: string,
  limits: { min: number; max: number; step?: number },
) {
  const { min, max, step = 1 } = limits;
  return z
    .string()
    .trim()
    .regex(/^\d*\.?\d+$/, message)
    .transform(Number)
    .pipe(z.number(message).min(min, message).max(max, message).multipleOf(step, message));
}

/** Outputs null for an empty field, and otherwise the output of `schema`. */
export function allowEmpty<Output>(schema: z.ZodType<Output, string>) {
  return z
    .string()
    .trim()
    .transform((text) => text || null)
    .pipe(schema.nullable());
}

/** Outputs the non-empty lines of a text area. */
export function createLinesSchema(maxLineLength: number) {
  return z
    .string()
    .transform((text) =>
      text
        .split("\n")
        .map((line) => line.trim())
        .filter(Boolean),
    )
    .refine(
      (lines) => lines.every((line) => countCodePoints(line) <= maxLineLength),
      `Keep each line to ${maxLineLength} characters or fewer`,
    );
}

export const reasonSchema = createTextSchema(
  "Write at least 3 characters",
  MAX_LONG_TEXT_LENGTH,
  3,
);
export const dateSchema = z.iso.date("Enter a date").regex(/^(19|20|21)/, "Check the year");
export const timeSchema = z.iso.time({ precision: -1, error: "Enter a time" });
export const emailSchema = z
  .string()
  .trim()
  .pipe(z.email("Enter an email address, like name@company.co.uk"));

/** A first check only: the server knows each country's numbering plan. */
export const phoneSchema = createLimitedTextSchema(MAX_SHORT_TEXT_LENGTH).refine(
  (text) => text.replace(/\D/g, "").length >= 7,
  "Enter a phone number with its area code, like 0113 496 0123",
);
