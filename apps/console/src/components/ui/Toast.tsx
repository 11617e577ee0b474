import { Toast } from "radix-ui";
import { createContext, type ReactNode, use, useCallback, useState } from "react";
import { CheckCircle } from "react-feather";

const ToastContext = createContext<((message: string) => void) | null>(null);

/** Returns `showToast`, which confirms a success. A failure is shown beside its cause instead. */
export function useToast(): (message: string) => void {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error("useToast requires a ToastProvider ancestor");
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<{ id: number; message: string }>();
  const showToast = useCallback((message: string) => {
    setToast((previous) => ({ id: (previous?.id ?? 0) + 1, message }));
  }, []);

  return (
    <Toast.Provider>
      <ToastContext value={showToast}>{children}</ToastContext>
      {toast && (
        <Toast.Root
          key={toast.id}
          className="!pointer-events-none flex items-center gap-2.5 rounded-card bg-foreground px-5 py-3.5 font-semibold text-surface shadow-overlay motion-safe:data-[state=open]:animate-slide-up"
        >
          <CheckCircle aria-hidden size={20} className="shrink-0" />
          <Toast.Description>{toast.message}</Toast.Description>
        </Toast.Root>
      )}
      <Toast.Viewport className="pointer-events-none fixed inset-x-4 bottom-24 z-50 mx-auto w-fit print:hidden" />
    </Toast.Provider>
  );
}
