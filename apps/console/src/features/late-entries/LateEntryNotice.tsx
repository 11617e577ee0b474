import type { Schemas } from "@homeround/api-client";
import { Edit3 } from "react-feather";

import { Notice } from "@/components/ui";

export function LateEntryNotice({ mark }: { mark: Schemas["LateEntryMark"] | null }) {
  if (!mark) return null;
  return (
    <Notice tone="primary" icon={Edit3} title={`Late entry by ${mark.entered_by_name}`}>
      {mark.reason}
    </Notice>
  );
}
