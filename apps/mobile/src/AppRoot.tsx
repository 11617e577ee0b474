import "./global.css";

import { ExpoRoot } from "expo-router";

import type { Adapters } from "@/adapters";
import { AppProviders } from "@/contexts/AppProviders";

const routeContext = require.context("./app");

export function AppRoot({ adapters }: { adapters: Adapters }) {
  return (
    <AppProviders adapters={adapters}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
