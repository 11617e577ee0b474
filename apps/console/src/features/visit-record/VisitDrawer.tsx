import { useInfiniteQuery, useQuery } from "@tanstack/react-query";

import { QueryContent } from "@/components/page";
import { Dialog, DialogBody } from "@/components/ui";
import { FollowUpList } from "@/features/follow-ups/FollowUpList";
import { createFollowUpsQuery } from "@/features/follow-ups/queries";
import { createVisitQuery } from "@/features/visits/queries";
import { useTimeFormat } from "@/hooks/useTimeFormat";

import { AttendanceSection } from "./AttendanceSection";
import { MedicationsSection } from "./MedicationsSection";
import { NotesSection } from "./NotesSection";
import { TasksSection } from "./TasksSection";
import { VisitActions } from "./VisitActions";
import { VisitSummary } from "./VisitSummary";

export default function VisitDrawer({
  visitId,
  onClose,
}: {
  visitId: string;
  onClose: () => void;
}) {
  const { formatLongDate, formatTimeRange, getLocalDate } = useTimeFormat();
  const visitQuery = useQuery(createVisitQuery(visitId));
  const followUpsQuery = useInfiniteQuery(
    createFollowUpsQuery({ status: "all", visit_id: visitId }),
  );
  const { data } = visitQuery;

  return (
    <Dialog
      variant="drawer"
      title={data?.service_user.full_name ?? "Visit"}
      description={
        data &&
        `${formatLongDate(getLocalDate(data.planned_start))}, ${formatTimeRange(data.planned_start, data.planned_end)}`
      }
      onClose={onClose}
    >
      <DialogBody className="border-t border-border bg-background pt-4">
        <QueryContent query={visitQuery}>
          {(visit) => (
            <>
              <VisitSummary visit={visit} />
              {visit.check_in_at && <AttendanceSection visit={visit} />}
              <MedicationsSection visit={visit} />
              <TasksSection visit={visit} />
              <NotesSection notes={visit.notes} />
              {Boolean(followUpsQuery.data?.length) && (
                <h2 className="-mb-2 px-1 text-body font-semibold">Follow-ups</h2>
              )}
              <QueryContent query={followUpsQuery} skeleton={null}>
                {(followUps) => <FollowUpList followUps={followUps} />}
              </QueryContent>
            </>
          )}
        </QueryContent>
      </DialogBody>
      {data && <VisitActions visit={data} />}
    </Dialog>
  );
}
