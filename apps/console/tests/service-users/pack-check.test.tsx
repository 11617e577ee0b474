import type { Schemas } from "@homeround/api-client";
import { screen, within } from "@testing-library/react";
import { beforeAll, expect, test, vi } from "vitest";

import { buildInstant } from "../support/factories";
import { buildErrorResponse } from "../support/render";
import {
  buildAdministration,
  buildMarChart,
  findButton,
  MAR_ROUTE,
  renderServiceUserTab,
} from "./support";

type Verification = Schemas["VerificationResponse"];

const VERIFICATION_ROUTE = "GET /verifications/verification";
const POCKET_SIZE = { width: 0.1, height: 0.2 };
const EMPTIED_POCKETS = [0.25, 0.75].map((center_x) => ({
  before: { ...POCKET_SIZE, center_x, center_y: 0.4 },
  after: { ...POCKET_SIZE, center_x, center_y: 0.5 },
}));

function buildVerification(fields: Partial<Verification>): Verification {
  return {
    id: "verification",
    administration_id: buildAdministration().id,
    before_image_ref: "before",
    after_image_ref: "after",
    status: "mismatch",
    unable_cause: null,
    ai_summary: "",
    emptied_pockets: [],
    created_at: buildInstant("08:05"),
    checked_at: null,
    ...fields,
  };
}

function buildPhotoResponse(): Response {
  return new Response("jpeg", { headers: { "Content-Type": "image/jpeg" } });
}

async function openRecord(
  fields: Partial<Verification>,
  afterPhotoResponse = buildPhotoResponse(),
) {
  const verification = buildVerification(fields);
  const administrations = [buildAdministration({ verification_id: verification.id })];
  const app = await renderServiceUserTab("mar", {
    [MAR_ROUTE]: buildMarChart({ administrations }),
    [VERIFICATION_ROUTE]: verification,
    [`${VERIFICATION_ROUTE}/photos/before`]: buildPhotoResponse(),
    [`${VERIFICATION_ROUTE}/photos/after`]: afterPhotoResponse,
  });
  await app.user.click(await screen.findByLabelText(/Friday 2 July, Given/));
  return app;
}

// jsdom has no object URLs.
beforeAll(() => {
  URL.createObjectURL = vi.fn(() => "blob:photo");
  URL.revokeObjectURL = vi.fn();
});

test.each([
  ["verified", "Pack check: Verified", "1 pocket was emptied."],
  ["mismatch", "Pack check: Mismatch", "2 pockets were emptied."],
  ["unable", "Pack check: Unable to check", "No pack was found."],
] as const)("the status %s is shown with its summary", async (status, expectedTitle, summary) => {
  await openRecord({ status, ai_summary: summary });

  expect(await screen.findByText(summary)).toBeVisible();
  expect(screen.getByText(expectedTitle)).toBeVisible();
});

test.each([
  ["before", "40%"],
  ["after", "50%"],
])("each emptied pocket is ringed at its position in the %s photo", async (kind, top) => {
  await openRecord({ emptied_pockets: EMPTIED_POCKETS });

  const photo = await screen.findByAltText(`The pack ${kind} the dose`);
  const rings = within(photo.closest("figure")!).getAllByLabelText("Emptied pocket");

  expect(rings.map(({ style }) => [style.left, style.top, style.width, style.height])).toEqual([
    ["25%", top, "10%", "20%"],
    ["75%", top, "10%", "20%"],
  ]);
});

test("a pending check is replaced by its result", async () => {
  const { emitEvent, responses } = await openRecord({ status: "pending" });
  await screen.findByText("The two photos are being compared.");

  responses[VERIFICATION_ROUTE] = buildVerification({ status: "verified" });
  emitEvent({ type: "verification", id: "verification" });

  expect(await screen.findByText("Pack check: Verified")).toBeVisible();
});

test("a photo that failed to load can be requested again", async () => {
  const { responses, user } = await openRecord({}, buildErrorResponse(404, "not_found"));
  await screen.findByText("The photo did not load.");

  responses[`${VERIFICATION_ROUTE}/photos/after`] = buildPhotoResponse();
  await user.click(await findButton("Try again"));

  expect(await screen.findByAltText("The pack after the dose")).toBeVisible();
});
