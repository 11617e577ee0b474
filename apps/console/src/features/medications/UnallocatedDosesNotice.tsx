import { unwrapResponse } from "@homeround/api-client";
import { formatMedicationName } from "@homeround/formatting";
import { useQuery } from "@tanstack/react-query";

import { api } from "@/api/client";
import { Notice } from "@/components/ui";
import { useTimeFormat } from "@/hooks/useTimeFormat";
import { describeDates } from "@/lib/text";

const DAY_COUNT = 7;

/** Lists the coming week's doses that no visit covers. */
export function UnallocatedDosesNotice({ serviceUserId }: { serviceUserId: string }) {
  const { nowMs, formatTime, getLocalDate } = useTimeFormat();
  const params = { query: { service_user_id: serviceUserId, day_count: DAY_COUNT } };
  const { data, isError } = useQuery({
    queryKey: ["unallocated-doses", params],
    queryFn: () => unwrapResponse(api.GET("/admin/unallocated-doses", { params })),
    meta: { refetchOn: ["service_user", "visit"], serviceUserId },
  });
  if (isError && !data)
    return (
      <Notice tone="warning">
        We couldn&apos;t check for doses with no visit. Reload the page to try again.
      </Notice>
    );

  const datesByDose = new Map<string, string[]>();
  for (const dose of data?.items.filter(({ due_at }) => Date.parse(due_at) >= nowMs) ?? []) {
    const label = `${formatMedicationName(dose)} at ${formatTime(dose.due_at)}`;
    datesByDose.set(label, [...(datesByDose.get(label) ?? []), getLocalDate(dose.due_at)]);
  }
  if (datesByDose.size === 0) return null;

  return (
    <Notice
      role="status"
      tone="warning"
      title={`Doses with no visit in the next ${DAY_COUNT} days`}
    >
      <ul className="my-1 list-disc pl-5">
        {[...datesByDose].map(([label, dates]) => (
          <li key={label}>
            {label}: {describeDates(dates)}
          </li>
        ))}
      </ul>
      A worker is only prompted when a visit is within an hour of the dose.
    </Notice>
  );
}
