import "@expo/metro-runtime";

import { registerRootComponent } from "expo";

import { AppRoot } from "@/AppRoot";

import { createFakeAdapters, type FakeAdapters } from "./fakes";
import { ControlPanel } from "./preview/ControlPanel";
import { connectLiveEvents } from "./preview/live-events";
import { getOpenVisitCoordinates } from "./preview/open-visit";
import { PreviewLayout } from "./preview/PreviewLayout";
import { setTextScale } from "./preview/text-scale";

const apiUrl =
  localStorage.getItem("preview.apiUrl") ??
  process.env.EXPO_PUBLIC_API_URL ??
  "http://localhost:8000";

const adapters: FakeAdapters = connectLiveEvents(
  createFakeAdapters({
    baseUrl: apiUrl,
    fetch: (request, init) => fetch(request, init),
    fetchPhoto: (uri) => fetch(uri),
    storage: localStorage,
    getOrigin: () => getOpenVisitCoordinates(adapters),
  }),
);

// The end-to-end tests drive the fakes through this global, since they run without the panel.
Object.assign(window, { preview: { adapters, setTextScale } });

registerRootComponent(() => (
  <PreviewLayout panel={<ControlPanel adapters={adapters} />}>
    <AppRoot adapters={adapters} />
  </PreviewLayout>
));
