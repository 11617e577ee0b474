import type { Adapters } from "..";
import { createPushChannel } from "../push-channel";
import { camera } from "./camera";
import { readConfiguration } from "./configuration";
import { createDeviceDataAdapters } from "./data-adapters";
import { datePicker } from "./date-picker";
import { haptics } from "./haptics";
import { linking } from "./linking";
import { location } from "./location";
import { createMapAdapter } from "./map";
import { createNotificationsAdapter } from "./notifications";
import { photoCamera } from "./photo-camera";
import { createSocketEventSource } from "./push-channel";
import { systemUi } from "./system-ui";

export function createDeviceAdapters(): Adapters {
  const { apiUrl, hasGoogleMapsApiKey } = readConfiguration();
  return {
    ...createDeviceDataAdapters(apiUrl),
    camera,
    datePicker,
    haptics,
    linking,
    location,
    map: createMapAdapter({ hasGoogleMapsApiKey }),
    notifications: createNotificationsAdapter(),
    photoCamera,
    pushChannel: createPushChannel(createSocketEventSource(apiUrl)),
    systemUi,
  };
}
