import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useStore } from "zustand";

import { useWorkerScope } from "@/contexts/RuntimeContext";
import { createJpegUri, isUnsent, type PhotoKind, type PhotoSet } from "@/lib/pack-photos";

const PHOTO_CACHE_TIME_MS = 60_000;

export function usePhotoSets(): PhotoSet[] {
  return useStore(useWorkerScope().photoQueue.store, (state) => state.photoSets);
}

export function useUnsentPhotoSets() {
  return usePhotoSets().filter(isUnsent);
}

export function useResendPhotos(): () => Promise<void> {
  const { photoQueue, processor } = useWorkerScope();
  return () => photoQueue.requeueFailedSubmissions().then(processor.run);
}

export function usePhotoUri(verificationId: string, kind: PhotoKind): UseQueryResult<string> {
  const { photoQueue } = useWorkerScope();
  return useQuery({
    queryKey: ["pack-photos", verificationId, kind],
    queryFn: async () => createJpegUri(await photoQueue.loadPhoto(verificationId, kind)),
    // Unlike Infinity, "static" also ignores the invalidation that follows each live event.
    staleTime: "static",
    gcTime: PHOTO_CACHE_TIME_MS,
  });
}
