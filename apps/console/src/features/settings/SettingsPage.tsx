import { useQuery } from "@tanstack/react-query";

import { Page, QueryContent } from "@/components/page";

import { settingsQuery } from "./queries";
import { SettingsForm } from "./SettingsForm";

export default function SettingsPage() {
  const query = useQuery(settingsQuery);
  return (
    <Page title="Settings">
      <QueryContent query={query}>
        {(settings) => <SettingsForm settings={settings} />}
      </QueryContent>
    </Page>
  );
}
