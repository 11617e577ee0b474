import { waitFor } from "@testing-library/react";
import { expect, test } from "vitest";

import { findButton, renderServiceUserTab, SERVICE_USER_PATH } from "../service-users/support";
import { recordDownloads } from "./support";

const PDF_ROUTE = `GET ${SERVICE_USER_PATH}/mar.pdf`;

test.each([
  ["Download PDF", "false", "MAR 2027-06 Margaret Ellis.pdf"],
  ["Blank chart", "true", "Blank MAR 2027-06 Margaret Ellis.pdf"],
])("'%s' saves the displayed month", async (buttonName, blank, expectedFileName) => {
  const fileNames = recordDownloads();
  const { user, listRequests } = await renderServiceUserTab("mar", {
    [PDF_ROUTE]: new Response("file"),
  });

  await user.click(await findButton("Previous month"));
  await user.click(await findButton(buttonName));

  await waitFor(() => expect(fileNames).toEqual([expectedFileName]));
  expect(listRequests(PDF_ROUTE)[0]?.query).toEqual({ month: "2027-06", blank });
});
