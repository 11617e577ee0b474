import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { Calendar, Plus } from "react-feather";

import { EmptyState, QueryContent } from "@/components/page";
import { Button } from "@/components/ui";
import { UnallocatedDosesNotice } from "@/features/medications/UnallocatedDosesNotice";
import type { ServiceUserProps } from "@/features/service-users/queries";
import { TabHeader } from "@/features/service-users/TabHeader";

import { createSchedulesQuery, type Schedule } from "./queries";
import { ScheduleDialog, ScheduleStatusDialog } from "./schedule-dialogs";
import { ScheduleCard } from "./ScheduleCard";

// A dialog keeps the schedule as it was when opened, so that a concurrent edit is a conflict.
type OpenDialog = { type: "form"; schedule?: Schedule } | { type: "status"; schedule: Schedule };

export function SchedulesTab({ serviceUser }: ServiceUserProps) {
  const query = useQuery(createSchedulesQuery(serviceUser.id));
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const closeDialog = () => setDialog(null);

  function renderActions(schedule: Schedule) {
    return (
      <>
        {schedule.active && (
          <Button
            variant="secondary"
            size="small"
            onClick={() => setDialog({ type: "form", schedule })}
          >
            Edit
          </Button>
        )}
        <Button
          variant="ghost"
          size="small"
          onClick={() => setDialog({ type: "status", schedule })}
        >
          {schedule.active ? "Stop" : "Restart"}
        </Button>
      </>
    );
  }

  return (
    <div className="flex flex-col gap-4">
      <TabHeader title="Regular visits">
        {serviceUser.active && (
          <Button icon={Plus} onClick={() => setDialog({ type: "form" })}>
            Add schedule
          </Button>
        )}
      </TabHeader>
      <UnallocatedDosesNotice serviceUserId={serviceUser.id} />
      <QueryContent query={query}>
        {(schedules) =>
          schedules.length === 0 ? (
            <EmptyState
              icon={Calendar}
              title="No schedules yet"
              message="Add a schedule for each regular call. Its visits then appear on the day board and on the worker's phone."
            />
          ) : (
            <div className="grid gap-4 md:grid-cols-2">
              {schedules.map((schedule) => (
                <ScheduleCard
                  key={schedule.id}
                  schedule={schedule}
                  actions={serviceUser.active && renderActions(schedule)}
                />
              ))}
            </div>
          )
        }
      </QueryContent>
      {dialog?.type === "form" && (
        <ScheduleDialog
          serviceUser={serviceUser}
          schedule={dialog.schedule}
          onClose={closeDialog}
        />
      )}
      {dialog?.type === "status" && (
        <ScheduleStatusDialog schedule={dialog.schedule} onClose={closeDialog} />
      )}
    </div>
  );
}
