/** Private files that survive a restart and an emptied cache directory. */
export interface FileStore {
  writeFile(name: string, content: Uint8Array): Promise<void>;
  /** Rejects if the file does not exist. */
  readFile(name: string): Promise<Uint8Array>;
  /** Ignores a file that does not exist. */
  removeFile(name: string): Promise<void>;
  /** Returns `jpeg` in the form that the platform's `fetch` accepts in a `FormData`. */
  createUploadPart(jpeg: Uint8Array): Blob;
}
