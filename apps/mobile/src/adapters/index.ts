import type { CameraAdapter } from "./camera";
import type { DataAdapters } from "./data-adapters";
import type { DatePickerAdapter } from "./date-picker";
import type { HapticsAdapter } from "./haptics";
import type { LinkingAdapter } from "./linking";
import type { LocationAdapter } from "./location";
import type { MapAdapter } from "./map";
import type { NotificationsAdapter } from "./notifications";
import type { PhotoCameraAdapter } from "./photo-camera";
import type { PushChannel } from "./push-channel";
import type { SystemUiAdapter } from "./system-ui";

/** Everything that touches the device. Each entry point supplies its own implementations. */
export interface Adapters extends DataAdapters {
  camera: CameraAdapter;
  datePicker: DatePickerAdapter;
  haptics: HapticsAdapter;
  linking: LinkingAdapter;
  location: LocationAdapter;
  map: MapAdapter;
  notifications: NotificationsAdapter;
  photoCamera: PhotoCameraAdapter;
  pushChannel: PushChannel;
  systemUi: SystemUiAdapter;
}
