import type { Schemas } from "@homeround/api-client";
import { onTestFinished, vi } from "vitest";

import { buildServiceUser } from "../service-users/support";
import { buildWorker } from "../support/factories";

export const FILTER_RESPONSES = {
  "GET /admin/workers": { items: [buildWorker({ id: "grace", full_name: "Grace Okafor" })] },
  "GET /admin/service-users": { items: [buildServiceUser()], next_cursor: null },
  "GET /admin/service-users/margaret": buildServiceUser(),
};

/** Returns an array that receives the name of each file that the page saves. */
export function recordDownloads(): string[] {
  const fileNames: string[] = [];
  vi.spyOn(URL, "createObjectURL").mockReturnValue("blob:file");
  vi.spyOn(HTMLAnchorElement.prototype, "click").mockImplementation(function (
    this: HTMLAnchorElement,
  ) {
    fileNames.push(this.download);
  });
  onTestFinished(() => void vi.restoreAllMocks());
  return fileNames;
}

export function buildReportDay(date: string, counts: Record<string, number>): Schemas["ReportDay"] {
  return { date, counts, measures: {}, exception_count: 0 };
}
