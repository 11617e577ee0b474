import { screen, waitFor } from "@testing-library/react";
import { expect, it } from "vitest";

import { buildWorker } from "./support/factories";
import { buildErrorResponse, renderConsole } from "./support/render";

const UPDATE_ROUTE = "PATCH /admin/workers/grace";

async function openEditDialog(updateResponse: object = buildWorker()) {
  const view = await renderConsole("/workers", {
    "GET /admin/workers": { items: [buildWorker()] },
    [UPDATE_ROUTE]: updateResponse,
  });
  await view.user.click(await screen.findByLabelText("Actions for Grace Okafor"));
  await view.user.click(screen.getByRole("menuitem", { name: "Edit details and role" }));
  return {
    ...view,
    submitForm: () => view.user.click(screen.getByRole("button", { name: "Save" })),
  };
}

it("shows an invalid value's error beside its field and sends nothing", async () => {
  const { user, submitForm, listRequests } = await openEditDialog();
  await user.clear(screen.getByLabelText("Full name"));

  await submitForm();

  expect(screen.getByLabelText("Full name")).toHaveAccessibleDescription("Enter their full name");
  expect(listRequests(UPDATE_ROUTE)).toEqual([]);
});

it("marks the field that the server refused", async () => {
  const { submitForm } = await openEditDialog(
    buildErrorResponse(422, "validation_failed", { errors: [{ field: "phone" }] }),
  );

  await submitForm();

  await waitFor(() => expect(screen.getByLabelText(/Phone/)).toBeInvalid());
});

it("keeps the typed text after a failed save", async () => {
  const { user, submitForm } = await openEditDialog(buildErrorResponse(409, "last_administrator"));
  await user.type(screen.getByLabelText("Full name"), "-Ray");

  await submitForm();

  expect(await screen.findByText(/This is your only administrator/)).toBeVisible();
  expect(screen.getByLabelText("Full name")).toHaveValue("Grace Okafor-Ray");
});

it("sends the version that it was opened with after a live update", async () => {
  const { responses, emitEvent, submitForm, listRequests } = await openEditDialog(
    buildErrorResponse(409, "edit_conflict"),
  );
  responses["GET /admin/workers"] = { items: [buildWorker({ phone: "07700 900999", version: 2 })] };
  emitEvent({ type: "worker", id: "grace" });
  await screen.findByText("07700 900999");

  await submitForm();

  expect(await screen.findByText("Someone else has just changed this")).toBeVisible();
  expect(listRequests(UPDATE_ROUTE)).toMatchObject([{ body: { expected_version: 1 } }]);
});

it("asks before it discards typed text", async () => {
  const { user } = await openEditDialog();
  await user.type(screen.getByLabelText("Full name"), "-Ray{Escape}");

  await user.click(screen.getByRole("button", { name: "Keep editing" }));

  expect(screen.getByLabelText("Full name")).toHaveValue("Grace Okafor-Ray");
});

it("closes an unedited form at once and returns focus to its menu", async () => {
  const { user } = await openEditDialog();

  await user.keyboard("{Escape}");

  await waitFor(() => expect(screen.getByLabelText("Actions for Grace Okafor")).toHaveFocus());
});
