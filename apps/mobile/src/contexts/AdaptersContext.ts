import { createContext, use } from "react";

import type { Adapters } from "@/adapters";

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext);
  if (!adapters) throw new Error("useAdapters must be called inside AppProviders");
  return adapters;
}
