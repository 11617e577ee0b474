import { calculateAge, formatFullDate } from "@homeround/formatting";
import { useQuery } from "@tanstack/react-query";
import { useParams } from "react-router";

import { Page, QueryContent } from "@/components/page";
import { Tabs } from "@/components/ui";
import { MarTab } from "@/features/mar/MarTab";
import { MedicationsTab } from "@/features/medications/MedicationsTab";
import { SchedulesTab } from "@/features/schedules/SchedulesTab";
import { useTimeFormat } from "@/hooks/useTimeFormat";

import { DetailsTab } from "./DetailsTab";
import { NotesTab } from "./NotesTab";
import { ServiceUserNotices } from "./notices";
import { QrPosterTab } from "./QrPosterTab";
import { createServiceUserQuery, type ServiceUser } from "./queries";
import { ServiceUserActions } from "./ServiceUserActions";

function describeBirth({ date_of_birth: date }: ServiceUser, today: string): string {
  return date
    ? `Born ${formatFullDate(date)} · age ${calculateAge(date, today)}`
    : "Date of birth not recorded";
}

export default function ServiceUserPage() {
  const { serviceUserId = "" } = useParams();
  const query = useQuery(createServiceUserQuery(serviceUserId));
  const { today } = useTimeFormat();

  return (
    <Page
      title={query.data?.full_name ?? "Service user"}
      caption={query.data && describeBirth(query.data, today)}
      backLink={{ to: "/service-users", label: "Back to service users" }}
      actions={query.data && <ServiceUserActions serviceUser={query.data} />}
    >
      <QueryContent query={query}>
        {(serviceUser) => (
          <>
            <ServiceUserNotices serviceUser={serviceUser} />
            <Tabs
              label="Care record"
              tabs={[
                {
                  value: "details",
                  label: "Details",
                  content: <DetailsTab serviceUser={serviceUser} />,
                },
                {
                  value: "schedules",
                  label: "Schedules",
                  content: <SchedulesTab serviceUser={serviceUser} />,
                },
                {
                  value: "medications",
                  label: "Medicines",
                  content: <MedicationsTab serviceUser={serviceUser} />,
                },
                { value: "mar", label: "MAR chart", content: <MarTab serviceUser={serviceUser} /> },
                { value: "notes", label: "Notes", content: <NotesTab serviceUser={serviceUser} /> },
                {
                  value: "qr-poster",
                  label: "QR poster",
                  content: <QrPosterTab serviceUser={serviceUser} />,
                },
              ]}
            />
          </>
        )}
      </QueryContent>
    </Page>
  );
}
