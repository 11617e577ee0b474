import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Loader } from "react-feather";

import { ErrorState } from "@/components/page";
import { Dialog, DialogBody } from "@/components/ui";

import { createVisitQuery, type VisitRecord } from "./queries";

interface VisitLoaderProps {
  visitId: string;
  onClose: () => void;
  children: (visit: VisitRecord) => ReactNode;
}

/** Loads the record that a dialog needs, for callers that know only the visit's id. */
export function VisitLoader({ visitId, onClose, children }: VisitLoaderProps) {
  const { data: visit, error, refetch } = useQuery(createVisitQuery(visitId));
  if (visit) return children(visit);
  if (error) {
    return (
      <Dialog title="Visit" onClose={onClose}>
        <DialogBody>
          <ErrorState error={error} onRetry={() => void refetch()} />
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
