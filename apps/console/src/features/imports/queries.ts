import { type Schemas, unwrapResponse } from "@homeround/api-client";
import { queryOptions } from "@tanstack/react-query";

import { api } from "@/api/client";

type EntityType = Schemas["ImportEntityType"];
export type ImportReport = Schemas["ImportReport"];

export function createColumnsQuery(entityType: EntityType) {
  const params = { path: { entity_type: entityType } };
  return queryOptions({
    queryKey: ["import-columns", entityType],
    queryFn: async () =>
      (await unwrapResponse(api.GET("/admin/imports/{entity_type}/columns", { params }))).items,
  });
}

export function fetchTemplate(entityType: EntityType, fileFormat: "csv" | "xlsx"): Promise<Blob> {
  return unwrapResponse(
    api.GET("/admin/imports/{entity_type}/template", {
      params: { path: { entity_type: entityType }, query: { file_format: fileFormat } },
      parseAs: "blob",
    }),
  );
}

export function uploadSpreadsheet(
  entityType: EntityType,
  file: File,
  { isDryRun, acceptOmissions }: { isDryRun: boolean; acceptOmissions?: boolean },
): Promise<ImportReport> {
  const formData = new FormData();
  formData.set("file", file);
  return unwrapResponse(
    api.POST("/admin/imports/{entity_type}", {
      params: {
        path: { entity_type: entityType },
        query: { dry_run: isDryRun, accept_omissions: acceptOmissions },
      },
      // The generated type of a binary field is `string`, so the serializer supplies the content.
      body: { file: file.name },
      bodySerializer: () => formData,
    }),
  );
}
