import { createStore, type StoreApi } from "zustand/vanilla";

import type { PhotoKind, PhotoSet } from "@/lib/pack-photos";
import type { DeviceServices } from "@/services/device-services";
import type { Partition } from "@/services/storage/encrypted-store";

/** One worker's photo sets, and their photos as encrypted files. */
export interface PhotoStorage {
  /** `photoSets` is oldest first. */
  store: StoreApi<{ photoSets: PhotoSet[] }>;
  /** Publishes `photoSet` only once it is stored. */
  savePhotoSet(photoSet: PhotoSet): Promise<void>;
  /** Stores both `jpeg` and `photoSet`, or neither. */
  addPhoto(photoSet: PhotoSet, kind: PhotoKind, jpeg: Uint8Array): Promise<void>;
  readPhoto(photoSetId: string, kind: PhotoKind): Promise<Uint8Array>;
  removePhotos(photoSetId: string): Promise<void>;
  removePhotoSet(photoSetId: string): Promise<void>;
  /** Also removes the photo sets that cannot be read. */
  removeAllPhotoSets(): Promise<void>;
}

function getFileName(photoSetId: string, kind: PhotoKind): string {
  return `pack-photo-${photoSetId}-${kind}`;
}

export async function loadPhotoStorage(
  { adapters: { fileStore }, encryption }: DeviceServices,
  partition: Partition,
): Promise<PhotoStorage> {
  const collection = partition.openCollection<PhotoSet>({ name: "pack-photos", version: 1 });
  const { entries } = await collection.readAll();
  const store = createStore(() => ({
    photoSets: entries.map(({ value }) => value).sort((a, b) => a.createdAtMs - b.createdAtMs),
  }));

  async function savePhotoSet(photoSet: PhotoSet): Promise<void> {
    await collection.write(photoSet.id, photoSet);
    store.setState(({ photoSets }) => ({
      photoSets: photoSets.some(({ id }) => id === photoSet.id)
        ? photoSets.map((other) => (other.id === photoSet.id ? photoSet : other))
        : [...photoSets, photoSet],
    }));
  }

  async function removePhotos(photoSetId: string): Promise<void> {
    await fileStore.removeFile(getFileName(photoSetId, "before"));
    await fileStore.removeFile(getFileName(photoSetId, "after"));
  }

  async function removePhotoSet(photoSetId: string): Promise<void> {
    await removePhotos(photoSetId);
    await collection.remove(photoSetId);
    store.setState(({ photoSets }) => ({
      photoSets: photoSets.filter(({ id }) => id !== photoSetId),
    }));
  }

  return {
    store,
    savePhotoSet,
    removePhotos,
    async addPhoto(photoSet, kind, jpeg) {
      const fileName = getFileName(photoSet.id, kind);
      try {
        await fileStore.writeFile(fileName, await encryption.encrypt(jpeg));
        await savePhotoSet(photoSet);
      } catch (error) {
        await fileStore.removeFile(fileName);
        throw error;
      }
    },
    readPhoto: async (photoSetId, kind) =>
      encryption.decrypt(await fileStore.readFile(getFileName(photoSetId, kind))),
    removePhotoSet,
    async removeAllPhotoSets() {
      for (const photoSetId of await collection.listIds()) await removePhotoSet(photoSetId);
    },
  };
}
