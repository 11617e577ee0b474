import { type Schemas, unwrapResponse } from "@homeround/api-client";
import { queryOptions } from "@tanstack/react-query";

import { api } from "@/api/client";

export type MarChart = Schemas["MarChart"];
export type MarRow = Schemas["MarRow"];
export type MarCell = Schemas["MarCell"];

export function getRowKey(row: MarRow): string {
  return `${row.medication_id} ${row.dose_time ?? ""}`;
}

export function createMarChartQuery(serviceUserId: string, month: string) {
  const params = { path: { service_user_id: serviceUserId }, query: { month } };
  return queryOptions({
    queryKey: ["mar", serviceUserId, month],
    queryFn: () => unwrapResponse(api.GET("/service-users/{service_user_id}/mar", { params })),
    // An old cache entry would show a given dose as not recorded until the refetch finished.
    gcTime: 0,
    meta: { refetchOn: ["service_user", "visit"], serviceUserId },
  });
}
