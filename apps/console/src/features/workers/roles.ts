import type { Schemas } from "@homeround/api-client";

import type { Option } from "@/components/ui";

export const ROLE_LABELS: Record<Schemas["Role"], string> = {
  care_worker: "Care worker",
  coordinator: "Coordinator",
  administrator: "Administrator",
};

export const ROLE_OPTIONS: Option<Schemas["Role"]>[] = [
  {
    value: "care_worker",
    label: ROLE_LABELS.care_worker,
    description: "Uses the phone app and sees only the people they visit.",
  },
  {
    value: "coordinator",
    label: ROLE_LABELS.coordinator,
    description: "Also plans and reviews everyone's care from the office.",
  },
  {
    value: "administrator",
    label: ROLE_LABELS.administrator,
    description: "Also manages accounts and settings.",
  },
];
