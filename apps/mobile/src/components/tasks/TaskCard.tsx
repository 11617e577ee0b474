import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { DraftReasonSheet } from "@/components/common/DraftReasonSheet";
import { Button, Card, IconTile, ListCard, ListRow, Text } from "@/components/ui";
import { useRecordAction } from "@/hooks/useRecordAction";
import { useTimeFormatter } from "@/hooks/useTimeFormatter";
import type { Task, Visit } from "@/lib/records";

const NOT_DONE_REASONS = ["declined", "alreadyDone", "notNeeded", "noTime"] as const;
/** At a font scale of 1. With less room beside the title, Undo wraps below it. */
const MIN_TITLE_WIDTH = 112;

function TaskOutcome({ task, onUndo }: { task: Task; onUndo?: () => void }) {
  const { t } = useTranslation();
  const { formatShortTime } = useTimeFormatter();
  const { fontScale } = useWindowDimensions();
  const isDone = task.status === "done";
  const details = [
    t(isDone ? "tasks.done" : "tasks.notDone"),
    task.completed_at && formatShortTime(task.completed_at),
    task.is_queued && t("visits.queued"),
    task.late_entry && t("visits.lateEntry", { name: task.late_entry.entered_by_name }),
  ];
  return (
    <Animated.View entering={FadeIn.duration(200)}>
      <View className="flex-row items-center gap-3">
        <IconTile icon={isDone ? "check" : "x"} tone={isDone ? "success" : "warning"} />
        <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
          <View
            accessible
            className="max-w-full grow gap-0.5"
            style={{ flexBasis: MIN_TITLE_WIDTH * fontScale }}
          >
            <Text variant="subheading">{task.title}</Text>
            <Text variant="caption" color="muted">
              {details.filter(Boolean).join(" · ")}
            </Text>
            {!!task.reason && <Text variant="caption">{task.reason}</Text>}
          </View>
          {onUndo && (
            <Button
              label={t("tasks.undo")}
              accessibilityLabel={`${t("tasks.undo")}: ${task.title}`}
              variant="link"
              size="compact"
              onPress={onUndo}
            />
          )}
        </View>
      </View>
    </Animated.View>
  );
}

export function TaskCard({ visit, task }: { visit: Visit; task: Task }) {
  const { t } = useTranslation();
  const recordAction = useRecordAction();
  const [isReasonOpen, setIsReasonOpen] = useState(false);
  const isEditable = visit.status === "in_progress";

  function recordStatus(status: Task["status"], reason?: string): Promise<boolean> {
    const body = { status, reason };
    return recordAction(visit, { type: "task", taskId: task.id, label: task.title, body });
  }

  if (task.status !== "open") {
    return (
      <Card>
        <TaskOutcome task={task} onUndo={isEditable ? () => recordStatus("open") : undefined} />
      </Card>
    );
  }
  if (!isEditable) {
    return (
      <ListCard>
        <ListRow
          icon="circle"
          tone="muted"
          title={task.title}
          description={t(visit.status === "scheduled" ? "tasks.toDo" : "tasks.notRecorded")}
        />
      </ListCard>
    );
  }
  return (
    <Card className="gap-3">
      <Text variant="subheading">{task.title}</Text>
      <View className="flex-row gap-2">
        <Button
          label={t("tasks.done")}
          accessibilityLabel={`${t("tasks.done")}: ${task.title}`}
          className="flex-1"
          onPress={() => recordStatus("done")}
        />
        <Button
          label={t("tasks.notDone")}
          accessibilityLabel={`${t("tasks.notDone")}: ${task.title}`}
          variant="neutral"
          className="flex-1"
          onPress={() => setIsReasonOpen(true)}
        />
      </View>
      {isReasonOpen && (
        <DraftReasonSheet
          draftKey={`task:${task.id}`}
          title={t("tasks.notDone")}
          subtitle={task.title}
          choices={NOT_DONE_REASONS.map((key) => t(`tasks.reasons.${key}`))}
          onSave={(reason) => recordStatus("not_done", reason)}
          onClose={() => setIsReasonOpen(false)}
        />
      )}
    </Card>
  );
}
