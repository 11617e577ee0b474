import { screen, waitFor } from "@testing-library/react";
import { expect, test } from "vitest";

import { buildInstant, CURRENT_DATE } from "../support/factories";
import { buildErrorResponse, type RecordedRequest, renderConsole } from "../support/render";
import {
  buildServiceUser,
  fillFields,
  findButton,
  renderServiceUserTab,
  SERVICE_USER_PATH,
} from "./support";

const UPDATE_ROUTE = `PATCH ${SERVICE_USER_PATH}`;
const ABSENCE = {
  id: "absence",
  starts_at: buildInstant("06:00"),
  ends_at: null,
  reason: "In hospital",
  version: 1,
};

test("a search with no result says so", async () => {
  const { user } = await renderConsole("/service-users", {
    "GET /admin/service-users": ({ query }: RecordedRequest) => ({
      items: query.search ? [] : [buildServiceUser()],
      next_cursor: null,
    }),
  });
  await screen.findByRole("link", { name: /Margaret Ellis/ });

  await user.type(screen.getByRole("searchbox"), "z");

  expect(await screen.findByText("Nobody matches")).toBeVisible();
});

test("empty allergies read as not recorded", async () => {
  await renderServiceUserTab("details", {
    [`GET ${SERVICE_USER_PATH}`]: buildServiceUser({ allergies: null }),
  });

  expect(await screen.findByText("Allergies not recorded")).toBeVisible();
});

test("a failed load offers a retry and says nothing about allergies", async () => {
  await renderServiceUserTab("details", {
    [`GET ${SERVICE_USER_PATH}`]: buildErrorResponse(422, "validation_failed"),
  });

  expect(await findButton("Try again")).toBeVisible();
  expect(screen.queryByText(/Allergies/)).toBeNull();
});

test("pasted coordinates are saved as numbers", async () => {
  const { user, listRequests } = await renderServiceUserTab("details", {
    [UPDATE_ROUTE]: buildServiceUser(),
  });
  await user.click(await findButton("Edit details"));

  fillFields({ Coordinates: "51.5° N, 0.12° W" });
  await user.click(await findButton("Save"));

  await waitFor(() =>
    expect(listRequests(UPDATE_ROUTE)[0]?.body).toMatchObject({ lat: 51.5, lng: -0.12 }),
  );
});

test("swapped coordinates show a warning", async () => {
  const { user } = await renderServiceUserTab("details");
  await user.click(await findButton("Edit details"));

  fillFields({ Coordinates: "-1.693, 53.905" });

  expect(await screen.findByText(/is outside the UK/)).toBeVisible();
});

test("a live update during an edit does not hide the conflict", async () => {
  const { user, responses, emitEvent, listRequests } = await renderServiceUserTab("details", {
    [UPDATE_ROUTE]: buildErrorResponse(409, "edit_conflict"),
  });
  await user.click(await findButton("Edit details"));
  responses[`GET ${SERVICE_USER_PATH}`] = buildServiceUser({
    version: 4,
    gp_practice: "Bridge Street",
  });
  emitEvent({ type: "service_user", id: "margaret" });
  await screen.findByText("Bridge Street");

  await user.click(await findButton("Save"));

  expect(await screen.findByText("Someone else has just changed this")).toBeVisible();
  expect(listRequests(UPDATE_ROUTE)[0]?.body).toMatchObject({ expected_version: 3 });
});

test("an absence cannot end before it starts", async () => {
  const { user } = await renderServiceUserTab("details", {
    [`GET ${SERVICE_USER_PATH}/absences`]: { items: [ABSENCE] },
  });
  await user.click(await findButton("Set return"));

  fillFields({ "Return time": "05:00" });
  await user.click(await findButton("Save"));

  expect(await screen.findByText("They must come back after they leave")).toBeVisible();
});

test("absence times are in the organisation's time zone", async () => {
  const route = `POST ${SERVICE_USER_PATH}/absences`;
  const { user, listRequests } = await renderServiceUserTab("details", { [route]: ABSENCE });
  await user.click(await findButton("Record an absence"));

  fillFields({
    Reason: "Day centre",
    "Leaving time": "10:00",
    "Return date": CURRENT_DATE,
    "Return time": "16:00",
  });
  await user.click(await findButton("Record absence"));

  const expected = {
    reason: "Day centre",
    starts_at: buildInstant("10:00"),
    ends_at: buildInstant("16:00"),
  };
  await waitFor(() => expect(listRequests(route)[0]?.body).toEqual(expected));
});

test("no medicine can be added after care has ended", async () => {
  const serviceUser = buildServiceUser({ active: false, care_ended_at: buildInstant("08:00") });
  await renderServiceUserTab("medications", { [`GET ${SERVICE_USER_PATH}`]: serviceUser });

  await screen.findByText(/^Care ended/);

  expect(screen.queryByRole("button", { name: "Add medicine" })).toBeNull();
});
