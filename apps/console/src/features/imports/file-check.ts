import { ApiError } from "@homeround/api-client";
import { z } from "zod";

import type { ImportEntity } from "./entity-types";
import { type ImportReport, uploadSpreadsheet } from "./queries";

const MAX_FILE_SIZE_BYTES = 10 * 1024 * 1024;

const errorDetailsSchema = z.object({ errors: z.tuple([z.object({ message: z.string() })]) });

export type FileCheck = { report: ImportReport; file: File } | { rejectionMessage: string };

/** Runs a dry run on an in-memory copy, so that a later edit cannot change what is imported. */
export async function checkFile(entity: ImportEntity, selectedFile: File): Promise<FileCheck> {
  if (selectedFile.size > MAX_FILE_SIZE_BYTES)
    return { rejectionMessage: "This file is larger than 10 MB. Split it into smaller files." };
  const content = await selectedFile.arrayBuffer().catch(() => null);
  if (!content)
    return { rejectionMessage: "We couldn't open this file. Save it, then choose it again." };

  const file = new File([content], selectedFile.name);
  try {
    return { file, report: await uploadSpreadsheet(entity.type, file, { isDryRun: true }) };
  } catch (error) {
    const isRejection =
      error instanceof ApiError &&
      (error.code === "invalid_spreadsheet" || error.code === "request_too_large");
    const details = isRejection ? errorDetailsSchema.safeParse(error.details).data : undefined;
    if (!details) throw error;
    return { rejectionMessage: details.errors[0].message };
  }
}
