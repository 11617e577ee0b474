import { resolve as resolvePath } from "node:path";

import type { AdminConsole } from "./console";

export function getSamplePath(entityType: string): string {
  return resolvePath(__dirname, `../../server/tests/imports/samples/${entityType}.csv`);
}

export async function selectSample({ page }: AdminConsole, entityType: string) {
  await page.getByLabel("Spreadsheet", { exact: true }).setInputFiles(getSamplePath(entityType));
}

export async function selectCsvFile({ page }: AdminConsole, name: string, lines: string[]) {
  const file = { name, mimeType: "text/csv", buffer: Buffer.from(lines.join("\r\n")) };
  await page.getByLabel("Spreadsheet", { exact: true }).setInputFiles(file);
}
