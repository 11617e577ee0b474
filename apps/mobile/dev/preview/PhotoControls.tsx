import { useStore } from "zustand";

import { Card, ChoiceChips, Text } from "@/components/ui";

import type { FakeAdapters } from "../fakes";
import { type CameraScene, PACK_SCENES } from "../fakes/photo-camera";

const SCENE_OPTIONS: { value: CameraScene; label: string }[] = [
  ...PACK_SCENES.map((value, emptiedCount) => ({ value, label: `${emptiedCount} empty` })),
  { value: "table", label: "No pack" },
];

export function PhotoControls({ adapters: { photoCamera } }: { adapters: FakeAdapters }) {
  const scene = useStore(photoCamera.store, (state) => state.scene);
  return (
    <Card className="gap-2">
      <ChoiceChips
        label="Pack in front of the camera"
        options={SCENE_OPTIONS}
        value={scene}
        onChange={photoCamera.showScene}
      />
      <Text variant="caption" color="muted">
        One pocket is emptied after each photo. Choose another pack to see a different result.
      </Text>
    </Card>
  );
}
