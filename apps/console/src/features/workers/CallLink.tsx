import { getFirstName } from "@homeround/formatting";
import { Phone } from "react-feather";

import { ButtonLink } from "@/components/ui";

/** Shows the number too, because an office computer often cannot place a call. */
export function CallLink({
  worker,
}: {
  worker: { full_name: string; phone: string | null } | null;
}) {
  if (!worker?.phone) return null;
  return (
    <ButtonLink
      to={`tel:${worker.phone.replace(/\(0\)|\s/g, "")}`}
      variant="ghost"
      size="small"
      icon={Phone}
    >
      <span>
        <span className="sr-only">Call</span> {getFirstName(worker.full_name)} {worker.phone}
      </span>
    </ButtonLink>
  );
}
