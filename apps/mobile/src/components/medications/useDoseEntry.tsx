import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Dialog } from "@/components/ui";
import { useAdapters } from "@/contexts/AdaptersContext";
import { useRuntime } from "@/contexts/RuntimeContext";
import { useLatestCallback } from "@/hooks/useLatestCallback";
import { useRecordAdministration } from "@/hooks/useRecordAdministration";
import type { DoseEntry } from "@/lib/dose-entry";
import { isColleagueResponsible, listGivenWarnings } from "@/lib/dose-warnings";
import type { Visit } from "@/lib/records";

import { DoseEntrySheet } from "./DoseEntrySheet";
import { describeResponsibleColleague } from "./medication-text";

interface DoseEntryControls {
  /** Saves a Given that has no warning at once; any other entry opens `entryOverlay`. Stable. */
  startEntry: (entry: DoseEntry) => void;
  entryOverlay: ReactNode;
}

export function useDoseEntry(visit: Visit): DoseEntryControls {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const { serverClock } = useRuntime();
  const recordAdministration = useRecordAdministration(visit);
  const [openEntry, setOpenEntry] = useState<DoseEntry | null>(null);
  const [needsConfirmation, setNeedsConfirmation] = useState(false);
  const closeEntry = () => setOpenEntry(null);

  // A callback that changed with `visit` would re-render every card after each record.
  const startEntry = useLatestCallback((entry: DoseEntry) => {
    const isColleagueDose = entry.dose !== null && isColleagueResponsible(visit, entry.dose);
    const isNewGiven = entry.outcome === "given" && !entry.original;
    const hasWarnings =
      isNewGiven && listGivenWarnings(visit, entry, serverClock.getCurrentTime()).length > 0;
    if (isNewGiven && entry.dose && !hasWarnings && !isColleagueDose) {
      void recordAdministration(entry, { outcome: "given", reason: "", isFlagged: false });
      return;
    }
    if (hasWarnings) haptics.playWarning();
    setNeedsConfirmation(isColleagueDose);
    setOpenEntry(entry);
  });

  const entryOverlay =
    needsConfirmation && openEntry?.dose ? (
      <Dialog
        icon="users"
        tone="warning"
        title={describeResponsibleColleague(t, openEntry.dose)}
        message={t("medications.colleague.confirmMessage")}
        onDismiss={closeEntry}
        actions={[
          { label: t("medications.colleague.confirm"), onPress: () => setNeedsConfirmation(false) },
          { label: t("ui.cancel"), variant: "outline", onPress: closeEntry },
        ]}
      />
    ) : (
      openEntry && <DoseEntrySheet visit={visit} entry={openEntry} onClose={closeEntry} />
    );
  return { startEntry, entryOverlay };
}
