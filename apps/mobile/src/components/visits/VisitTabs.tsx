import { useTranslation } from "react-i18next";

import { MedicationsTab } from "@/components/medications/MedicationsTab";
import { NotesTab } from "@/components/notes/NotesTab";
import { TasksTab } from "@/components/tasks/TasksTab";
import { SegmentedControl, type Option } from "@/components/ui";
import type { Visit } from "@/lib/records";
import type { VisitTab } from "@/lib/visits";

const PANELS = { medications: MedicationsTab, tasks: TasksTab, notes: NotesTab };

interface VisitTabProps {
  visit: Visit;
  tab: VisitTab;
}

export function VisitTabPanel({ visit, tab }: VisitTabProps) {
  const Panel = PANELS[tab];
  return <Panel visit={visit} />;
}

interface VisitTabBarProps extends VisitTabProps {
  onChange: (tab: VisitTab) => void;
}

export function VisitTabBar({ visit, tab, onChange }: VisitTabBarProps) {
  const { t } = useTranslation();
  const { doses, tasks, notes } = visit;

  function createOption(value: VisitTab, total: number, recorded?: number): Option<VisitTab> {
    const name = t(`visits.tabs.${value}`);
    if (total === 0) return { value, label: name };
    if (recorded === undefined || visit.status !== "in_progress") {
      return { value, label: `${name} ${total}` };
    }
    return {
      value,
      label: `${name} ${recorded}/${total}`,
      accessibilityLabel: t("visits.tabProgress", { name, recorded, total }),
    };
  }

  return (
    <SegmentedControl
      accessibilityLabel={t("visits.tabsLabel")}
      options={[
        createOption(
          "medications",
          doses.length,
          doses.filter((dose) => dose.administration).length,
        ),
        createOption("tasks", tasks.length, tasks.filter((task) => task.status !== "open").length),
        createOption("notes", notes.length),
      ]}
      value={tab}
      onChange={onChange}
    />
  );
}
