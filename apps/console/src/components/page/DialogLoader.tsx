import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Loader } from "react-feather";

import { Dialog, DialogBody } from "@/components/ui";

import { ErrorState } from "./states";

interface DialogLoaderProps<Data> {
  /** The title of the dialog that reports a failed load. */
  title: string;
  query: UseQueryResult<Data>;
  onClose: () => void;
  children: (data: Data) => ReactNode;
}

/** Renders a dialog once the data for its initial values has loaded. */
export function DialogLoader<Data>({ title, query, onClose, children }: DialogLoaderProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (query.error) {
    return (
      <Dialog title={title} onClose={onClose}>
        <DialogBody>
          <ErrorState error={query.error} onRetry={() => void query.refetch()} />
        </DialogBody>
      </Dialog>
    );
  }
  return (
    <div
      role="status"
      aria-label="Loading"
      className="pointer-events-none fixed inset-0 z-40 grid place-items-center"
    >
      <Loader aria-hidden size={32} className="text-primary motion-safe:animate-spin" />
    </div>
  );
}
