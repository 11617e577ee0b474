import { screen } from "@testing-library/react";
import { expect, test } from "vitest";

import { buildWorker } from "./support/factories";
import { buildErrorResponse, renderConsole } from "./support/render";

const INVITE_ROUTE = "POST /admin/invitations";
const WORKERS = [
  buildWorker(),
  buildWorker({ id: "imported", has_password: false, has_password_link: false }),
  buildWorker({ id: "invited", has_password: false, has_password_link: true }),
  buildWorker({ id: "disabled", has_password: false, has_password_link: false, active: false }),
];

async function sendDefaultInvitations(response: object) {
  const view = await renderConsole("/workers/invitations", {
    "GET /admin/workers": { items: WORKERS },
    [INVITE_ROUTE]: response,
  });
  await view.user.click(await screen.findByRole("button", { name: "Invite 1 worker" }));
  return view;
}

test("only active workers without a password or link are invited by default", async () => {
  const invitation = {
    ...WORKERS[1],
    url: "https://homeround.test/set-password/#token=abc",
    expires_at: "2027-07-09T08:00:00Z",
    is_emailed: false,
  };
  const { listRequests } = await sendDefaultInvitations({ items: [invitation] });

  expect(await screen.findByText("1 invitation to hand over")).toBeVisible();
  expect(listRequests(INVITE_ROUTE).map(({ body }) => body)).toEqual([
    { worker_ids: ["imported"] },
  ]);
});

test("a failed request is shown and keeps the selection", async () => {
  await sendDefaultInvitations(buildErrorResponse(503, "service_unavailable"));

  expect(await screen.findByRole("alert")).toHaveTextContent("unavailable");
  expect(screen.getAllByRole("checkbox", { checked: true })).toHaveLength(1);
});
