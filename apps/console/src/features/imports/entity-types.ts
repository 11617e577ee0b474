import type { Schemas } from "@homeround/api-client";

import { formatCount } from "@/lib/text";

export interface ImportEntity {
  type: Schemas["ImportEntityType"];
  label: string;
  singularNoun: string;
  guidance: string;
  successMessage: string;
  successLink: { to: string; label: string };
  isAdministratorOnly?: boolean;
}

/** In the order of import: each refers only to those before it. */
export const IMPORT_ENTITIES: [ImportEntity, ...ImportEntity[]] = [
  {
    type: "service-users",
    label: "Service users",
    singularNoun: "service user",
    guidance: "One row for each person you care for.",
    successMessage: "Each has a QR code to print, on their own page.",
    successLink: { to: "/service-users", label: "See service users" },
  },
  {
    type: "workers",
    label: "Workers",
    singularNoun: "worker",
    guidance: "One row for each member of staff. Nobody is emailed until you invite them.",
    successMessage: "They can sign in once you invite them, now or nearer your first day.",
    successLink: { to: "/workers/invitations", label: "Invite workers" },
    isAdministratorOnly: true,
  },
  {
    type: "schedules",
    label: "Schedules",
    singularNoun: "schedule",
    guidance: "One row for each regular visit. Import service users and workers first.",
    successMessage:
      "Their workers have been alerted. After a large file, later weeks take a few minutes to fill in.",
    successLink: { to: "/", label: "See the day board" },
  },
  {
    type: "medications",
    label: "Medicines",
    singularNoun: "medicine",
    guidance: "One row for each medicine that a person takes. Import service users first.",
    successMessage: "They are on each person's MAR. Check that every dose has a visit.",
    successLink: { to: "/needs-attention?tab=doses", label: "See doses with no visit" },
  },
];

export function formatEntityCount(entity: ImportEntity, count: number): string {
  return formatCount(count, entity.singularNoun);
}
