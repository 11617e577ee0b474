import { SERVER_TIME_HEADER } from "@homeround/api-client";

import { isUnsent } from "@/lib/pack-photos";
import type { DeviceServices } from "@/services/device-services";
import { loadPhotoStorage, type PhotoStorage } from "@/services/photos/photo-storage";

export const PHOTO_RETENTION_MS = 30 * 24 * 60 * 60_000;

/**
 * The pack photos of workers who are not signed in. Only their author's session can upload them,
 * and a disabled worker gets none, so they expire `PHOTO_RETENTION_MS` after the last one ended.
 */
export interface RetainedPhotos {
  scheduleExpiry(workerId: string): Promise<void>;
  cancelExpiry(workerId: string): Promise<void>;
  countUnsentPhotoSets(): Promise<number>;
  removeExpiredPhotos(): Promise<void>;
}

export function createRetainedPhotos(device: DeviceServices): RetainedPhotos {
  const expiryTimes = device.deviceStorage.openCollection<number>({
    name: "photo-expiry-times",
    version: 1,
  });
  const getTimeMs = (): number => device.serverClock.getCurrentTime().getTime();

  function loadStorage(workerId: string): Promise<PhotoStorage> {
    return loadPhotoStorage(device, device.encryptedStore.openPartition(workerId));
  }

  /** The device clock may have jumped ahead, so a response from the API must confirm the time. */
  async function hasExpired(expiresAtMs: number): Promise<boolean> {
    if (getTimeMs() < expiresAtMs) return false;
    const reply = await device.publicApi.GET("/health").catch(() => null);
    const serverTime = reply?.response.headers.get(SERVER_TIME_HEADER);
    return serverTime ? Date.parse(serverTime) >= expiresAtMs : false;
  }

  return {
    async scheduleExpiry(workerId) {
      await expiryTimes.write(workerId, getTimeMs() + PHOTO_RETENTION_MS);
    },
    cancelExpiry: (workerId) => expiryTimes.remove(workerId),
    async countUnsentPhotoSets() {
      const storages = await Promise.all((await expiryTimes.listIds()).map(loadStorage));
      return storages.flatMap(({ store }) => store.getState().photoSets).filter(isUnsent).length;
    },
    async removeExpiredPhotos() {
      const { entries } = await expiryTimes.readAll();
      for (const { id: workerId, value: expiresAtMs } of entries) {
        if (!(await hasExpired(expiresAtMs))) continue;
        const storage = await loadStorage(workerId);
        await storage.removeAllPhotoSets();
        await expiryTimes.remove(workerId);
      }
    },
  };
}
