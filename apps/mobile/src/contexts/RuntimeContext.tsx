import { QueryClientContext } from "@tanstack/react-query";
import { createContext, type ReactNode, use, useEffect, useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import type { DataAdapters } from "@/adapters/data-adapters";
import { getRuntime, type Runtime } from "@/services/runtime";
import type { WorkerScope } from "@/services/worker-scope";

const RuntimeContext = createContext<Runtime | null>(null);
const WorkerScopeContext = createContext<WorkerScope | null>(null);

/** Keeps the closed scope after sign-out, since its screens render until they are removed. */
function useLatestScope({ session }: Runtime): WorkerScope | null {
  const scope = useStore(session.store, session.getScope);
  const [latestScope, setLatestScope] = useState(scope);
  if (scope && scope !== latestScope) setLatestScope(scope);
  return scope ?? latestScope;
}

interface RuntimeProviderProps {
  adapters: DataAdapters;
  children: ReactNode;
}

export function RuntimeProvider({ adapters, children }: RuntimeProviderProps) {
  const runtime = getRuntime(adapters);
  const scope = useLatestScope(runtime);

  useEffect(() => runtime.start(), [runtime]);

  // The capture phase sees every touch. Returning false leaves the touch to its target.
  function recordTouch(): boolean {
    scope?.session.recordActivity();
    return false;
  }

  return (
    <RuntimeContext value={runtime}>
      <WorkerScopeContext value={scope}>
        <QueryClientContext value={scope?.queryClient}>
          <View className="flex-1" onStartShouldSetResponderCapture={recordTouch}>
            {children}
          </View>
        </QueryClientContext>
      </WorkerScopeContext>
    </RuntimeContext>
  );
}

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error("useRuntime must be called inside RuntimeProvider");
  return runtime;
}

export function useWorkerScope(): WorkerScope {
  const scope = use(WorkerScopeContext);
  if (!scope) throw new Error('useWorkerScope requires the session status "signed_in"');
  return scope;
}
