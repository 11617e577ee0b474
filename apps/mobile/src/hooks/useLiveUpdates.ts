import { useEffect } from "react";

import { useAdapters } from "@/contexts/AdaptersContext";
import { startLiveUpdates } from "@/services/live/live-updates";

export function useLiveUpdates(): void {
  const adapters = useAdapters();
  useEffect(() => startLiveUpdates(adapters), [adapters]);
}
