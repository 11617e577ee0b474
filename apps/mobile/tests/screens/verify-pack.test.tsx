import { screen } from "@testing-library/react-native";

import { TAP_GUARD_DURATION_MS } from "@/components/ui";
import { POLL_INTERVAL_MS } from "@/hooks/useVerification";
import { createJpegUri, type Verification } from "@/lib/pack-photos";

import type { CameraScene } from "../../dev/fakes/photo-camera";
import {
  buildAdministration,
  buildDose,
  buildMedication,
  buildVisit,
  createApiError,
  defineFailingRoute,
} from "../../dev/in-memory-api";
import { createVerificationRoutes } from "../../dev/in-memory-api/handlers/verifications";
import { advanceTime, renderApp } from "../support/render";

const medication = buildMedication({ pockets_per_dose: 1 });
const POCKET_BOX = { center_x: 0.4, center_y: 0.2, width: 0.1, height: 0.1 };

async function renderVisit(dose = buildDose(medication)) {
  const visit = buildVisit({ status: "in_progress", medications: [medication], doses: [dose] });
  const verifications: Verification[] = [];
  const app = await renderApp(`/visits/${visit.id}?tab=medications`, {
    visits: [visit],
    prepare: ({ api }) => api.addRoutes(...createVerificationRoutes(verifications)),
  });

  async function pressButtons(...names: (string | RegExp)[]) {
    for (const name of names) {
      await app.user.press(await screen.findByRole("button", { name }));
      await advanceTime(TAP_GUARD_DURATION_MS);
    }
  }

  async function setResult(result: Partial<Verification>) {
    Object.assign(verifications.at(-1)!, result);
    await advanceTime(POLL_INTERVAL_MS);
  }

  const submitPhotos = () =>
    pressButtons(/^Verify pack/, "Take before photo", /^Given/, "Take after photo", "Check pack");
  return { ...app, verifications, pressButtons, setResult, submitPhotos };
}

function buildPhotoSource(scene: CameraScene): { uri: string } {
  return { uri: createJpegUri(new TextEncoder().encode(`/pack-photos/${scene}.jpg`)) };
}

function findHeading(name: string) {
  return screen.findByRole("heading", { name });
}

function queryOverlay() {
  return screen.queryByTestId("before-photo-overlay", { includeHiddenElements: true });
}

describe.each([
  ["before", [/^Verify pack/]],
  ["after", [/^Verify pack/, "Take before photo", /^Given/]],
])("the camera for the %s photo", (_kind, buttonNames) => {
  it("shows the framing guide", async () => {
    const { pressButtons } = await renderVisit();
    await pressButtons(...buttonNames);
    expect(screen.getAllByTestId("framing-guide-corner")).toHaveLength(4);
  });

  it("asks for one whole pack without fingers on it", async () => {
    const { pressButtons } = await renderVisit();
    await pressButtons(...buttonNames);
    expect(screen.getByText(/one whole pack.*fingers off it/)).toBeOnTheScreen();
  });
});

it("overlays the before photo on the camera for the after photo", async () => {
  const { pressButtons } = await renderVisit();
  await pressButtons(/^Verify pack/, "Take before photo", /^Given/);
  expect(queryOverlay()).toHaveProp("source", buildPhotoSource("emptied-0"));
});

it("shows no overlay while the before photo is retaken", async () => {
  const { pressButtons } = await renderVisit();
  await pressButtons(/^Verify pack/, "Take before photo", "Retake before photo");
  expect(queryOverlay()).toBeNull();
});

it("overlays the new before photo after a retake", async () => {
  const { adapters, pressButtons } = await renderVisit();
  await pressButtons(/^Verify pack/, "Take before photo");
  adapters.photoCamera.showScene("emptied-2");
  await pressButtons("Retake before photo", "Take before photo", /^Given/);
  expect(queryOverlay()).toHaveProp("source", buildPhotoSource("emptied-2"));
});

it("shows Checking and then Verified with the pocket ringed", async () => {
  const { setResult, submitPhotos } = await renderVisit();
  await submitPhotos();
  expect(await findHeading("Checking")).toBeOnTheScreen();

  await setResult({
    status: "verified",
    emptied_pockets: [{ before: POCKET_BOX, after: POCKET_BOX }],
  });
  expect(await findHeading("Verified")).toBeOnTheScreen();
  expect(screen.getByRole("img", { name: /with the emptied pocket ringed/ })).toBeOnTheScreen();
});

it("does not download the photos again after a live event", async () => {
  const { adapters, api, submitPhotos, verifications } = await renderVisit();
  await submitPhotos();
  api.requests.length = 0;

  adapters.pushChannel.emitEvent({ type: "verification", id: verifications[0]!.id });
  await advanceTime(POLL_INTERVAL_MS);

  expect(api.requests.filter(({ path }) => path.includes("/photos/"))).toEqual([]);
});

it("explains a mismatch and shows it on the dose", async () => {
  const { pressButtons, setResult, submitPhotos } = await renderVisit();
  await submitPhotos();
  await setResult({ status: "mismatch", ai_summary: "2 pockets were emptied." });
  expect(await screen.findByText("2 pockets were emptied.")).toBeOnTheScreen();

  await pressButtons("Back to medications");
  expect(screen.getByRole("button", { name: /^Pack check: Mismatch/ })).toBeOnTheScreen();
});

it("retakes only the after photo when that one was unclear", async () => {
  const { listPostedBodies, pressButtons, setResult, submitPhotos } = await renderVisit();
  await submitPhotos();
  await setResult({ status: "unable", unable_cause: "unclear_after" });
  await pressButtons("Retake after photo", "Take after photo", "Check pack");
  expect(await findHeading("Checking")).toBeOnTheScreen();
  expect(listPostedBodies("/retake")).toHaveLength(1);
});

it("retakes both photos without recording the dose again", async () => {
  const { listPostedBodies, pressButtons, setResult, submitPhotos } = await renderVisit();
  await submitPhotos();
  await setResult({ status: "unable", unable_cause: "no_pack_before" });
  await pressButtons("Retake both photos", "Yes, retake both", "Take before photo");
  await pressButtons("Take after photo", "Check pack");
  expect(listPostedBodies("/verifications")).toHaveLength(2);
  expect(listPostedBodies("/administrations")).toHaveLength(1);
});

it("shows Queued until the device is online", async () => {
  const { setAirplaneMode, submitPhotos } = await renderVisit();
  await setAirplaneMode(true);
  await submitPhotos();
  expect(await findHeading("Queued")).toBeOnTheScreen();

  await setAirplaneMode(false);
  expect(await findHeading("Checking")).toBeOnTheScreen();
});

it("offers to send refused photos again", async () => {
  const { api, pressButtons, submitPhotos } = await renderVisit();
  const removeRoute = api.addRoutes(
    defineFailingRoute("post", "/verifications", createApiError(404, "not_found")),
  );
  await submitPhotos();
  removeRoute();
  await pressButtons("Send photos again");
  expect(await findHeading("Checking")).toBeOnTheScreen();
});

it("keeps the before photo when the dose is recorded on the medications tab", async () => {
  const { pressButtons, verifications } = await renderVisit();
  await pressButtons(/^Verify pack/, "Take before photo", "Back", /^Given/);
  await pressButtons(/^Take after photo, /, "Take after photo", "Check pack");
  expect(verifications).toHaveLength(1);
});

it("does not offer a check once the dose is given", async () => {
  await renderVisit(buildDose(medication, { administration: buildAdministration(medication) }));
  await screen.findByText(/^Given/);
  expect(screen.queryByRole("button", { name: /^Verify pack/ })).toBeNull();
});

it("turns the torch on", async () => {
  const { adapters, pressButtons } = await renderVisit();
  await pressButtons(/^Verify pack/, "Turn torch on");
  expect(adapters.photoCamera.store.getState().isTorchOn).toBe(true);
});

it("releases the camera while the dose is given", async () => {
  const { adapters, pressButtons } = await renderVisit();
  await pressButtons(/^Verify pack/, "Take before photo");
  expect(adapters.photoCamera.store.getState().isOpen).toBe(false);
});

it("explains a denied camera permission", async () => {
  const { adapters, pressButtons } = await renderVisit();
  adapters.camera.setPermission(false);
  await pressButtons(/^Verify pack/);
  expect(await findHeading("Camera access is off")).toBeOnTheScreen();
});

it.each([
  ["start", /^The camera did not start/],
  ["capture", /^The photo was not taken/],
] as const)("reports a camera %s failure", async (failure, expectedText) => {
  const { adapters, pressButtons } = await renderVisit();
  adapters.photoCamera.setFailure(failure);
  await pressButtons(/^Verify pack/, ...(failure === "capture" ? ["Take before photo"] : []));
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it("reports a photo that could not be stored", async () => {
  const { adapters, pressButtons } = await renderVisit();
  adapters.fileStore.setWritesFailing(true);
  await pressButtons(/^Verify pack/, "Take before photo");
  expect(await screen.findByRole("alert")).toHaveTextContent(/^The photo was not saved/);
});
