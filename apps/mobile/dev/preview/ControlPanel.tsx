import { View } from "react-native";

import { Text } from "@/components/ui";

import type { FakeAdapters } from "../fakes";
import { AlertControls } from "./AlertControls";
import { CameraControls } from "./CameraControls";
import { DeviceControls } from "./DeviceControls";
import { PhotoControls } from "./PhotoControls";
import { PositionControls } from "./PositionControls";

export function ControlPanel({ adapters }: { adapters: FakeAdapters }) {
  return (
    <View className="gap-3">
      <View>
        <Text role="heading" variant="heading">
          Preview controls
        </Text>
        <Text variant="caption" color="muted">
          Server: {adapters.http.baseUrl}
        </Text>
      </View>
      <DeviceControls adapters={adapters} />
      <PositionControls adapters={adapters} />
      <CameraControls adapters={adapters} />
      <PhotoControls adapters={adapters} />
      <AlertControls adapters={adapters} />
    </View>
  );
}
