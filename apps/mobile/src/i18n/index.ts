import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { catalogue } from "./en-GB";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof catalogue };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: "en-GB",
  resources: { "en-GB": { translation: catalogue } },
  initAsync: false,
  // React Native renders text literally, so HTML escaping would show "O&#39;Brien".
  interpolation: { escapeValue: false },
});
