import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { CheckCircle, UserCheck, Users } from "react-feather";

import { EmptyState, LoadMoreButton, Page, QueryContent } from "@/components/page";
import { ButtonLink, Section } from "@/components/ui";
import { settingsQuery } from "@/features/settings/queries";
import { formatCount } from "@/lib/text";

import { EraseRecordDialog } from "./EraseRecordDialog";
import { ExpiredRecordTable, type RecordAction } from "./ExpiredRecordTable";
import { ExportServiceUserDialog } from "./export-dialogs";
import { expiredRecordsQuery } from "./queries";
import { RetentionSection } from "./RetentionSection";

function AccessRequestSection() {
  return (
    <Section
      title="When someone asks for their data"
      description="Find them, press the three dots, then choose Export their record. You normally have one month to answer."
    >
      <div className="mt-auto flex flex-wrap gap-3">
        <ButtonLink to="/service-users" variant="secondary" icon={Users}>
          Find a service user
        </ButtonLink>
        <ButtonLink to="/workers" variant="secondary" icon={UserCheck}>
          Find a worker
        </ButtonLink>
      </div>
    </Section>
  );
}

function ExpiredRecords({ retentionYears }: { retentionYears: number }) {
  const query = useInfiniteQuery(expiredRecordsQuery);
  // Held outside the table, so that a dialog can show an error after its row has gone.
  const [action, setAction] = useState<RecordAction | null>(null);
  const ActionDialog = action?.name === "erase" ? EraseRecordDialog : ExportServiceUserDialog;
  return (
    <>
      <h2 className="mt-2 text-heading font-bold">Ready to erase</h2>
      <QueryContent query={query}>
        {(records) =>
          records.length > 0 ? (
            <ExpiredRecordTable records={records} onSelectAction={setAction} />
          ) : (
            <EmptyState
              icon={CheckCircle}
              tone="success"
              title="Nothing to erase"
              message={`Nobody's care ended more than ${formatCount(retentionYears, "year")} ago. Look again when you next review your records.`}
            />
          )
        }
      </QueryContent>
      <LoadMoreButton query={query} />
      {action && <ActionDialog serviceUser={action.serviceUser} onClose={() => setAction(null)} />}
    </>
  );
}

export default function PrivacyPage() {
  const query = useQuery(settingsQuery);
  return (
    <Page title="Privacy">
      <QueryContent query={query}>
        {(settings) => (
          <>
            <div className="grid gap-4 lg:grid-cols-2">
              <AccessRequestSection />
              <RetentionSection settings={settings} />
            </div>
            <ExpiredRecords retentionYears={settings.retention_years} />
          </>
        )}
      </QueryContent>
    </Page>
  );
}
