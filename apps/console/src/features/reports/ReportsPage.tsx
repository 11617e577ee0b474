import { Page } from "@/components/page";
import { type Tab, Tabs } from "@/components/ui";
import { ClearFiltersButton, FilterBar, InvalidRangeState } from "@/features/filters/FilterBar";
import { useFilters } from "@/features/filters/useFilters";

import type { ReportFilters } from "./queries";
import { ReportTab } from "./ReportTab";
import { REPORT_VIEWS, type ReportView } from "./views";

const MAX_DAY_COUNT = 366;

function ReportTabs({ filters }: { filters: ReportFilters }) {
  const [firstView, ...otherViews] = REPORT_VIEWS;
  const createTab = (view: ReportView): Tab => ({
    value: view.type,
    label: view.tabLabel,
    content: <ReportTab key={JSON.stringify(filters)} view={view} filters={filters} />,
  });
  return <Tabs label="Reports" tabs={[createTab(firstView), ...otherViews.map(createTab)]} />;
}

export default function ReportsPage() {
  const filters = useFilters({ defaultPeriod: "30-days", maxDayCount: MAX_DAY_COUNT });
  const { dateRange, rangeError, personIds } = filters;
  return (
    <Page title="Reports" actions={<ClearFiltersButton filters={filters} />}>
      <FilterBar filters={filters} />
      {rangeError && <InvalidRangeState message={rangeError} />}
      {!rangeError && dateRange && <ReportTabs filters={{ ...dateRange, ...personIds }} />}
    </Page>
  );
}
