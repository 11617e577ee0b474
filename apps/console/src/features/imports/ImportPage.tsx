import { Page } from "@/components/page";
import { type Tab, Tabs } from "@/components/ui";
import { useIsAdministrator } from "@/session/current-worker";

import { IMPORT_ENTITIES, type ImportEntity } from "./entity-types";
import { ImportTab } from "./ImportTab";

function createTab(entity: ImportEntity, nextEntity: ImportEntity | undefined): Tab {
  return {
    value: entity.type,
    label: entity.label,
    content: <ImportTab entity={entity} nextEntity={nextEntity} />,
  };
}

export default function ImportPage() {
  const isAdministrator = useIsAdministrator();
  const [firstEntity, ...otherEntities] = IMPORT_ENTITIES;
  const laterEntities = otherEntities.filter(
    (item) => isAdministrator || !item.isAdministratorOnly,
  );
  return (
    <Page title="Import from a spreadsheet">
      <Tabs
        label="What to import"
        tabs={[
          createTab(firstEntity, laterEntities[0]),
          ...laterEntities.map((entity, index) => createTab(entity, laterEntities[index + 1])),
        ]}
      />
    </Page>
  );
}
