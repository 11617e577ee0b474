import { type Schemas, unwrapResponse } from "@homeround/api-client";
import { queryOptions } from "@tanstack/react-query";

import { api } from "@/api/client";

export type OrganisationSettings = Schemas["OrganisationSettings"];

export const settingsQuery = queryOptions({
  queryKey: ["organisation"],
  queryFn: () => unwrapResponse(api.GET("/admin/organisation")),
  meta: { refetchOn: ["organisation"] },
});

export function updateSettings(body: Schemas["OrganisationUpdate"]): Promise<OrganisationSettings> {
  return unwrapResponse(api.PATCH("/admin/organisation", { body }));
}
