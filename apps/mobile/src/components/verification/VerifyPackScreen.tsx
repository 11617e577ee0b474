import { QueryStatus } from "@/components/common/QueryBoundary";
import { Skeleton, SkeletonGroup } from "@/components/ui";
import { useVisit } from "@/hooks/useVisits";
import type { PackCheckTarget } from "@/lib/pack-check";

import { PackCheckFlow, PackCheckUnavailable } from "./PackCheckFlow";
import { PackCheckFrame } from "./PackCheckFrame";

const SKELETON = (
  <SkeletonGroup>
    <Skeleton className="h-8" />
    <Skeleton className="h-80" />
    <Skeleton className="h-10" />
  </SkeletonGroup>
);

export function VerifyPackScreen({ target }: { target: PackCheckTarget }) {
  const query = useVisit(target.visitId);
  if (query.status !== "content") {
    return (
      <PackCheckFrame>
        <QueryStatus query={query} skeleton={SKELETON} />
      </PackCheckFrame>
    );
  }
  const medication = query.data.medications.find(({ id }) => id === target.medicationId);
  if (!medication) return <PackCheckUnavailable />;
  return <PackCheckFlow visit={query.data} medication={medication} target={target} />;
}
