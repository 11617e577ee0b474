import { createStore } from "zustand";

import type { Destination } from "@/adapters/linking";

export type LinkRequest =
  ({ app: "maps" } & Destination) | { app: "dialler"; phoneNumber: string } | { app: "settings" };

export function createFakeLinking() {
  const store = createStore<{ lastRequest: LinkRequest | null }>(() => ({ lastRequest: null }));

  async function recordRequest(lastRequest: LinkRequest): Promise<boolean> {
    store.setState({ lastRequest });
    return true;
  }

  return {
    store,
    getLastRequest: (): LinkRequest | null => store.getState().lastRequest,
    openDirections: ({ address, lat, lng }: Destination) =>
      recordRequest({ app: "maps", address, lat, lng }),
    openDialler: (phoneNumber: string) => recordRequest({ app: "dialler", phoneNumber }),
    openSettings: () => recordRequest({ app: "settings" }),
  };
}
