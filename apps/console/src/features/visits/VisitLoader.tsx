import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { DialogLoader } from "@/components/page";

import { createVisitQuery, type VisitRecord } from "./queries";

interface VisitLoaderProps {
  visitId: string;
  onClose: () => void;
  children: (visit: VisitRecord) => ReactNode;
}

/** Loads the record that a dialog needs, for callers that know only the visit's id. */
export function VisitLoader({ visitId, ...props }: VisitLoaderProps) {
  return <DialogLoader title="Visit" query={useQuery(createVisitQuery(visitId))} {...props} />;
}
