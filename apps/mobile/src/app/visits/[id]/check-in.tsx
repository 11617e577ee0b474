import { useTranslation } from "react-i18next";

import { CheckInScreen } from "@/components/attendance/CheckInScreen";
import { VisitLoader } from "@/components/visits/VisitLoader";

export default function CheckInRoute() {
  const { t } = useTranslation();
  return (
    <VisitLoader title={t("checkIn.title")}>
      {(visit) => <CheckInScreen key={visit.id} visit={visit} />}
    </VisitLoader>
  );
}
