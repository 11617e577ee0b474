import type { Schemas } from "@homeround/api-client";

import { createId, TEST_TIME } from "../factories";
import { defineRoute, getRecord, type HandlerContext, type Route } from "../route";

type Verification = Schemas["VerificationResponse"];

export function buildVerification(fields: Partial<Verification> = {}): Verification {
  return {
    id: createId(),
    administration_id: createId(),
    before_image_ref: createId(),
    after_image_ref: createId(),
    status: "pending",
    unable_cause: null,
    ai_summary: "",
    emptied_pockets: [],
    created_at: TEST_TIME,
    checked_at: null,
    ...fields,
  };
}

/** An upload appends a pending row to `verifications`; a test then sets its result. */
export function createVerificationRoutes(verifications: Verification[]): Route[] {
  async function storeUpload({ request, params, now }: HandlerContext): Promise<Verification> {
    // Jest runs Node's FormData; React Native's type for this result has no `get`.
    const form = (await request.formData()) as unknown as FormData;
    const verification = buildVerification({
      id: String(form.get("client_id")),
      administration_id: String(
        form.get("administration_id") ??
          getRecord(verifications, params.verification_id).administration_id,
      ),
      created_at: now,
    });
    verifications.push(verification);
    return verification;
  }

  return [
    defineRoute("post", "/verifications", storeUpload),
    defineRoute("post", "/verifications/{verification_id}/retake", storeUpload),
    defineRoute("get", "/verifications/{verification_id}", ({ params }) =>
      getRecord(verifications, params.verification_id),
    ),
    defineRoute(
      "get",
      "/verifications/{verification_id}/photos/{kind}",
      ({ params }) => new Response(params.kind, { headers: { "Content-Type": "image/jpeg" } }),
    ),
  ];
}
