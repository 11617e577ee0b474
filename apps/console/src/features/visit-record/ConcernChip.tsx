import { Flag } from "react-feather";

import { Chip } from "@/components/ui";

export function ConcernChip() {
  return <Chip label="Concern" icon={Flag} tone="danger" />;
}
