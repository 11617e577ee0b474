import { act, screen } from "@testing-library/react-native";

import { findDraft } from "@/lib/pack-photos";
import { getRuntime } from "@/services/runtime";

import { buildGivenInput } from "../../dev/action-inputs";
import { createApiError, defineFailingRoute } from "../../dev/in-memory-api";
import { createVerificationRoutes } from "../../dev/in-memory-api/handlers/verifications";
import { buildStartedVisit } from "../support/data-layer";
import { advanceTime, renderApp } from "../support/render";

const visit = buildStartedVisit();
const JPEG = new TextEncoder().encode("photo");
const NOT_FOUND_ERROR = createApiError(404, "not_found");

async function renderWithUnsentPhotos({
  url = "/sync",
  uploadError = NOT_FOUND_ERROR,
  isDoseRejected = false,
} = {}) {
  const app = await renderApp(url, { visits: [visit] });
  const { api, adapters } = app;
  api.addRoutes(...createVerificationRoutes([]));
  const removeFailure = api.addRoutes(defineFailingRoute("post", "/verifications", uploadError));
  if (isDoseRejected) {
    api.addRoutes(
      defineFailingRoute("post", "/administrations", createApiError(409, "visit_cancelled")),
    );
  }

  const { enqueueAction, photoQueue, processor } = getRuntime(adapters).session.getScope()!;
  const { medication_id, due_at } = visit.doses[0]!;
  const subject = { visitId: visit.id, medicationId: medication_id, dueAt: due_at, label: "Dose" };
  await act(async () => {
    await photoQueue.saveBeforePhoto(subject, JPEG);
    const draft = findDraft(photoQueue.store.getState().photoSets, subject)!;
    const action = await enqueueAction(visit, buildGivenInput(visit));
    await photoQueue.enqueueAfterPhoto(draft, action!.id, JPEG);
    void processor.run();
  });
  await advanceTime(0);
  return { ...app, removeFailure };
}

describe("the photos of a rejected dose", () => {
  it("are mentioned in the rejection message", async () => {
    await renderWithUnsentPhotos({ isDoseRejected: true });
    expect(await screen.findByText(/^Your pack photos stay on this phone/)).toBeOnTheScreen();
  });

  it("are kept when the rejection is acknowledged", async () => {
    const { adapters, pressButton } = await renderWithUnsentPhotos({ isDoseRejected: true });
    await pressButton("OK");
    expect(await adapters.fileStore.listFileNames()).toHaveLength(2);
  });
});

describe("Delete photos", () => {
  it("deletes the photos after a confirmation", async () => {
    const { adapters, pressButton } = await renderWithUnsentPhotos();
    await pressButton("Delete photos, Dose");
    await pressButton("Delete photos");
    expect(await screen.findByRole("heading", { name: "Everything is sent" })).toBeOnTheScreen();
    expect(await adapters.fileStore.listFileNames()).toEqual([]);
  });

  it("keeps the photos when the confirmation is declined", async () => {
    const { adapters, pressButton } = await renderWithUnsentPhotos();
    await pressButton("Delete photos, Dose");
    await pressButton("Keep photos");
    expect(await adapters.fileStore.listFileNames()).toHaveLength(2);
  });

  it("reports a failed deletion", async () => {
    const { adapters, pressButton } = await renderWithUnsentPhotos();
    jest.spyOn(adapters.fileStore, "removeFile").mockRejectedValue(new Error("I/O error"));
    await pressButton("Delete photos, Dose");
    await pressButton("Delete photos");
    expect(await screen.findByText(/^The photos weren't deleted/)).toBeOnTheScreen();
  });

  it("is not offered for photos that are still queued", async () => {
    await renderWithUnsentPhotos({ uploadError: createApiError(500, "internal_error") });
    expect(await screen.findByText("Queued")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^Delete photos/ })).toBeNull();
  });
});

it.each([
  [404, "not_found", /can't find this dose/],
  [422, "invalid_image", /can't use these photos/],
  [409, "retake_not_allowed", /didn't accept these photos/],
] as const)("states the cause of a %i %s", async (status, code, expectedText) => {
  await renderWithUnsentPhotos({ uploadError: createApiError(status, code) });
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

describe("Send now", () => {
  it("is the only button that sends", async () => {
    await renderWithUnsentPhotos();
    await screen.findByText("Not sent");
    expect(screen.getAllByRole("button", { name: /^Send/ })).toHaveLength(1);
  });

  it("sends refused photos again", async () => {
    const { pressButton, removeFailure } = await renderWithUnsentPhotos();
    removeFailure();
    await pressButton("Send now");
    expect(await screen.findByRole("heading", { name: "Everything is sent" })).toBeOnTheScreen();
  });

  it.each([
    [404, "not_found", /^The photos still weren't sent/],
    [500, "internal_error", /^The office's system isn't answering/],
  ] as const)("reports a repeated %i %s", async (status, code, expectedText) => {
    const uploadError = createApiError(status, code);
    const { pressButton } = await renderWithUnsentPhotos({ uploadError });
    await pressButton("Send now");
    expect(await screen.findByRole("alert")).toHaveTextContent(expectedText);
  });
});

describe("the end of a session", () => {
  it("states the retention period before sign-out", async () => {
    const { pressButton } = await renderWithUnsentPhotos({ url: "/profile" });
    await pressButton("Sign out");
    expect(screen.getByText(/^Unsent pack photos are deleted if/)).toBeOnTheScreen();
  });

  it("tells a disabled worker that their photos were not sent", async () => {
    const { api, pressButton } = await renderWithUnsentPhotos();
    api.records.me.active = false;
    await pressButton("Send now");
    expect(await screen.findByText(/^The pack photos of 1 dose weren't sent/)).toBeOnTheScreen();
  });
});
