import { type ApiPaths, type Schemas, unwrapResponse } from "@homeround/api-client";
import { queryOptions } from "@tanstack/react-query";

import { api } from "@/api/client";

export type Report = Schemas["Report"];
export type ReportType = Schemas["ReportType"];
export type ReportCategory = Schemas["ReportCategory"];
export type ReportGrouping = Schemas["ReportGrouping"];
export type ReportMetrics = Schemas["ReportMetrics"];
export type ReportFilters =
  ApiPaths["/admin/reports/{report_type}/records.csv"]["get"]["parameters"]["query"];

/** Has no `refetchOn`: a busy agency's events would repeat a year's aggregation every second. */
export function createReportQuery(
  reportType: ReportType,
  filters: ReportFilters,
  grouping: ReportGrouping,
) {
  const params = { path: { report_type: reportType }, query: { ...filters, group_by: grouping } };
  return queryOptions({
    queryKey: ["report", params],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET("/admin/reports/{report_type}", { params, signal })),
  });
}

export function fetchReportCsv(reportType: ReportType, filters: ReportFilters): Promise<Blob> {
  const params = { path: { report_type: reportType }, query: filters };
  return unwrapResponse(
    api.GET("/admin/reports/{report_type}/records.csv", { params, parseAs: "blob" }),
  );
}
