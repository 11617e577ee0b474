import { unwrapResponse } from "@homeround/api-client";
import { queryOptions } from "@tanstack/react-query";

import { api } from "@/api/client";

export type PhotoKind = "before" | "after";

const POLL_INTERVAL_MS = 3000;

export function createVerificationQuery(verificationId: string) {
  const params = { path: { verification_id: verificationId } };
  return queryOptions({
    queryKey: ["verifications", verificationId],
    queryFn: () => unwrapResponse(api.GET("/verifications/{verification_id}", { params })),
    // Without a job process, no live event announces the timeout.
    refetchInterval: ({ state }) => (state.data?.status === "pending" ? POLL_INTERVAL_MS : false),
    meta: { refetchOn: ["verification"] },
  });
}

export function createPhotoQuery(verificationId: string, kind: PhotoKind) {
  const params = { path: { verification_id: verificationId, kind } };
  return queryOptions({
    queryKey: ["verification-photos", verificationId, kind],
    queryFn: () =>
      unwrapResponse(
        api.GET("/verifications/{verification_id}/photos/{kind}", { params, parseAs: "blob" }),
      ),
    staleTime: "static",
  });
}
