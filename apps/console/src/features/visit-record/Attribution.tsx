import { joinDetails } from "@homeround/formatting";

import { useTimeFormat } from "@/hooks/useTimeFormat";

interface AttributionProps {
  authorName?: string;
  occurredAt: string;
  recordedAt: string | null;
}

/** Who made an entry, when the care happened, and when the server received it. */
export function Attribution({ authorName, occurredAt, recordedAt }: AttributionProps) {
  const { formatRecentTime, getLocalDate } = useTimeFormat();
  const receivedText =
    recordedAt && `Received ${formatRecentTime(recordedAt, getLocalDate(occurredAt))}`;
  return (
    <p className="text-caption text-muted">
      {joinDetails(authorName, formatRecentTime(occurredAt), receivedText)}
    </p>
  );
}
