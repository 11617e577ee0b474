import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, EmptyState, Notice, type ButtonProps } from "@/components/ui";
import { useNoteDraft } from "@/hooks/useNoteForm";
import type { Visit } from "@/lib/records";

import { NoteCard } from "./NoteCard";
import { NoteSheet } from "./NoteSheet";

export function NotesTab({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const { hasDraft } = useNoteDraft(visit.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const canAddNote = visit.status !== "scheduled" || hasDraft;
  const addAction: ButtonProps = {
    label: t(hasDraft ? "notes.continue" : "notes.add"),
    icon: hasDraft ? "edit-3" : "plus",
    onPress: () => setIsSheetOpen(true),
  };
  return (
    <View className="gap-3">
      {hasDraft && !isSheetOpen && <Notice tone="warning" message={t("notes.unsaved")} />}
      {visit.notes.length === 0 ? (
        <EmptyState
          icon="message-square"
          title={t("notes.empty.title")}
          message={t(canAddNote ? "notes.empty.message" : "notes.empty.checkInFirst")}
          action={canAddNote ? addAction : undefined}
        />
      ) : (
        canAddNote && <Button {...addAction} />
      )}
      {[...visit.notes].reverse().map((note) => (
        <NoteCard key={note.id} note={note} />
      ))}
      {isSheetOpen && <NoteSheet visit={visit} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}
