import { AddVisitDialog } from "@/features/visits/AddVisitDialog";
import { EditVisitDialog } from "@/features/visits/EditVisitDialog";
import type { VisitFormValues } from "@/features/visits/visit-form";
import { VisitLoader } from "@/features/visits/VisitLoader";
import { GeneralAlertDialog } from "@/features/workers/GeneralAlertDialog";

import type { DailySchedule, ScheduleWorker } from "./queries";
import { ReassignDayDialog } from "./ReassignDayDialog";

export type DialogRequest =
  | { type: "add_visit"; worker: ScheduleWorker }
  | { type: "edit_visit"; visitId: string; initialValues: Partial<VisitFormValues> }
  | { type: "reassign_day"; worker: ScheduleWorker | null }
  | { type: "send_alert"; worker: ScheduleWorker };

interface TimelineDialogProps {
  request: DialogRequest;
  schedule: DailySchedule;
  onClose: () => void;
}

/** Rendered outside the timeline, whose rows unmount when they scroll away or become empty. */
export function TimelineDialog({ request, schedule, onClose }: TimelineDialogProps) {
  switch (request.type) {
    case "add_visit":
      return (
        <AddVisitDialog
          initialValues={{ date: schedule.date, worker_id: request.worker.id }}
          onClose={onClose}
        />
      );
    case "edit_visit":
      return (
        <VisitLoader visitId={request.visitId} onClose={onClose}>
          {(visit) => (
            <EditVisitDialog
              visit={visit}
              initialValues={request.initialValues}
              onClose={onClose}
            />
          )}
        </VisitLoader>
      );
    case "reassign_day":
      return <ReassignDayDialog schedule={schedule} worker={request.worker} onClose={onClose} />;
    case "send_alert":
      return <GeneralAlertDialog worker={request.worker} onClose={onClose} />;
  }
}
