import { joinDetails } from "@homeround/formatting";
import { Link } from "react-router";

import { Chip, IconTile } from "@/components/ui";
import { useVisitLink } from "@/features/visits/useVisitLink";
import type { TimeFormat } from "@/lib/time-format";

import { getEventAppearance } from "./appearance";
import { ChangeList } from "./ChangeList";
import type { AuditEvent } from "./queries";
import { TIME_MARK_CHIPS } from "./time-marks";

const LINK_CLASSES = "text-link inline-flex min-h-6 items-center coarse:min-h-touch";

interface AuditEventRowProps {
  event: AuditEvent;
  timeFormat: TimeFormat;
}

function EventReferences({ event, timeFormat }: AuditEventRowProps) {
  const getVisitLink = useVisitLink();
  const { actor_id, actor_name, service_user_id, service_user_name, visit_id } = event;
  return (
    <p className="flex flex-wrap items-center gap-x-3 text-label text-muted">
      <span>By {actor_id ? (actor_name ?? "an erased worker") : "Homeround"}</span>
      {service_user_id && !service_user_name && <span>Erased service user</span>}
      {service_user_id && service_user_name && (
        <Link to={`/service-users/${service_user_id}`} className={LINK_CLASSES}>
          {service_user_name}
        </Link>
      )}
      {visit_id && event.visit_planned_start && (
        <Link to={getVisitLink(visit_id)} className={LINK_CLASSES}>
          {timeFormat.formatRecentTime(
            event.visit_planned_start,
            timeFormat.getLocalDate(event.at),
          )}{" "}
          visit
        </Link>
      )}
    </p>
  );
}

function EventTimes({ event, timeFormat }: AuditEventRowProps) {
  const formatEventTime = (instant: string) =>
    timeFormat.formatRecentTime(instant, timeFormat.getLocalDate(event.at));
  if (!event.occurred_at) return null;
  return (
    <p className="mt-1 flex flex-wrap items-center gap-x-2.5 gap-y-1 text-caption text-muted">
      {event.time_marks.map((mark) => (
        <Chip key={mark} {...TIME_MARK_CHIPS[mark]} />
      ))}
      <span>
        {joinDetails(
          `Happened ${formatEventTime(event.occurred_at)}`,
          event.device_at && `Phone's clock ${formatEventTime(event.device_at)}`,
          `Received ${formatEventTime(event.at)}`,
        )}
      </span>
    </p>
  );
}

export function AuditEventRow(props: AuditEventRowProps) {
  const { event, timeFormat } = props;
  return (
    <li className="flex break-inside-avoid items-start gap-3 px-5 py-4">
      <time dateTime={event.at} className="w-11 shrink-0 pt-3 text-label tabular-nums text-muted">
        {timeFormat.formatTime(event.at)}
      </time>
      <IconTile {...getEventAppearance(event)} />
      <div className="grid min-w-0 flex-1 gap-x-8 gap-y-2.5 xl:grid-cols-2">
        <div className="min-w-0 [overflow-wrap:anywhere]">
          <h3 className="font-semibold">{event.summary}</h3>
          <EventReferences {...props} />
          <EventTimes {...props} />
        </div>
        {event.changes.length > 0 && <ChangeList changes={event.changes} />}
      </div>
    </li>
  );
}
