import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useToast } from "@/components/ui";

/** Safari reads an object URL some time after the click that starts its download. */
const OBJECT_URL_LIFETIME_MS = 60_000;

export interface FileDownload {
  fileName: string;
  fetchFile: () => Promise<Blob>;
}

function saveBlob(blob: Blob, fileName: string) {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

/** Saves a file only once all of it has arrived. A plain link could not send the access token. */
export function useFileDownload(): UseMutationResult<void, Error, FileDownload> {
  const showToast = useToast();
  return useMutation({
    mutationFn: async ({ fileName, fetchFile }: FileDownload) =>
      saveBlob(await fetchFile(), fileName),
    onSuccess: () => showToast("File downloaded"),
  });
}
