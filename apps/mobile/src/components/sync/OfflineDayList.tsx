import { formatLongDate } from "@homeround/formatting";
import { useTranslation } from "react-i18next";

import { ListCard, ListRow, Section } from "@/components/ui";
import { useCachedDay } from "@/hooks/useCachedDay";
import { useTimeFormatter } from "@/hooks/useTimeFormatter";
import { listOfflineDates } from "@/services/cache/prefetch";

function OfflineDayRow({ date }: { date: string }) {
  const { t } = useTranslation();
  const { formatShortTime } = useTimeFormatter();
  const snapshot = useCachedDay(date);
  const title = formatLongDate(date);
  if (!snapshot) {
    return (
      <ListRow
        icon="download-cloud"
        tone="warning"
        title={title}
        description={t("sync.days.notSaved")}
      />
    );
  }
  const time = formatShortTime(new Date(snapshot.fetchedAtMs).toISOString());
  const description = t("sync.days.saved", { count: snapshot.data.length, time });
  return <ListRow icon="check" tone="success" title={title} description={description} />;
}

export function OfflineDayList() {
  const { t } = useTranslation();
  const { today } = useTimeFormatter();
  return (
    <Section title={t("sync.days.title")} description={t("sync.days.description")}>
      <ListCard>
        {listOfflineDates(today).map((date) => (
          <OfflineDayRow key={date} date={date} />
        ))}
      </ListCard>
    </Section>
  );
}
