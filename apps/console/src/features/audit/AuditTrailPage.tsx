import type { Schemas } from "@homeround/api-client";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { Calendar, List, RefreshCw } from "react-feather";

import { EmptyState, LoadMoreButton, Page, QueryContent } from "@/components/page";
import { DownloadButton } from "@/components/page/DownloadButton";
import { IconButton, Notice, type Option } from "@/components/ui";
import {
  ClearFiltersButton,
  FilterBar,
  InvalidRangeState,
  SelectFilter,
} from "@/features/filters/FilterBar";
import { useFilters } from "@/features/filters/useFilters";
import { createVisitQuery } from "@/features/visits/queries";
import { useTimeFormat } from "@/hooks/useTimeFormat";

import { AuditEventList } from "./AuditEventList";
import { type AuditFilters, createAuditEventsQuery, fetchAuditCsv } from "./queries";

const KIND_OPTIONS: Option<Schemas["AuditEventKind"]>[] = [
  { value: "change", label: "Entries and changes" },
  { value: "access", label: "Access and sign-ins" },
  { value: "time_marked", label: "With a time mark" },
];

function VisitFilterNotice({ visitId, onClear }: { visitId: string; onClear: () => void }) {
  const { formatDateTime } = useTimeFormat();
  const { data: visit } = useQuery(createVisitQuery(visitId));
  const description =
    visit && `: ${visit.service_user.full_name}, ${formatDateTime(visit.planned_start)}`;
  return (
    <Notice tone="primary" icon={Calendar}>
      Showing one visit{description}.{" "}
      <button
        type="button"
        onClick={onClear}
        className="-my-3.5 min-h-touch font-semibold underline active:opacity-70"
      >
        Show all visits
      </button>
    </Notice>
  );
}

export default function AuditTrailPage() {
  const filters = useFilters();
  const { rangeError, getParam, setParams } = filters;
  const visitId = getParam("visit_id");
  const eventKind = KIND_OPTIONS.find(({ value }) => value === getParam("kind"))?.value;
  const auditFilters: AuditFilters = {
    ...filters.dateRange,
    ...filters.personIds,
    visit_id: visitId,
    event_kind: eventKind,
  };
  // Reads and downloads add events without invalidating anything, so no result is kept.
  const query = useInfiniteQuery({
    ...createAuditEventsQuery(auditFilters),
    enabled: !rangeError,
    gcTime: 0,
  });

  return (
    <Page
      title="Audit trail"
      actions={
        <>
          <ClearFiltersButton filters={filters} />
          <IconButton icon={RefreshCw} label="Refresh" onClick={() => void query.refetch()} />
          <DownloadButton
            fileName="Audit trail.csv"
            fetchFile={() => fetchAuditCsv(auditFilters)}
            disabled={Boolean(rangeError)}
          >
            Download CSV
          </DownloadButton>
        </>
      }
    >
      <FilterBar filters={filters}>
        <SelectFilter
          label="Show"
          options={KIND_OPTIONS}
          emptyLabel="Everything"
          value={eventKind}
          onChange={(kind) => setParams({ kind })}
        />
      </FilterBar>
      {visitId && (
        <VisitFilterNotice visitId={visitId} onClear={() => setParams({ visit_id: "" })} />
      )}
      {rangeError ? (
        <InvalidRangeState message={rangeError} />
      ) : (
        <QueryContent query={query}>
          {(events) =>
            events.length > 0 ? (
              <AuditEventList events={events} />
            ) : (
              <EmptyState
                icon={List}
                title="Nothing matches"
                message="Choose a longer period, or clear the filters to see everything."
              />
            )
          }
        </QueryContent>
      )}
      <LoadMoreButton query={query} />
    </Page>
  );
}
