import { File, Paths } from "expo-file-system";

import type { FileStore } from "../file-store";

export const deviceFileStore: FileStore = {
  writeFile: async (name, content) => new File(Paths.document, name).write(content),
  readFile: async (name) => new File(Paths.document, name).bytes(),
  async removeFile(name) {
    const file = new File(Paths.document, name);
    if (file.exists) file.delete();
  },
  // React Native cannot build a Blob from bytes. expo/fetch reads any part that has `bytes()`.
  createUploadPart(jpeg) {
    const part = { name: "photo.jpg", type: "image/jpeg", bytes: async () => jpeg };
    return part as unknown as Blob;
  },
};
