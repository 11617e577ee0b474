import {
  type ApiClient,
  ApiError,
  isTransientError,
  TokenRefreshError,
} from "@homeround/api-client";

import {
  isExpired,
  type PhotoDraft,
  type PhotoKind,
  type PhotoSubject,
  type PhotoSubmission,
} from "@/lib/pack-photos";
import type { WorkerCache } from "@/services/cache/query-cache";
import type { DeviceServices } from "@/services/device-services";
import { logFailure } from "@/services/log-failure";
import type { ActionQueue } from "@/services/queue/action-queue";
import type { ActiveSession } from "@/services/session/active-session";
import type { Partition } from "@/services/storage/encrypted-store";
import {
  createVerificationQuery,
  downloadPhoto,
  uploadPhotos,
} from "@/services/verifications.service";

import { loadPhotoStorage, type PhotoStorage } from "./photo-storage";

/** Holds pack photos until their administration is on the server. It never delays an action. */
export interface PhotoQueue {
  store: PhotoStorage["store"];
  saveBeforePhoto(subject: PhotoSubject, jpeg: Uint8Array): Promise<void>;
  removePhotoSet(photoSetId: string): Promise<void>;
  enqueueAfterPhoto(draft: PhotoDraft, administrationId: string, jpeg: Uint8Array): Promise<void>;
  enqueueRetake(subject: RetakeSubject, jpeg: Uint8Array): Promise<void>;
  /** Reads the device's copy, or the server's once the device has none. */
  loadPhoto(verificationId: string, kind: PhotoKind): Promise<Uint8Array>;
  requeueFailedSubmissions(): Promise<void>;
  upload(): Promise<void>;
}

type RetakeSubject = PhotoSubject & { administrationId: string; retakenVerificationId: string };

interface PhotoQueueOptions {
  api: ApiClient;
  cache: WorkerCache;
  queue: ActionQueue;
  session: ActiveSession;
  storage: Partition;
}

export async function loadPhotoQueue(
  device: DeviceServices,
  { api, cache, queue, session, storage }: PhotoQueueOptions,
): Promise<PhotoQueue> {
  const { adapters, serverClock } = device;
  const photoStorage = await loadPhotoStorage(device, storage);
  const listPhotoSets = () => photoStorage.store.getState().photoSets;
  const createIdentity = () => ({
    id: adapters.cipher.createUuid(),
    createdAtMs: serverClock.getCurrentTime().getTime(),
  });

  async function uploadSubmission(submission: PhotoSubmission): Promise<void> {
    const verification = await uploadPhotos(api, submission, async (kind) =>
      adapters.fileStore.createUploadPart(await photoStorage.readPhoto(submission.id, kind)),
    );
    cache.setData(createVerificationQuery(verification.id).queryKey, verification);
    await photoStorage.savePhotoSet({ ...submission, status: "uploaded" });
    await photoStorage.removePhotos(submission.id).catch(logFailure("Removing uploaded photos"));
  }

  async function uploadQueuedSubmissions(): Promise<void> {
    for (const photoSet of listPhotoSets()) {
      if (photoSet.status !== "queued") continue;
      if (queue.listPending().some(({ id }) => id === photoSet.administrationId)) continue;
      try {
        await uploadSubmission(photoSet);
      } catch (error) {
        // An ended session, such as a disabled account's, is not a refusal of the photos.
        if (session.hasEnded() || error instanceof TokenRefreshError) return;
        if (device.networkStore.getState().isOffline) return;
        if (isTransientError(error)) continue;
        const rejectionCode = error instanceof ApiError ? error.code : undefined;
        await photoStorage.savePhotoSet({ ...photoSet, status: "failed", rejectionCode });
      }
    }
  }

  async function requeueFailedSubmissions(): Promise<void> {
    for (const photoSet of listPhotoSets()) {
      if (photoSet.status === "failed")
        await photoStorage.savePhotoSet({ ...photoSet, status: "queued" });
    }
  }

  async function removeExpiredPhotoSets(): Promise<void> {
    for (const photoSet of listPhotoSets()) {
      if (isExpired(photoSet, serverClock.getCurrentTime()))
        await photoStorage.removePhotoSet(photoSet.id);
    }
  }

  // Each launch retries a failed upload, since the office may have accepted its administration.
  await removeExpiredPhotoSets()
    .then(requeueFailedSubmissions)
    .catch(logFailure("Pruning pack photos"));

  return {
    store: photoStorage.store,
    saveBeforePhoto: (subject, jpeg) =>
      photoStorage.addPhoto({ ...subject, ...createIdentity(), status: "draft" }, "before", jpeg),
    removePhotoSet: photoStorage.removePhotoSet,
    enqueueAfterPhoto: (draft, administrationId, jpeg) =>
      photoStorage.addPhoto({ ...draft, administrationId, status: "queued" }, "after", jpeg),
    enqueueRetake: (subject, jpeg) =>
      photoStorage.addPhoto({ ...subject, ...createIdentity(), status: "queued" }, "after", jpeg),
    loadPhoto(verificationId, kind) {
      const photoSet = listPhotoSets().find(({ id }) => id === verificationId);
      if (!photoSet || photoSet.status === "uploaded")
        return downloadPhoto(api, verificationId, kind);
      if (kind === "before" && photoSet.status !== "draft" && photoSet.retakenVerificationId) {
        return downloadPhoto(api, photoSet.retakenVerificationId, kind);
      }
      return photoStorage.readPhoto(verificationId, kind);
    },
    requeueFailedSubmissions,
    upload: uploadQueuedSubmissions,
  };
}
