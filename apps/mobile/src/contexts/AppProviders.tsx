import type { ReactNode } from "react";
import { I18nextProvider } from "react-i18next";

import type { Adapters } from "@/adapters";
import { i18n } from "@/i18n";

import { AdaptersContext } from "./AdaptersContext";
import { RuntimeProvider } from "./RuntimeContext";

interface AppProvidersProps {
  adapters: Adapters;
  children: ReactNode;
}

export function AppProviders({ adapters, children }: AppProvidersProps) {
  return (
    <AdaptersContext value={adapters}>
      <I18nextProvider i18n={i18n}>
        <RuntimeProvider adapters={adapters}>{children}</RuntimeProvider>
      </I18nextProvider>
    </AdaptersContext>
  );
}
