import { useStore } from "zustand";

import { Card, ChoiceChips } from "@/components/ui";

import type { FakeAdapters } from "../fakes";
import { DOORSTEP_POSITION, type FakePosition } from "../fakes/location";

const POSITIONS = {
  "At the door": DOORSTEP_POSITION,
  "80 m away": { distanceM: 80 },
  "400 m away": { distanceM: 400 },
  "Poor accuracy": { distanceM: 60, accuracyM: 250 },
  "No GPS": "timeout",
  Denied: "permission_denied",
  Approximate: "approximate_only",
  "Switched off": "services_off",
} satisfies Record<string, FakePosition>;

const LABELS = Object.keys(POSITIONS) as (keyof typeof POSITIONS)[];

export function PositionControls({ adapters: { location } }: { adapters: FakeAdapters }) {
  const { position } = useStore(location.store);
  return (
    <Card>
      <ChoiceChips
        label="Position"
        options={LABELS.map((label) => ({ label, value: label }))}
        value={LABELS.find((label) => POSITIONS[label] === position) ?? null}
        onChange={(label) => location.setPosition(POSITIONS[label])}
      />
    </Card>
  );
}
