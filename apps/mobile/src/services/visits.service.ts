import { unwrapResponse } from "@homeround/api-client";

import type { Visit } from "@/lib/records";

import type { QueryDefinition } from "./cache/query-definition";
import { queryKeys } from "./query-keys";

export function createDayVisitsQuery(date: string): QueryDefinition<Visit[]> {
  return {
    queryKey: queryKeys.dayVisits(date),
    async fetchData(api) {
      const { items } = await unwrapResponse(api.GET("/visits", { params: { query: { date } } }));
      return items;
    },
  };
}

/** Yields a list of one, so that everything under `queryKeys.allVisits` has the same shape. */
export function createVisitQuery(visitId: string): QueryDefinition<Visit[]> {
  const params = { path: { visit_id: visitId } };
  return {
    queryKey: queryKeys.visit(visitId),
    fetchData: async (api) => [await unwrapResponse(api.GET("/visits/{visit_id}", { params }))],
  };
}
