import { useEffect, useImperativeHandle } from "react";
import { Image, StyleSheet } from "react-native";
import { createStore, useStore } from "zustand";

import type { CapturedPhoto, ViewfinderProps } from "@/adapters/photo-camera";

/** Files in `dev/public/pack-photos`, written by `python -m training.render_samples`. */
export const PACK_SCENES = ["emptied-0", "emptied-1", "emptied-2", "emptied-3"] as const;
export type CameraScene = (typeof PACK_SCENES)[number] | "table";

export interface FakePhotoCameraOptions {
  /** Loads a scene's JPEG. Without it, a photo's bytes are the text of its URI. */
  fetchPhoto?: (uri: string) => Promise<Response>;
}

interface FakePhotoCameraState {
  scene: CameraScene;
  failure: "start" | "capture" | null;
  isOpen: boolean;
  isTorchOn: boolean;
}

function getNextScene(scene: CameraScene): CameraScene {
  return scene === "table" ? scene : (PACK_SCENES[PACK_SCENES.indexOf(scene) + 1] ?? "emptied-0");
}

/** Shows a rendered pack, which loses one tablet whenever the camera closes after a photo. */
export function createFakePhotoCamera({ fetchPhoto }: FakePhotoCameraOptions) {
  const store = createStore<FakePhotoCameraState>(() => ({
    scene: "emptied-0",
    failure: null,
    isOpen: false,
    isTorchOn: false,
  }));
  let hasTakenPhoto = false;

  function closeCamera(): void {
    const { scene } = store.getState();
    store.setState({ isOpen: false, scene: hasTakenPhoto ? getNextScene(scene) : scene });
    hasTakenPhoto = false;
  }

  async function takePhoto(uri: string): Promise<CapturedPhoto> {
    if (store.getState().failure === "capture") throw new Error("Failed to capture image");
    hasTakenPhoto = true;
    return { uri };
  }

  function Viewfinder({ ref, isTorchOn, onReady, onError }: ViewfinderProps) {
    const uri = useStore(store, ({ scene }) => `/pack-photos/${scene}.jpg`);
    useImperativeHandle(ref, () => ({ takePhoto: () => takePhoto(uri) }));
    useEffect(() => store.setState({ isOpen: true, isTorchOn }), [isTorchOn]);
    useEffect(() => closeCamera, []);
    useEffect(
      () => (store.getState().failure === "start" ? onError() : onReady()),
      [onError, onReady],
    );
    return <Image aria-hidden source={{ uri }} style={StyleSheet.absoluteFill} />;
  }

  return {
    store,
    Viewfinder,
    showScene: (scene: CameraScene): void => store.setState({ scene }),
    setFailure: (failure: FakePhotoCameraState["failure"]): void => store.setState({ failure }),
    async compressPhoto({ uri }: CapturedPhoto): Promise<Uint8Array> {
      if (!fetchPhoto) return new TextEncoder().encode(uri);
      return new Uint8Array(await (await fetchPhoto(uri)).arrayBuffer());
    },
  };
}
