import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { QueryStatus } from "@/components/common/QueryBoundary";
import { UnsavedNote } from "@/components/notes/UnsavedNote";
import { navigateBack, Screen, Skeleton, SkeletonGroup } from "@/components/ui";
import { useVisit } from "@/hooks/useVisits";
import type { QueryState } from "@/lib/query-state";
import type { Visit } from "@/lib/records";

const SKELETON = (
  <SkeletonGroup>
    <Skeleton className="h-10" />
    <Skeleton className="h-52" />
    <Skeleton className="h-44" />
    <Skeleton className="h-12" />
  </SkeletonGroup>
);

interface VisitLoaderProps {
  /** The screen's title for as long as it has no visit. */
  title: string;
  children: (visit: Visit, query: QueryState<Visit>) => ReactNode;
}

/** Loads the visit named by the route's `id`, or shows a screen that says why it could not. */
export function VisitLoader({ title, children }: VisitLoaderProps) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useVisit(id);
  if (query.status === "content") return children(query.data, query);
  return (
    <Screen title={title} onBack={navigateBack}>
      <QueryStatus query={query} skeleton={SKELETON} />
      {query.status === "denied" && <UnsavedNote visitId={id} />}
    </Screen>
  );
}
