import { clsx } from "clsx";

import { CARD_CLASSES } from "@/components/ui";
import { useTimeFormat } from "@/hooks/useTimeFormat";
import { groupBy } from "@/lib/group-by";

import { AuditEventRow } from "./AuditEventRow";
import type { AuditEvent } from "./queries";

export function AuditEventList({ events }: { events: AuditEvent[] }) {
  const timeFormat = useTimeFormat();
  const eventsByDate = groupBy(events, (event) => timeFormat.getLocalDate(event.at));
  return [...eventsByDate].map(([date, dateEvents]) => (
    <section key={date} className="flex flex-col gap-2">
      <h2 className="px-1 text-body font-semibold">{timeFormat.formatLongDate(date)}</h2>
      <ol className={clsx(CARD_CLASSES, "divide-y divide-border")}>
        {dateEvents.map((event) => (
          <AuditEventRow key={event.id} event={event} timeFormat={timeFormat} />
        ))}
      </ol>
    </section>
  ));
}
