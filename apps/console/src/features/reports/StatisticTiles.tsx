import { clsx } from "clsx";

import { Skeleton } from "@/components/page";
import { Card, CARD_CLASSES, IconTile } from "@/components/ui";

import { formatFigure } from "./figures";
import type { ReportMetrics } from "./queries";
import type { Statistic } from "./views";

const TILE_CLASSES = clsx(CARD_CLASSES, "flex grow items-center gap-3 p-3.5");

function getListClasses(tileCount: number): string {
  return clsx("flex flex-wrap gap-3 *:basis-2/5 xl:*:basis-0", tileCount > 4 && "sm:*:basis-1/4");
}

export function StatisticTiles({
  statistics,
  totals,
}: {
  statistics: Statistic[];
  totals: ReportMetrics;
}) {
  return (
    <ul aria-label="Totals" className={getListClasses(statistics.length)}>
      {statistics.map(({ label, icon, tone, figure }) => (
        <li key={label} className={TILE_CLASSES}>
          <IconTile icon={icon} tone={figure.getValue(totals) ? tone : "muted"} />
          <p>
            <span className="block text-title font-bold">{formatFigure(figure, totals)}</span>{" "}
            <span className="block text-caption text-muted">{label}</span>
          </p>
        </li>
      ))}
    </ul>
  );
}

export function ReportSkeleton({ statistics }: { statistics: Statistic[] }) {
  return (
    <div role="status" aria-label="Loading" className="flex flex-col gap-4">
      <div className={getListClasses(statistics.length)}>
        {statistics.map(({ label }) => (
          <div key={label} className={TILE_CLASSES}>
            <Skeleton className="size-11" />
            <Skeleton className="h-12 w-24" />
          </div>
        ))}
      </div>
      <Card className="space-y-5 p-5">
        <Skeleton className="h-6 w-40" />
        <Skeleton className="h-64" />
      </Card>
    </div>
  );
}
