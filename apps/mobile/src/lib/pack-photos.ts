/** The photos of one pack check, from the before photo until the server has both. */
import type { ErrorCode, Schemas } from "@homeround/api-client";
import { fromByteArray } from "base64-js";

import { HOUR_MS } from "./administrations";

export type Verification = Schemas["VerificationResponse"];
export type PhotoKind = "before" | "after";

export interface DoseReference {
  visitId: string;
  medicationId: string;
  /** Null for a PRN medication. */
  dueAt: string | null;
}

export interface PhotoSubject extends DoseReference {
  /** Names the medication and the service user where the visit is not cached. */
  label: string;
  /** Known once the dose is recorded. */
  administrationId?: string;
}

interface PhotoSetFields extends PhotoSubject {
  /** Also the id of the verification that the upload creates. */
  id: string;
  createdAtMs: number;
}

/** Only the before photo has been taken. */
export interface PhotoDraft extends PhotoSetFields {
  status: "draft";
}

export interface PhotoSubmission extends PhotoSetFields {
  status: "queued" | "failed" | "uploaded";
  administrationId: string;
  /** For a retake, the verification whose before photo the server reuses. */
  retakenVerificationId?: string;
  /** Why the server refused a `failed` upload. Absent where the device could not make the request. */
  rejectionCode?: ErrorCode;
}

export type UnsentSubmission = PhotoSubmission & { status: "queued" | "failed" };

export type PhotoSet = PhotoDraft | PhotoSubmission;

type FailureCause = "doseNotFound" | "invalidPhotos" | "refused" | "unreadable";

const RETENTION_MS: Record<PhotoSet["status"], number> = {
  draft: 24 * HOUR_MS,
  uploaded: 24 * HOUR_MS,
  failed: Infinity,
  queued: Infinity,
};

/** A data URI keeps a decrypted photo out of the file system and the image cache on disk. */
export function createJpegUri(jpeg: Uint8Array): string {
  return `data:image/jpeg;base64,${fromByteArray(jpeg)}`;
}

export function isExpired(photoSet: PhotoSet, currentTime: Date): boolean {
  return currentTime.getTime() - photoSet.createdAtMs > RETENTION_MS[photoSet.status];
}

export function isUnsent(photoSet: PhotoSet): photoSet is UnsentSubmission {
  return photoSet.status === "queued" || photoSet.status === "failed";
}

export function getFailureCause({ rejectionCode }: PhotoSubmission): FailureCause {
  switch (rejectionCode) {
    case undefined:
      return "unreadable";
    case "not_found":
      return "doseNotFound";
    case "invalid_image":
    case "image_too_large":
      return "invalidPhotos";
    default:
      return "refused";
  }
}

export function findDraft(
  photoSets: readonly PhotoSet[],
  dose: DoseReference,
): PhotoDraft | undefined {
  return photoSets.find(
    (photoSet): photoSet is PhotoDraft =>
      photoSet.status === "draft" &&
      photoSet.visitId === dose.visitId &&
      photoSet.medicationId === dose.medicationId &&
      photoSet.dueAt === dose.dueAt,
  );
}

/** `photoSets` is oldest first. */
export function findLatestSubmission(
  photoSets: readonly PhotoSet[],
  administrationId: string,
): PhotoSubmission | undefined {
  return photoSets
    .filter((photoSet) => photoSet.status !== "draft")
    .filter((submission) => submission.administrationId === administrationId)
    .at(-1);
}
