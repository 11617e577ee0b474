import type { Schemas } from "@homeround/api-client";
import { fireEvent, screen, within } from "@testing-library/react";
import { expect, test } from "vitest";

import { buildCurrentWorker } from "./support/factories";
import { buildErrorResponse, type RecordedRequest, renderConsole } from "./support/render";

const IMPORT_ROUTE = "POST /admin/imports/service-users";
const IMPORT_BUTTON = { name: "Import 1 service user" };
// jsdom's File has no `arrayBuffer`.
const FILE = Object.assign(new File([], "clients.csv"), {
  arrayBuffer: () => Promise.resolve(new ArrayBuffer(8)),
});
const COLUMN_RESPONSES = {
  "GET /admin/imports/service-users/columns": {
    items: [{ heading: "Full name", is_required: true, hint: "Write their name.", choices: [] }],
  },
};

function buildReport(fields: Partial<Schemas["ImportReport"]> = {}): Schemas["ImportReport"] {
  return {
    dry_run: true,
    created_count: 1,
    unchanged_count: 0,
    error_count: 0,
    errors: [],
    warning_count: 0,
    warnings: [],
    preview: { headings: ["Full name"], rows: [{ row: 2, cells: ["Edith Cole"] }] },
    ...fields,
  };
}

function buildProblem(row: number | null, message: string): Schemas["ImportProblem"] {
  return { row, column: "DOB", column_letter: "C", message };
}

function failConnection(): never {
  throw new TypeError("Failed to fetch");
}

async function selectFile(
  handleImport: object | ((request: RecordedRequest) => object),
  file = FILE,
) {
  const view = await renderConsole("/import", {
    ...COLUMN_RESPONSES,
    [IMPORT_ROUTE]: handleImport,
  });
  await view.user.upload(await screen.findByLabelText("Spreadsheet"), file);
  const listDryRunFlags = () => view.listRequests(IMPORT_ROUTE).map(({ query }) => query.dry_run);
  return { ...view, listDryRunFlags };
}

test("a selected file is previewed and not imported", async () => {
  const { listDryRunFlags } = await selectFile(buildReport());

  expect(await screen.findByRole("row", { name: "2 Edith Cole" })).toBeVisible();
  expect(listDryRunFlags()).toEqual(["true"]);
});

test("a dropped file is previewed", async () => {
  await renderConsole("/import", { ...COLUMN_RESPONSES, [IMPORT_ROUTE]: buildReport() });

  const dropZone = await screen.findByText("Drop your spreadsheet here");
  fireEvent.drop(dropZone, { dataTransfer: { files: [FILE] } });

  expect(await screen.findByRole("button", IMPORT_BUTTON)).toBeVisible();
});

test("errors are listed by row and column, and prevent the import", async () => {
  await selectFile(buildReport({ error_count: 1, errors: [buildProblem(7, "Check the year.")] }));

  expect(await screen.findByRole("row", { name: "7 C DOB Check the year." })).toBeVisible();
  expect(screen.queryByRole("button", IMPORT_BUTTON)).toBeNull();
});

test("a long error list states its total and expands on request", async () => {
  const errors = Array.from({ length: 60 }, (_, index) => buildProblem(index + 2, "Invalid."));
  const { user } = await selectFile(buildReport({ error_count: 1200, errors }));

  await user.click(await screen.findByText("Show more"));

  expect(screen.getByText("Showing the first 60 of 1,200")).toBeVisible();
});

test("a warning must be confirmed before the import", async () => {
  const warnings = [buildProblem(null, "It is left out.")];
  const { user, listDryRunFlags } = await selectFile(buildReport({ warning_count: 1, warnings }));

  await user.click(await screen.findByRole("button", IMPORT_BUTTON));
  expect(listDryRunFlags()).toEqual(["true"]);
  await user.click(within(screen.getByRole("dialog")).getByText("Import the rest"));

  expect(await screen.findByText("1 service user imported")).toBeVisible();
});

test("confirming the warnings accepts the omissions", async () => {
  const warnings = [buildProblem(null, "It is left out.")];
  const { user, listRequests } = await selectFile(buildReport({ warning_count: 1, warnings }));

  await user.click(await screen.findByRole("button", IMPORT_BUTTON));
  await user.click(within(screen.getByRole("dialog")).getByText("Import the rest"));
  await screen.findByText("1 service user imported");

  expect(listRequests(IMPORT_ROUTE).at(-1)?.query.accept_omissions).toBe("true");
});

test("an import without confirmation accepts no omissions", async () => {
  const { user, listRequests } = await selectFile(buildReport());

  await user.click(await screen.findByRole("button", IMPORT_BUTTON));
  await screen.findByText("1 service user imported");

  expect(listRequests(IMPORT_ROUTE).at(-1)?.query.accept_omissions).toBe("false");
});

test("a file that is already imported says so", async () => {
  await selectFile(buildReport({ created_count: 0, unchanged_count: 3 }));

  expect(await screen.findByText("3 rows are already in Homeround.")).toBeVisible();
});

test("an unreadable file shows the server's explanation", async () => {
  const details = { errors: [buildProblem(null, "This file is empty.")] };
  await selectFile(buildErrorResponse(422, "invalid_spreadsheet", details));

  expect(await screen.findByText("This file is empty.")).toBeVisible();
});

test("an oversized file is rejected without a request", async () => {
  const file = new File([new Uint8Array(10 * 1024 * 1024 + 1)], "large.csv");
  const { listDryRunFlags } = await selectFile(buildReport(), file);

  expect(await screen.findByText(/larger than 10 MB/)).toBeVisible();
  expect(listDryRunFlags()).toEqual([]);
});

test("a failed dry run can be retried with the same file", async () => {
  const { user, responses } = await selectFile(failConnection);
  const retryButton = await screen.findByRole("button", { name: "Try again" });

  responses[IMPORT_ROUTE] = buildReport();
  await user.click(retryButton);

  expect(await screen.findByRole("button", IMPORT_BUTTON)).toBeVisible();
});

test.each([
  { failImport: failConnection, expectedText: "can't tell if the import finished" },
  {
    failImport: () => buildErrorResponse(422, "invalid_spreadsheet"),
    expectedText: "changed since this file was checked",
  },
])("a failed import says: $expectedText", async ({ failImport, expectedText }) => {
  const { user } = await selectFile(({ query }: RecordedRequest) =>
    query.dry_run === "true" ? buildReport() : failImport(),
  );

  await user.click(await screen.findByRole("button", IMPORT_BUTTON));

  expect(await screen.findByRole("alert")).toHaveTextContent(expectedText);
});

test("a coordinator is not offered the import of workers", async () => {
  await renderConsole("/import?tab=workers", {
    ...COLUMN_RESPONSES,
    "GET /me": buildCurrentWorker("coordinator"),
  });

  const tabNames = (await screen.findAllByRole("tab")).map((tab) => tab.textContent.trim());
  expect(tabNames).toEqual(["Service users", "Schedules", "Medicines"]);
});
