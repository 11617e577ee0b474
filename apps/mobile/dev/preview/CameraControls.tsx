import { useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { Button, Card, SwitchRow, TextField } from "@/components/ui";
import { QR_PAYLOAD_PREFIX } from "@/lib/qr-payload";

import type { FakeAdapters } from "../fakes";
import { findOpenVisit } from "./open-visit";

export function CameraControls({ adapters }: { adapters: FakeAdapters }) {
  const { camera } = adapters;
  const { isPermitted } = useStore(camera.store);
  const [typedPayload, setTypedPayload] = useState("");

  // The development seed derives each token from the service user's id.
  const scanSeededCode = () =>
    camera.scanCode(`${QR_PAYLOAD_PREFIX}dev-${findOpenVisit(adapters)?.service_user.id}`);

  return (
    <Card className="gap-2">
      <SwitchRow label="Camera permission" value={isPermitted} onChange={camera.setPermission} />
      <View className="flex-row gap-2">
        <Button
          label="This home's code"
          variant="tinted"
          size="compact"
          className="flex-1"
          onPress={scanSeededCode}
        />
        <Button
          label="A wrong code"
          variant="tinted"
          size="compact"
          className="flex-1"
          onPress={() => camera.scanCode(`${QR_PAYLOAD_PREFIX}another-home`)}
        />
      </View>
      <TextField
        label="Any other code"
        hint="For someone added in the console, paste the text of their code and press Enter."
        placeholder={`${QR_PAYLOAD_PREFIX}…`}
        value={typedPayload}
        onChangeText={setTypedPayload}
        onSubmitEditing={() => camera.scanCode(typedPayload)}
      />
    </Card>
  );
}
