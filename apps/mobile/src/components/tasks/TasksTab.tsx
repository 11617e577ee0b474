import { useTranslation } from "react-i18next";

import { EmptyState, Notice, TapGuard } from "@/components/ui";
import type { Visit } from "@/lib/records";

import { TaskCard } from "./TaskCard";

export function TasksTab({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  if (visit.tasks.length === 0) {
    return (
      <EmptyState
        icon="check-square"
        title={t("tasks.empty.title")}
        message={t("tasks.empty.message")}
      />
    );
  }
  return (
    <TapGuard layoutKey={visit.tasks.map((task) => task.status).join()} className="gap-3">
      {visit.status === "scheduled" && (
        <Notice tone="muted" icon="lock" message={t("tasks.checkInFirst")} />
      )}
      {visit.tasks.map((task) => (
        <TaskCard key={task.id} visit={visit} task={task} />
      ))}
    </TapGuard>
  );
}
