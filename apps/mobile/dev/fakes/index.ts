import type { Adapters } from "@/adapters";

import { createFakeCamera } from "./camera";
import { createFakeDataAdapters, type FakeDataAdapterOptions } from "./data-adapters";
import { fakeDatePicker } from "./date-picker";
import { createFakeHaptics } from "./haptics";
import { createFakeLinking } from "./linking";
import { createFakeLocation, type FakeLocationOptions } from "./location";
import { fakeMap } from "./map";
import { createFakeNotifications } from "./notifications";
import { createFakePhotoCamera, type FakePhotoCameraOptions } from "./photo-camera";
import { createFakePushChannel } from "./push-channel";
import { createFakeSystemUi } from "./system-ui";

export type FakeAdapterOptions = FakeDataAdapterOptions &
  FakeLocationOptions &
  FakePhotoCameraOptions;
export type FakeAdapters = ReturnType<typeof createFakeAdapters>;

export function createFakeAdapters(options: FakeAdapterOptions) {
  return {
    ...createFakeDataAdapters(options),
    camera: createFakeCamera(),
    datePicker: fakeDatePicker,
    haptics: createFakeHaptics(),
    linking: createFakeLinking(),
    location: createFakeLocation(options),
    map: fakeMap,
    notifications: createFakeNotifications(),
    photoCamera: createFakePhotoCamera(options),
    pushChannel: createFakePushChannel(),
    systemUi: createFakeSystemUi(),
  } satisfies Adapters;
}
