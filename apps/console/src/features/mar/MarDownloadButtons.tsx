import { unwrapResponse } from "@homeround/api-client";
import { Printer } from "react-feather";

import { api } from "@/api/client";
import { DownloadButton } from "@/components/page/DownloadButton";
import { createPathParams, type ServiceUserProps } from "@/features/service-users/queries";
import type { FileDownload } from "@/hooks/useFileDownload";

export function MarDownloadButtons({ serviceUser, month }: ServiceUserProps & { month: string }) {
  function createDownload(title: string, query: { blank: boolean }): FileDownload {
    const params = { ...createPathParams(serviceUser.id), query: { month, ...query } };
    return {
      fileName: `${title} ${month} ${serviceUser.full_name}.pdf`,
      fetchFile: () =>
        unwrapResponse(
          api.GET("/admin/service-users/{service_user_id}/mar.pdf", { params, parseAs: "blob" }),
        ),
    };
  }

  return (
    <div className="ml-auto flex flex-wrap gap-3">
      <DownloadButton
        variant="outline"
        icon={Printer}
        {...createDownload("Blank MAR", { blank: true })}
      >
        Blank chart
      </DownloadButton>
      <DownloadButton {...createDownload("MAR", { blank: false })}>Download PDF</DownloadButton>
    </div>
  );
}
