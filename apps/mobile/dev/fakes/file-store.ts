import { fromByteArray, toByteArray } from "base64-js";

import type { FileStore } from "@/adapters/file-store";

import { createFakeKeyValueStore, type StorageBackend } from "./storage";

export interface FakeFileStore extends FileStore {
  listFileNames(): Promise<readonly string[]>;
  setWritesFailing(isFailing: boolean): void;
}

export function createFakeFileStore(backend: StorageBackend): FakeFileStore {
  const files = createFakeKeyValueStore(backend, "file-store:");
  return {
    writeFile: (name, content) => files.setItem(name, fromByteArray(content)),
    async readFile(name) {
      const content = await files.getItem(name);
      if (content === null) throw new Error(`File ${name} does not exist`);
      return toByteArray(content);
    },
    removeFile: files.removeItem,
    createUploadPart: (jpeg) => new Blob([new Uint8Array(jpeg)], { type: "image/jpeg" }),
    listFileNames: files.getAllKeys,
    setWritesFailing: files.setWritesFailing,
  };
}
