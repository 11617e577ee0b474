import { useState, useSyncExternalStore } from "react";
import { useStore } from "zustand";

import { Button, Card, SwitchRow, Text } from "@/components/ui";

import type { FakeAdapters } from "../fakes";
import { setTextScale } from "./text-scale";

export function DeviceControls({ adapters }: { adapters: FakeAdapters }) {
  const { connectivity, linking, systemUi } = adapters;
  const isAirplaneMode = useSyncExternalStore(connectivity.subscribe, connectivity.isAirplaneMode);
  const { lastRequest } = useStore(linking.store);
  const [isTextLarge, setIsTextLarge] = useState(false);

  function changeTextSize(isLarge: boolean) {
    setIsTextLarge(isLarge);
    setTextScale(isLarge ? 2 : 1);
  }

  return (
    <Card className="gap-1">
      <SwitchRow
        label="Airplane mode"
        value={isAirplaneMode}
        onChange={connectivity.setAirplaneMode}
      />
      <SwitchRow label="200% text" value={isTextLarge} onChange={changeTextSize} />
      <Button
        label="Pull to refresh"
        icon="refresh-cw"
        variant="tinted"
        size="compact"
        onPress={systemUi.pullToRefresh}
      />
      {lastRequest && (
        <Text variant="caption" color="muted" className="pt-2">
          A phone would now open: {Object.values(lastRequest).join(" · ")}
        </Text>
      )}
    </Card>
  );
}
