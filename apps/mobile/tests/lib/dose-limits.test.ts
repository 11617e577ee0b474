import { findLimitViolations } from "@/lib/dose-limits";

import cases from "../../../../test-cases/dose-limits.json";

test.each(cases)("findLimitViolations: $name", ({ medication, givens, occurred_at, expected }) => {
  expect(findLimitViolations(medication, givens, new Date(occurred_at))).toEqual(
    expected.map(({ cause, next_allowed_at }) => ({
      cause,
      nextAllowedAt: new Date(next_allowed_at).toISOString(),
    })),
  );
});
