import type { Schemas } from "@homeround/api-client";
import { screen } from "@testing-library/react";
import { describe, expect, it } from "vitest";

import { recordDownloads } from "./inspection/support";
import { buildServiceUser } from "./service-users/support";
import { buildCurrentWorker, buildWorker } from "./support/factories";
import { buildErrorResponse, renderConsole } from "./support/render";

const LIST_ROUTE = "GET /admin/expired-records";
const ERASE_ROUTE = "POST /admin/service-users/zoe/erase";
const EXPORT_ROUTE = "GET /admin/workers/grace/export";
const EMPTY_PAGE = { items: [], next_cursor: null };
const SETTINGS: Schemas["OrganisationSettings"] = {
  ...buildCurrentWorker().organisation,
  mar_flag_roles: ["administrator"],
  retention_years: 8,
  version: 3,
};
const RECORD: Schemas["ExpiredRecord"] = {
  id: "zoe",
  full_name: "Zoë O’Brien",
  date_of_birth: null,
  care_ended_at: "2018-06-30T23:30:00Z",
  care_end_reason: "Moved away",
};

function renderPrivacyPage(responses: Record<string, object> = {}) {
  return renderConsole("/privacy", {
    "GET /admin/organisation": SETTINGS,
    [LIST_ROUTE]: { items: [RECORD], next_cursor: null },
    ...responses,
  });
}

describe("the page", () => {
  it("shows the local date on which care ended", async () => {
    await renderPrivacyPage();
    expect(await screen.findByRole("row", { name: /Zoë/ })).toHaveTextContent("1 Jul 2018");
  });

  it("does not show a failed load as an empty list", async () => {
    await renderPrivacyPage({ [LIST_ROUTE]: buildErrorResponse(422, "validation_failed") });
    expect(await screen.findByText("This didn't load")).toBeVisible();
    expect(screen.queryByText("Nothing to erase")).toBeNull();
  });

  it("is denied to a coordinator", async () => {
    await renderPrivacyPage({ "GET /me": buildCurrentWorker("coordinator") });
    expect(await screen.findByText("You don't have access to this")).toBeVisible();
  });

  it("saves the retention period with the version that was shown", async () => {
    const { user, listRequests } = await renderPrivacyPage({
      "PATCH /admin/organisation": SETTINGS,
    });
    await user.click(await screen.findByRole("button", { name: "Change" }));
    await user.type(screen.getByLabelText("Years after care ends"), "{Backspace}10{Enter}");

    await screen.findByText("Retention period saved");

    const [request] = listRequests("PATCH /admin/organisation");
    expect(request?.body).toEqual({ retention_years: 10, expected_version: 3 });
  });
});

describe("erasure", () => {
  async function submitErasure(name: string, response = new Response(null, { status: 204 })) {
    const view = await renderPrivacyPage({ [ERASE_ROUTE]: response });
    await view.user.click(await screen.findByRole("button", { name: `Erase ${RECORD.full_name}` }));
    view.responses[LIST_ROUTE] = EMPTY_PAGE;
    await view.user.type(screen.getByLabelText(/Type their full name/), `${name}{Enter}`);
    return view;
  }

  it("sends nothing for part of the name", async () => {
    const { listRequests } = await submitErasure("Zoë");
    expect(await screen.findByText(`Type ${RECORD.full_name}`)).toBeVisible();
    expect(listRequests(ERASE_ROUTE)).toEqual([]);
  });

  it("accepts the name without accents, and refreshes the list", async () => {
    await submitErasure("zoe o'brien");
    await screen.findByText("Record erased");
    expect(screen.getByText("Nothing to erase")).toBeVisible();
  });

  it("shows a refusal after the record has left the list", async () => {
    await submitErasure(RECORD.full_name, buildErrorResponse(409, "retention_period_active"));
    await screen.findByText("Nothing to erase");
    expect(screen.getByRole("alert")).toHaveTextContent("nothing was erased");
  });
});

describe("export", () => {
  async function startWorkerExport(response: Response) {
    const { user } = await renderConsole("/workers", {
      "GET /admin/workers": { items: [buildWorker({ active: false })] },
      [EXPORT_ROUTE]: response,
    });
    await user.click(await screen.findByLabelText("Actions for Grace Okafor"));
    await user.click(screen.getByRole("menuitem", { name: "Export their record" }));
    await user.click(screen.getByRole("button", { name: "Download" }));
  }

  it("saves the record of a disabled worker under their name", async () => {
    const fileNames = recordDownloads();
    await startWorkerExport(new Response("archive"));
    await screen.findByText("File downloaded");
    expect(fileNames).toEqual(["Grace Okafor 2027-07-02.zip"]);
  });

  it("saves nothing if the download fails", async () => {
    const fileNames = recordDownloads();
    await startWorkerExport(buildErrorResponse(503, "service_unavailable"));
    expect(await screen.findByRole("alert")).toHaveTextContent("The file didn't download");
    expect(fileNames).toEqual([]);
  });

  it("is not offered to a coordinator", async () => {
    const { user } = await renderConsole("/service-users/margaret", {
      "GET /me": buildCurrentWorker("coordinator"),
      "GET /admin/service-users/margaret": buildServiceUser(),
    });
    await user.click(await screen.findByLabelText("More actions"));
    const labels = screen.getAllByRole("menuitem").map((item) => item.textContent);
    expect(labels).toEqual(["Record an absence", "End care"]);
  });
});
