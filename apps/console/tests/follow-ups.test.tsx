import type { Schemas } from "@homeround/api-client";
import { screen, waitFor, within } from "@testing-library/react";
import { expect, it } from "vitest";

import { buildInstant } from "./support/factories";
import { renderConsole } from "./support/render";

function renderFollowUp(fields: Partial<Schemas["FollowUpResponse"]>) {
  const followUp = {
    id: "follow-up",
    title: "Follow-up",
    summary: "",
    created_at: buildInstant("08:00"),
    visit_id: "visit",
    service_user_id: "margaret",
    ...fields,
  };
  return renderConsole("/needs-attention", {
    "GET /admin/follow-ups": { items: [followUp], next_cursor: null, open_count: 1 },
  });
}

it.each([
  ["unassigned_visit", "scheduled", ["Assign", "Resolve", "Open"]],
  ["missed_visit", "missed", ["Resolve", "Open", "Rearrange"]],
  ["no_access", "missed", ["Resolve", "Open", "Contacts"]],
] as const)("offers the actions that remedy %s", async (cause, visit_status, expectedLabels) => {
  await renderFollowUp({ cause, visit_status });

  const card = await screen.findByRole("article");

  const actions = within(card).getAllByText(/./, { selector: "a, button" });
  expect(actions.map((action) => action.textContent)).toEqual(expectedLabels);
});

it("counts the open follow-ups in the document title", async () => {
  await renderFollowUp({ cause: "concern_note" });

  await waitFor(() => expect(document.title).toBe("(1) Needs attention · Homeround"));
});
