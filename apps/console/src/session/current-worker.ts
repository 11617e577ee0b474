import { type Schemas, unwrapResponse } from "@homeround/api-client";
import { queryOptions } from "@tanstack/react-query";
import { createContext, use } from "react";

import { api } from "@/api/client";
import { getAccessToken, refreshTokens } from "@/api/session";

export const currentWorkerQuery = queryOptions({
  queryKey: ["me"],
  queryFn: async () => {
    if (!getAccessToken()) await refreshTokens();
    return unwrapResponse(api.GET("/me"));
  },
  meta: { refetchOn: ["worker", "organisation"] },
});

export const CurrentWorkerContext = createContext<Schemas["Me"] | null>(null);

export function useCurrentWorker(): Schemas["Me"] {
  const worker = use(CurrentWorkerContext);
  if (!worker) throw new Error("useCurrentWorker requires a CurrentWorkerContext ancestor");
  return worker;
}

export function useOrganisation(): Schemas["OrganisationSummary"] {
  return useCurrentWorker().organisation;
}

export function useIsAdministrator(): boolean {
  return useCurrentWorker().role === "administrator";
}
