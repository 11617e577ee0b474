import { NetworkError, SERVER_TIME_HEADER } from "@homeround/api-client";

import { FILE_TRANSFER_TIMEOUT_MS, REQUEST_TIMEOUT_MS } from "@/services/http/transport";
import { downloadPhoto } from "@/services/verifications.service";

import { createId, TEST_TIME } from "../../dev/in-memory-api";
import { createPendingPromise } from "../../dev/simulated-device";
import { createSignedInDevice, flushPromises } from "../support/data-layer";

function buildEmptyResponse(contentType: string) {
  const headers = { [SERVER_TIME_HEADER]: TEST_TIME, "Content-Type": contentType };
  return new Response("", { headers });
}

it("keeps cached data when a connection breaks after the response headers", async () => {
  const { api, device, restartApp } = await createSignedInDevice();
  device.interceptor = async (request, forwardRequest) =>
    request.url.endsWith("/me") ? buildEmptyResponse("application/json") : forwardRequest();

  await device.runtime.synchronise();
  await flushPromises();
  await restartApp();

  expect(device.scope.initialWorker).toEqual(api.records.me);
});

it("applies the file transfer timeout to a photo whose body stalls", async () => {
  const { device, advanceTime } = await createSignedInDevice();
  device.interceptor = async () =>
    Object.assign(buildEmptyResponse("image/jpeg"), { arrayBuffer: createPendingPromise });
  const handleError = jest.fn();
  downloadPhoto(device.scope.api, createId(), "before").catch(handleError);
  await flushPromises();

  await advanceTime(REQUEST_TIMEOUT_MS);
  expect(handleError).not.toHaveBeenCalled();

  await advanceTime(FILE_TRANSFER_TIMEOUT_MS - REQUEST_TIMEOUT_MS);
  expect(handleError).toHaveBeenCalledWith(expect.any(NetworkError));
});
