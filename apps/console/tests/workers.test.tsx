import { screen, within } from "@testing-library/react";
import { expect, it } from "vitest";

import { buildCurrentWorker, buildWorker } from "./support/factories";
import { renderConsole } from "./support/render";

const LEAVE_PATH = "/admin/workers/grace/leave-balances";

it("sets up next year's leave without writing this year's", async () => {
  const balance = { year: 2027, entitled_days: 28, taken_days: 4, booked_days: 0, version: 2 };
  const { user, listRequests } = await renderConsole("/workers", {
    "GET /admin/workers": { items: [buildWorker()] },
    [`GET ${LEAVE_PATH}`]: { items: [balance] },
    [`PUT ${LEAVE_PATH}/2028`]: {},
  });
  await user.click(await screen.findByLabelText("Actions for Grace Okafor"));
  await user.click(screen.getByText("Annual leave"));
  const nextYear = within(await screen.findByRole("group", { name: "2028" }));

  await user.type(nextYear.getByLabelText("Entitled"), "29.5{Enter}");

  await screen.findByText("Leave saved");
  expect(listRequests(`PUT ${LEAVE_PATH}/2027`)).toEqual([]);
  expect(listRequests(`PUT ${LEAVE_PATH}/2028`)).toMatchObject([
    { body: { entitled_days: 29.5, expected_version: 0 } },
  ]);
});

it("shows a coordinator each worker's emergency contact", async () => {
  await renderConsole("/workers", {
    "GET /me": buildCurrentWorker("coordinator"),
    "GET /admin/workers": { items: [buildWorker({ emergency_contact: "Daniel 07700 900202" })] },
  });

  expect(await screen.findByText("Emergency: Daniel 07700 900202")).toBeVisible();
});
