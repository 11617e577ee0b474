import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { BarChart2 } from "react-feather";

import { EmptyState, ListSkeleton, QueryContent } from "@/components/page";
import { DownloadButton } from "@/components/page/DownloadButton";
import { Notice, Select } from "@/components/ui";
import { formatDateRange } from "@/features/filters/periods";
import { TabHeader } from "@/features/service-users/TabHeader";
import { formatCount } from "@/lib/text";

import { BreakdownTable } from "./BreakdownTable";
import { ChartSection } from "./ChartSection";
import { ExceptionTable } from "./ExceptionTable";
import {
  createReportQuery,
  fetchReportCsv,
  type ReportFilters,
  type ReportGrouping,
  type ReportMetrics,
} from "./queries";
import { ReportSkeleton, StatisticTiles } from "./StatisticTiles";
import type { ReportView } from "./views";

const GROUPING_LABELS: Record<ReportGrouping, string> = {
  worker: "Worker",
  service_user: "Service user",
  cause: "Cause",
};

interface ReportTabProps {
  view: ReportView;
  filters: ReportFilters;
}

function ReportHeader({ view, filters }: ReportTabProps) {
  const dates = formatDateRange(filters);
  return (
    <div className="flex flex-wrap items-center gap-3">
      <div className="min-w-0 flex-1 basis-72">
        <h2 className="text-heading font-bold">
          <span className="mr-1.5">{view.title}</span>{" "}
          <span className="whitespace-nowrap text-label font-semibold text-muted">{dates}</span>
        </h2>
        <p className="mt-0.5 text-label text-muted">{view.description}</p>
      </div>
      <DownloadButton
        className="print:hidden"
        fileName={`${view.title}, ${dates}.csv`}
        fetchFile={() => fetchReportCsv(view.type, filters)}
      >
        Download CSV
      </DownloadButton>
    </div>
  );
}

function UntimedVisitsNotice({ measures }: ReportMetrics) {
  if (!measures.untimed_count) return null;
  return (
    <Notice tone="warning">
      Actual time leaves out {formatCount(measures.untimed_count, "completed visit")} with no
      check-in or check-out time.
    </Notice>
  );
}

export function ReportTab({ view, filters }: ReportTabProps) {
  const [selectedGrouping, setSelectedGrouping] = useState<string>();
  const grouping = view.groupings.find((value) => value === selectedGrouping) ?? view.groupings[0];
  const query = useQuery({
    ...createReportQuery(view.type, filters, grouping),
    // The page remounts this component for new filters, so previous data differs only in grouping.
    placeholderData: keepPreviousData,
  });
  const groupingOptions = view.groupings.map((value) => ({
    value,
    label: `By ${GROUPING_LABELS[value].toLowerCase()}`,
  }));

  return (
    <div className="flex flex-col gap-4">
      <ReportHeader view={view} filters={filters} />
      <QueryContent query={query} skeleton={<ReportSkeleton statistics={view.statistics} />}>
        {(report) =>
          report.groups.length === 0 ? (
            <EmptyState
              icon={BarChart2}
              title={view.emptyTitle}
              message="Choose a longer period or different people. Reports fill up as care is recorded."
            />
          ) : (
            <>
              <StatisticTiles statistics={view.statistics} totals={report.totals} />
              <UntimedVisitsNotice {...report.totals} />
              <ChartSection view={view} report={report} />
              <TabHeader title="Breakdown">
                <Select
                  aria-label="Breakdown"
                  options={groupingOptions}
                  value={grouping}
                  onChange={(event) => setSelectedGrouping(event.target.value)}
                />
              </TabHeader>
              {query.isPlaceholderData ? (
                <ListSkeleton />
              ) : (
                <BreakdownTable
                  groupingLabel={GROUPING_LABELS[grouping]}
                  statistics={view.statistics}
                  groups={report.groups}
                />
              )}
              <ExceptionTable title={view.exceptionsTitle} report={report} />
            </>
          )
        }
      </QueryContent>
    </div>
  );
}
