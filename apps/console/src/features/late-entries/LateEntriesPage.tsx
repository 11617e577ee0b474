import { unwrapResponse } from "@homeround/api-client";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useState } from "react";
import { Edit2, Edit3, Plus } from "react-feather";
import { useNavigate } from "react-router";

import { api } from "@/api/client";
import { createPagedQuery } from "@/api/pagination";
import { EmptyState, LoadMoreButton, Page, QueryContent } from "@/components/page";
import { Button } from "@/components/ui";
import { SetupGate } from "@/features/setup/SetupGate";
import { AddVisitDialog } from "@/features/visits/AddVisitDialog";
import { useVisitLink } from "@/features/visits/useVisitLink";
import { VisitLoader } from "@/features/visits/VisitLoader";
import { useCurrentTime } from "@/hooks/useCurrentTime";

import { getLateEntryLabel } from "./eligibility";
import { LateEntryDialog } from "./LateEntryDialog";
import { LateEntryTable } from "./LateEntryTable";
import { VisitPickerDialog } from "./VisitPickerDialog";

type Step =
  | { type: "select_corrected_visit" }
  | { type: "select_paper_visit" }
  | { type: "add_visit"; date: string }
  | { type: "enter_visit"; visitId: string };

const lateEntriesQuery = createPagedQuery({
  queryKey: ["late-entries"],
  fetchPage: (cursor) =>
    unwrapResponse(api.GET("/admin/late-entries", { params: { query: { cursor } } })),
  refetchOn: ["visit"],
});

export default function LateEntriesPage() {
  const query = useInfiniteQuery(lateEntriesQuery);
  const nowMs = useCurrentTime();
  const navigate = useNavigate();
  const getVisitLink = useVisitLink();
  const [step, setStep] = useState<Step | null>(null);
  const closeDialog = () => setStep(null);
  const enterVisit = (visitId: string) => setStep({ type: "enter_visit", visitId });

  function openVisitRecord(visitId: string) {
    closeDialog();
    void navigate(getVisitLink(visitId));
  }

  return (
    <Page
      title="Late entries"
      actions={
        <>
          <Button
            variant="outline"
            icon={Edit2}
            onClick={() => setStep({ type: "select_corrected_visit" })}
          >
            Correct a record
          </Button>
          <Button icon={Plus} onClick={() => setStep({ type: "select_paper_visit" })}>
            Enter or close a visit
          </Button>
        </>
      }
    >
      <SetupGate>
        <QueryContent query={query}>
          {(entries) =>
            entries.length > 0 ? (
              <LateEntryTable entries={entries} />
            ) : (
              <EmptyState
                icon={Edit3}
                title="No late entries"
                message="When a visit was written on paper, left open or recorded wrongly, put it right with the buttons above."
              />
            )
          }
        </QueryContent>
        <LoadMoreButton query={query} />
      </SetupGate>
      {step?.type === "select_corrected_visit" && (
        <VisitPickerDialog
          title="Which visit needs correcting?"
          isEligible={(visit) => visit.status !== "scheduled"}
          onSelect={openVisitRecord}
          onClose={closeDialog}
        />
      )}
      {step?.type === "select_paper_visit" && (
        <VisitPickerDialog
          title="Which visit is it for?"
          isEligible={(visit) => getLateEntryLabel(visit, nowMs) !== null}
          onSelect={enterVisit}
          onAddVisit={(date) => setStep({ type: "add_visit", date })}
          onClose={closeDialog}
        />
      )}
      {step?.type === "add_visit" && (
        <AddVisitDialog
          initialValues={{ date: step.date }}
          onSaved={(visit) => enterVisit(visit.id)}
          onClose={closeDialog}
        />
      )}
      {step?.type === "enter_visit" && (
        <VisitLoader visitId={step.visitId} onClose={closeDialog}>
          {(visit) => <LateEntryDialog visit={visit} onClose={closeDialog} />}
        </VisitLoader>
      )}
    </Page>
  );
}
