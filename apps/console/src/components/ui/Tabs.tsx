import { Tabs as RadixTabs } from "radix-ui";
import type { ReactNode } from "react";

import { useSearchParam } from "@/hooks/useSearchParam";
import { formatBadgeCount } from "@/lib/text";

export interface Tab {
  value: string;
  label: string;
  count?: number;
  content: ReactNode;
}

/** A segmented control. The selected tab is the `tab` search parameter, so it can be linked to. */
export function Tabs({ label, tabs }: { label: string; tabs: [Tab, ...Tab[]] }) {
  const [selectedValue, setSelectedValue] = useSearchParam("tab");
  const selectedTab = tabs.find((tab) => tab.value === selectedValue) ?? tabs[0];
  return (
    <RadixTabs.Root
      value={selectedTab.value}
      onValueChange={(value) => setSelectedValue(value, { replace: true })}
      className="flex min-w-0 flex-col gap-4"
    >
      <RadixTabs.List
        aria-label={label}
        className="flex flex-wrap gap-1 self-start rounded-card border border-border bg-surface p-1 print:hidden"
      >
        {tabs.map((tab) => (
          <RadixTabs.Trigger
            key={tab.value}
            value={tab.value}
            className="group flex min-h-10 shrink-0 items-center gap-2 rounded-control px-2.5 text-label font-semibold text-muted hover:bg-muted-tint active:opacity-70 data-[state=active]:bg-primary data-[state=active]:text-on-primary coarse:min-h-touch lg:px-3.5"
          >
            {tab.label}{" "}
            {tab.count !== undefined && tab.count > 0 && (
              <span className="min-w-5 rounded-full bg-danger-tint px-1.5 py-0.5 text-micro text-danger group-data-[state=active]:bg-on-primary group-data-[state=active]:text-primary">
                {formatBadgeCount(tab.count)}
              </span>
            )}
          </RadixTabs.Trigger>
        ))}
      </RadixTabs.List>
      {tabs.map((tab) => (
        <RadixTabs.Content key={tab.value} value={tab.value} className="rounded-card">
          {tab.content}
        </RadixTabs.Content>
      ))}
    </RadixTabs.Root>
  );
}
