import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import { createDeviceAdapters } from "@/adapters/device";
import { registerBackgroundTask } from "@/adapters/device/background-task";
import { AppRoot } from "@/AppRoot";
import { runBackgroundSync } from "@/services/live/background-sync";
import { logFailure } from "@/services/log-failure";

// The root layout hides the splash screen once the fonts and the session have loaded.
void preventAutoHideAsync();

const adapters = createDeviceAdapters();

registerBackgroundTask(() => runBackgroundSync(adapters)).catch(
  logFailure("Registering the background task"),
);

registerRootComponent(() => <AppRoot adapters={adapters} />);
