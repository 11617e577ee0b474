import { useTranslation } from "react-i18next";

import { VisitScreen } from "@/components/visits/VisitScreen";
import { VisitLoader } from "@/components/visits/VisitLoader";

export default function VisitRoute() {
  const { t } = useTranslation();
  return (
    <VisitLoader title={t("visits.title")}>
      {(visit, query) => <VisitScreen key={visit.id} visit={visit} query={query} />}
    </VisitLoader>
  );
}
