import { findTextViolation, type LimitedField } from "@/lib/field-limits";

import cases from "../../../../test-cases/field-limits.json";

test.each(cases)("findTextViolation: $name", ({ field, text, repeat_count, is_valid }) => {
  const violation = findTextViolation(field as LimitedField, text.repeat(repeat_count));

  expect(violation === null).toBe(is_valid);
});
