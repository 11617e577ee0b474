import { type ApiClient, unwrapResponse } from "@homeround/api-client";

import type { PhotoKind, PhotoSubmission, Verification } from "@/lib/pack-photos";

import type { QueryDefinition } from "./cache/query-definition";

export function createVerificationQuery(verificationId: string): QueryDefinition<Verification> {
  const params = { path: { verification_id: verificationId } };
  return {
    queryKey: ["verifications", verificationId],
    fetchData: (api) => unwrapResponse(api.GET("/verifications/{verification_id}", { params })),
  };
}

export async function downloadPhoto(
  api: ApiClient,
  verificationId: string,
  kind: PhotoKind,
): Promise<Uint8Array> {
  const content = await unwrapResponse(
    api.GET("/verifications/{verification_id}/photos/{kind}", {
      params: { path: { verification_id: verificationId, kind } },
      headers: { Accept: "image/jpeg" },
      parseAs: "arrayBuffer",
    }),
  );
  return new Uint8Array(content);
}

/** The generated types describe a file as a string. The client sends a `FormData` unchanged. */
function buildMultipartBody<Name extends string>(
  fields: Record<Name, string | Blob>,
): Record<Name, string> {
  const formData = new FormData();
  for (const [name, value] of Object.entries<string | Blob>(fields)) formData.append(name, value);
  return formData as unknown as Record<Name, string>;
}

export async function uploadPhotos(
  api: ApiClient,
  submission: PhotoSubmission,
  loadPart: (kind: PhotoKind) => Promise<Blob>,
): Promise<Verification> {
  const fields = { client_id: submission.id, after_image: await loadPart("after") };
  if (submission.retakenVerificationId) {
    return unwrapResponse(
      api.POST("/verifications/{verification_id}/retake", {
        params: { path: { verification_id: submission.retakenVerificationId } },
        body: buildMultipartBody(fields),
      }),
    );
  }
  const body = buildMultipartBody({
    ...fields,
    administration_id: submission.administrationId,
    before_image: await loadPart("before"),
  });
  return unwrapResponse(api.POST("/verifications", { body }));
}
