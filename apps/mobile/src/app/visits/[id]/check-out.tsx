import { useTranslation } from "react-i18next";

import { CheckOutScreen } from "@/components/attendance/CheckOutScreen";
import { VisitLoader } from "@/components/visits/VisitLoader";

export default function CheckOutRoute() {
  const { t } = useTranslation();
  return (
    <VisitLoader title={t("checkOut.title")}>
      {(visit) => <CheckOutScreen key={visit.id} visit={visit} />}
    </VisitLoader>
  );
}
