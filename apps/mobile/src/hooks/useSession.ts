import { useStore } from "zustand";

import { useRuntime } from "@/contexts/RuntimeContext";
import type { SessionManager } from "@/services/session/session-manager";
import type { SessionState } from "@/stores/session.store";

export function useSession(): SessionState & Pick<SessionManager, "signIn" | "signOut"> {
  const { store, signIn, signOut } = useRuntime().session;
  return { ...useStore(store), signIn, signOut };
}
