import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, Icon, StatusChip, Text } from "@/components/ui";
import { useCurrentWorker } from "@/hooks/useCurrentWorker";
import { useTimeFormatter } from "@/hooks/useTimeFormatter";
import type { Note } from "@/lib/records";

export function NoteCard({ note }: { note: Note }) {
  const { t } = useTranslation();
  const worker = useCurrentWorker();
  const { formatShortTime } = useTimeFormatter();
  const authorName = note.author_id === worker.id ? t("notes.you") : note.author_name;
  const deliveryColor = note.is_queued ? "warning" : "muted";
  const receiptText = note.late_entry
    ? t("visits.lateEntry", { name: note.late_entry.entered_by_name })
    : t("notes.sent", { time: formatShortTime(note.created_at) });
  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="label" className="shrink">
          {`${authorName} · ${formatShortTime(note.occurred_at)}`}
        </Text>
        {note.is_concern && <StatusChip label={t("notes.concern")} icon="flag" tone="danger" />}
      </View>
      <Text>{note.body}</Text>
      <View className="flex-row items-center gap-1.5">
        <Icon name={note.is_queued ? "clock" : "check"} size={14} color={deliveryColor} />
        <Text variant="caption" color={deliveryColor} className="shrink">
          {note.is_queued ? t("visits.queued") : receiptText}
        </Text>
      </View>
    </Card>
  );
}
